from jobfinch.auth.tasks import recover_account_emails
from tests.auth.factories import create_seeker, request_code, sign_in
from tests.notifications.factories import simulate_redis_outage
from tests.privacy.factories import NEW_EMAIL, change_email, put_email, request_email_change_code


def test_new_address_signs_in_to_the_same_account(client, outbox, seeker):
    change_email(client, outbox, seeker)

    assert sign_in(client, outbox, NEW_EMAIL).json()["user"]["id"] == seeker.id


def test_code_goes_to_the_new_address_and_a_notice_to_the_previous_one(client, outbox, seeker):
    change_email(client, outbox, seeker)

    assert [mail["To"] for mail in outbox] == [NEW_EMAIL, seeker.email]


def test_address_of_another_account_is_refused(client, outbox, seeker):
    create_seeker(email=NEW_EMAIL)

    assert change_email(client, outbox, seeker).json()["code"] == "email_taken"


def test_sign_in_code_does_not_change_the_address(client, outbox, seeker):
    assert put_email(client, seeker, request_code(client, outbox, NEW_EMAIL)).status_code == 422


def test_notice_reaches_the_previous_address_after_a_redis_outage(client, outbox, seeker):
    code = request_email_change_code(client, outbox, seeker)
    with simulate_redis_outage():
        put_email(client, seeker, code).raise_for_status()

    recover_account_emails()

    assert (outbox[-1]["To"], outbox[-1]["Reply-To"]) == (seeker.email, "support@example.com")
