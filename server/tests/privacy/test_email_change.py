from tests.auth.factories import create_seeker, read_code, request_code, sign_in

NEW_EMAIL = "new@example.com"


def change_email(client, outbox, seeker):
    client.post("/me/email/code", json={"email": NEW_EMAIL}, headers=seeker.headers)
    return client.put("/me/email", json={"email": NEW_EMAIL, "code": read_code(outbox[-1])}, headers=seeker.headers)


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
    body = {"email": NEW_EMAIL, "code": request_code(client, outbox, NEW_EMAIL)}

    assert client.put("/me/email", json=body, headers=seeker.headers).status_code == 422
