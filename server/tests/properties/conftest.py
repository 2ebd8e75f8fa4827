import pytest
from sqlalchemy.orm import Session

from tests.privacy.factories import create_populated_account
from tests.properties.valid_requests import (
    ValidRequests,
    create_account_bodies,
    create_employer_bodies,
    create_parameters,
    create_seeker_bodies,
)


@pytest.fixture
def valid_requests(client, outbox, google, monkeypatch):
    account = create_populated_account(client)
    parameters = create_parameters(client, account)
    bodies = (
        create_account_bodies(client, outbox, account.seeker)
        | create_seeker_bodies(client, account.seeker, parameters)
        | create_employer_bodies()
    )
    # MySQL runs every statement and then rolls it back, so no request signs out, deletes a record or uses up a limit.
    monkeypatch.setattr(Session, "commit", Session.flush)
    return ValidRequests(account.seeker.headers | account.employer.headers, parameters, bodies)
