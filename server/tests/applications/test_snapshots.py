from tests.applications.factories import read_application, read_as_employer, send_application
from tests.cover_letters.factories import create_letter, put_letter
from tests.cv.factories import save_cv


def test_cv_edit_does_not_change_the_snapshot(client, seeker, application):
    save_cv(client, seeker, fullName="Maya Berg", skills=["Go"], experiences=[])

    assert read_application(client, seeker, application)["cvSnapshot"] == application["cvSnapshot"]


def test_snapshot_holds_skill_names(application):
    assert [skill["name"] for skill in application["cvSnapshot"]["skills"]] == ["SQL", "Python", "Excel"]


def test_snapshot_keeps_text_unchanged(client, seeker, employer, job):
    full_name = '李明 🐦 <b>O\'Neil & "Co"'
    save_cv(client, seeker, fullName=full_name)

    application = send_application(client, seeker, job)

    assert read_as_employer(client, employer, application)["cvSnapshot"]["fullName"] == full_name


def test_letter_edit_does_not_change_the_snapshot(client, seeker, job):
    letter = create_letter(client, seeker, body="<p>First text</p>")
    application = send_application(client, seeker, job, letter)

    put_letter(client, seeker, letter, body="<p>Second text</p>").raise_for_status()

    assert read_application(client, seeker, application)["coverLetterSnapshot"] == "<p>First text</p>"


def test_letter_deletion_keeps_the_snapshot(client, seeker, job):
    letter = create_letter(client, seeker)
    application = send_application(client, seeker, job, letter)

    client.delete(f"/cover-letters/{letter['id']}", headers=seeker.headers).raise_for_status()

    assert read_application(client, seeker, application) == {**application, "coverLetterId": None}
