import pytest

from tests.cv_import.factories import get_notes, get_values, import_resume, post_file


def test_reads_basics(client, seeker):
    basics = {"name": "李 明 🌱", "label": "R&D <lead>", "phone": 7700, "summary": "Hi", "location": {"city": "Hull"}}

    proposal = import_resume(client, seeker, basics=basics)

    assert get_values([proposal], "fullName", "headline", "phone", "about", "city") == [
        ("李 明 🌱", "R&D <lead>", "7700", "Hi", "Hull")
    ]


def test_highlights_become_bullets_under_the_summary(client, seeker):
    work = {"position": "Chef", "summary": "Ran the grill.", "highlights": ["Cut waste", "Trained four cooks"]}

    proposal = import_resume(client, seeker, work=[work])

    assert proposal["experiences"][0]["description"] == "Ran the grill.\n• Cut waste\n• Trained four cooks"


@pytest.mark.parametrize("key", ["name", "company"])
def test_reads_the_company_of_either_format_version(client, seeker, key):
    assert import_resume(client, seeker, work=[{"position": "Chef", key: "Oak"}])["experiences"][0]["company"] == "Oak"


@pytest.mark.parametrize("end", [{}, {"endDate": None}, {"endDate": ""}, {"endDate": "Present"}])
def test_job_without_an_end_is_current(client, seeker, end):
    proposal = import_resume(client, seeker, work=[{"position": "Chef", "startDate": "2020-01", **end}])

    assert proposal["experiences"][0]["current"] is True


def test_reads_education(client, seeker):
    entry = {"institution": "Hull", "studyType": "BA", "area": "Art", "startDate": 2011, "endDate": "2014-06-01"}

    educations = import_resume(client, seeker, education=[entry])["educations"]

    assert get_values(educations, "institution", "degree", "field", "start", "end") == [
        ("Hull", "BA", "Art", 2011, 2014)
    ]


def test_bom_is_ignored(client, seeker):
    response = post_file(client, seeker, '{"basics": {"name": "Zoë"}}'.encode("utf-8-sig"))

    assert response.json()["fullName"] == "Zoë"


def test_sections_that_a_cv_lacks_are_listed(client, seeker):
    proposal = import_resume(client, seeker, basics={}, awards=[{"title": "Best cook"}], projects=[])

    assert get_notes(proposal, "unsupported") == ["Awards"]
