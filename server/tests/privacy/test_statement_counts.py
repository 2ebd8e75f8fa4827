"""An account change runs the same number of statements for any number of applications."""

import pytest

from jobfinch.clock import get_now
from tests.applications.factories import send_application, set_deletion_time
from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer
from tests.jobs.factories import post_job
from tests.privacy.factories import change_email
from tests.statements import record_statements


@pytest.fixture
def applicants(client):
    """One seeker with one application, and one with four applications to three companies."""
    employers = [create_employer(name) for name in ("Northwave", "Oakfield Bank", "Brightmart")]
    jobs = [post_job(client, employer) for employer in [*employers, employers[0]]]
    seekers = [create_seeker(), create_seeker()]
    send_application(client, seekers[0], jobs[0])
    for job in jobs:
        send_application(client, seekers[1], job)
    return seekers


def assert_equal_statement_counts(applicants, send_request):
    statement_counts = []
    for seeker in applicants:
        with record_statements() as statements:
            send_request(seeker).raise_for_status()
        statement_counts.append(len(statements))
    assert statement_counts[0] == statement_counts[1]


def test_deletion_runs_no_statement_per_application(client, applicants):
    assert_equal_statement_counts(applicants, lambda seeker: client.delete("/me", headers=seeker.headers))


def test_restore_runs_no_statement_per_application(client, applicants):
    for seeker in applicants:
        set_deletion_time(seeker, get_now())

    assert_equal_statement_counts(applicants, lambda seeker: client.post("/me/restore", headers=seeker.headers))


def test_address_change_runs_no_statement_per_application(client, outbox, applicants):
    assert_equal_statement_counts(
        applicants, lambda seeker: change_email(client, outbox, seeker, f"new-{seeker.email}")
    )
