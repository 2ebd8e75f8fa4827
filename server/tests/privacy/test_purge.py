from datetime import timedelta

import pytest
import time_machine

from jobfinch.auth.account_emails import enqueue_account_email
from jobfinch.auth.google_client import GoogleIdentity
from jobfinch.auth.google_grants import create_grant
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.privacy.tasks import enqueue_due_purges, purge_account
from tests.applications.factories import get_history_statuses, post_message, read_as_employer
from tests.auth.factories import sign_in
from tests.cv.factories import read_cv, save_cv
from tests.database_dump import dump_tables
from tests.images.factories import build_image_bytes
from tests.notifications.factories import simulate_redis_outage
from tests.privacy.factories import PERSONAL_TEXT, change_email, create_populated_account

# Every other table must be filled by the `account` fixture and emptied by the purge.
NON_PERSONAL_TABLES = {
    "application_feeds",
    "categories",
    "companies",
    "index_changes",
    "index_entries",
    "indexed_jobs",
    "industries",
    "job_openings",
    "job_skills",
    "job_texts",
    "jobs",
    "rate_limit_counters",
    "regions",
    "search_words",
    "skills",
    "title_words",
    "training_skills",
    "trainings",
}
ANONYMIZED_TABLES = {"applications", "application_status_changes"}


@pytest.fixture
def account(client):
    account = create_populated_account(client)
    create_grant(GoogleIdentity(sub=PERSONAL_TEXT, email=account.seeker.email), "challenge")
    with simulate_redis_outage():
        post_message(client, account.employer, account.application, f"Unsent email to {PERSONAL_TEXT}")
        with begin_transaction() as session:
            email = {"recipient": account.seeker.email, "subject": "Unsent", "paragraphs": [PERSONAL_TEXT]}
            enqueue_account_email(session, account.seeker, email)
    return account


def delete_and_run_purge(client, account, elapsed_time=timedelta(days=28, seconds=1)):
    client.delete("/me", headers=account.seeker.headers).raise_for_status()
    with time_machine.travel(get_now() + elapsed_time):
        enqueue_due_purges()


def test_fixture_fills_every_personal_table(account):
    assert {name for name, rows in dump_tables().items() if not rows} - NON_PERSONAL_TABLES == set()


def test_purge_empties_every_personal_table(client, account):
    delete_and_run_purge(client, account)

    assert {name for name, rows in dump_tables().items() if rows} - NON_PERSONAL_TABLES == ANONYMIZED_TABLES


def test_no_table_mentions_the_person_after_the_purge(client, account):
    delete_and_run_purge(client, account)

    database_text = str(dump_tables()).lower()
    assert PERSONAL_TEXT.lower() not in database_text
    assert account.seeker.id not in database_text


def test_purge_removes_a_guest_message_from_a_previous_address(client, outbox, account):
    change_email(client, outbox, account.seeker).raise_for_status()

    delete_and_run_purge(client, account)

    assert not dump_tables()["support_messages"]


def test_purge_removes_both_the_sent_photo_and_its_replacement(client, account):
    client.put("/cv/photo", files={"file": build_image_bytes()}, headers=account.seeker.headers).raise_for_status()
    assert len(dump_tables()["images"]) == 2

    delete_and_run_purge(client, account)

    assert not dump_tables()["images"]


def test_purge_keeps_the_history_of_an_application(client, account):
    delete_and_run_purge(client, account)

    application = read_as_employer(client, account.employer, account.application)
    assert (application["isAnonymized"], get_history_statuses(application)) == (True, ["submitted", "viewed"])


def test_purge_leaves_other_users_unchanged(client, account, seeker):
    expected_cv = save_cv(client, seeker)

    delete_and_run_purge(client, account)

    assert read_cv(client, seeker) == expected_cv


def test_account_is_kept_for_28_days(client, outbox, account):
    delete_and_run_purge(client, account, timedelta(days=27, hours=23))

    assert sign_in(client, outbox, account.seeker.email).json()["user"]["id"] == account.seeker.id


def test_purge_task_skips_an_account_whose_deletion_is_not_pending(client, seeker):
    purge_account(seeker.id)

    assert client.get("/me", headers=seeker.headers).status_code == 200
