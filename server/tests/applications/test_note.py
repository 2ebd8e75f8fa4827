from tests.applications.factories import put_note, read_application, read_as_employer
from tests.auth.factories import create_seeker


def test_note_is_the_only_change_for_the_applicant(client, seeker, application):
    put_note(client, seeker, application, "Ask about remote days 🏡")

    assert read_application(client, seeker, application) == {**application, "note": "Ask about remote days 🏡"}


def test_note_changes_nothing_for_the_employer(client, seeker, employer, application):
    employer_view = read_as_employer(client, employer, application)

    put_note(client, seeker, application, "Second choice").raise_for_status()

    assert read_as_employer(client, employer, application) == employer_view


def test_overlong_note_gets_a_field_error(client, seeker, application):
    assert list(put_note(client, seeker, application, "x" * 2001).json()["fieldErrors"]) == ["note"]


def test_another_user_cannot_write_the_note(client, application):
    assert put_note(client, create_seeker(), application, "Mine").status_code == 404
