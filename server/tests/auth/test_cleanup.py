from datetime import timedelta

import pytest

from jobfinch.auth.google_client import GoogleIdentity
from jobfinch.auth.google_grants import create_grant
from jobfinch.auth.tasks import delete_expired_credentials
from jobfinch.clock import get_now
from tests.auth.factories import request_code
from tests.database_dump import dump_tables


@pytest.mark.parametrize(("age", "expected_row_count"), [(timedelta(minutes=5), 1), (timedelta(days=91), 0)])
def test_cleanup_deletes_only_expired_credentials(client, outbox, seeker, time_machine, age, expected_row_count):
    request_code(client, outbox, seeker.email)
    create_grant(GoogleIdentity(sub="1001", email=seeker.email), "challenge")
    time_machine.move_to(get_now() + age)

    delete_expired_credentials()

    tables = dump_tables()
    assert {len(tables[name]) for name in ("email_codes", "google_grants", "access_tokens")} == {expected_row_count}
