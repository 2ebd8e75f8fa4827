from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, func, select

from jobfinch.accounts.models import User
from jobfinch.cv.models import CvEducation, CvExperience, CvRecord, CvSkill
from jobfinch.database import begin_transaction
from tests.auth.factories import create_seeker
from tests.cv.factories import build_cv_body, build_education, build_experience, put_cv, read_cv, save_cv
from tests.statements import record_statements

SPECIAL_TEXT = "李小龍 Ñandú مريم 👩🏽‍💻 R&D <b> \"a\" 'b' \\ %"


def test_new_user_has_an_empty_cv(client, seeker):
    cv = read_cv(client, seeker)

    assert (cv["version"], cv["fullName"], cv["experiences"], cv["completeness"]) == (0, "", [], 0)


def test_reload_returns_what_the_save_returned(client, seeker):
    saved = save_cv(
        client, seeker, industry="Retail", educations=[build_education()], languages=[{"name": "Urdu", "level": "B2"}]
    )

    assert read_cv(client, seeker) == saved


def test_response_can_be_sent_back_unchanged(client, seeker):
    saved = save_cv(client, seeker, industry="Retail", educations=[build_education()])

    client.put("/cv", json=saved, headers=seeker.headers).raise_for_status()

    reloaded = read_cv(client, seeker)
    assert reloaded == {**saved, "version": 2, "updatedAt": reloaded["updatedAt"]}


def test_skills_keep_the_order_of_the_last_save(client, seeker):
    save_cv(client, seeker, skills=["SQL", "Python", "Excel"])
    save_cv(client, seeker, skills=["Excel", "R", "SQL"])

    assert [skill["name"] for skill in read_cv(client, seeker)["skills"]] == ["Excel", "R", "SQL"]


def count_statements_of_reordering(client, row_count):
    seeker = create_seeker()
    skills = [f"Skill {index}" for index in range(row_count)]
    cv = save_cv(client, seeker, skills=skills, experiences=[build_experience() for _ in range(row_count)])
    body = {**cv, "skillIds": cv["skillIds"][::-1], "experiences": cv["experiences"][::-1]}
    with record_statements() as statements:
        client.put("/cv", json=body, headers=seeker.headers).raise_for_status()
    return len(statements)


def test_a_save_runs_no_statement_per_row(client):
    assert count_statements_of_reordering(client, row_count=6) == count_statements_of_reordering(client, row_count=2)


def test_repeated_skill_is_stored_once(client, seeker):
    assert len(save_cv(client, seeker, skills=["SQL", "SQL", "SQL"])["skills"]) == 1


def test_omitted_entry_is_deleted(client, seeker):
    kept, removed = build_experience(), build_experience()
    save_cv(client, seeker, experiences=[removed, kept])
    save_cv(client, seeker, experiences=[kept])

    assert [entry["id"] for entry in read_cv(client, seeker)["experiences"]] == [kept["id"]]


def test_switching_a_job_to_current_clears_its_end(client, seeker):
    experience = build_experience(end="2024-02")
    save_cv(client, seeker, experiences=[experience])
    save_cv(client, seeker, experiences=[{**experience, "current": True}])

    assert read_cv(client, seeker)["experiences"][0]["end"] is None


def test_industry_can_be_cleared(client, seeker):
    experience = build_experience(industry="Retail")
    save_cv(client, seeker, experiences=[experience])
    save_cv(client, seeker, experiences=[{**experience, "industryId": None}])

    assert read_cv(client, seeker)["experiences"][0]["industry"] is None


@pytest.mark.parametrize("cleared_value", [None, "", "  "])
def test_cleared_phone_is_null(client, seeker, cleared_value):
    save_cv(client, seeker)
    save_cv(client, seeker, phone=cleared_value)

    assert read_cv(client, seeker)["phone"] is None


def test_special_characters_are_unchanged_in_every_field(client, seeker):
    text_fields = dict.fromkeys(["fullName", "headline", "phone", "city", "about"], SPECIAL_TEXT)
    experience = build_experience(title=SPECIAL_TEXT, company=SPECIAL_TEXT, description=SPECIAL_TEXT)
    expected = {
        **text_fields,
        "experiences": [{**experience, "industry": None}],
        "educations": [build_education(institution=SPECIAL_TEXT, degree=SPECIAL_TEXT, field=SPECIAL_TEXT)],
        "languages": [{"name": SPECIAL_TEXT, "level": "native"}],
    }
    save_cv(client, seeker, **expected)

    cv = read_cv(client, seeker)
    assert {name: cv[name] for name in expected} == expected


def test_omitted_sections_follow_the_listed_ones(client, seeker):
    cv = save_cv(client, seeker, sectionOrder=["skills", "education"])

    assert cv["sectionOrder"] == ["skills", "education", "about", "experience", "languages"]


def test_stale_version_gets_409_with_the_current_cv(client, seeker):
    current = save_cv(client, seeker, headline="First")

    response = put_cv(client, seeker, version=0, headline="Second")

    assert (response.status_code, response.json()["cv"]) == (409, current)


@pytest.mark.parametrize("version", [0, 1])
def test_one_of_concurrent_saves_succeeds(client, seeker, version):
    if version:
        save_cv(client, seeker)
    bodies = [build_cv_body(version=version) for _ in range(6)]

    with ThreadPoolExecutor(len(bodies)) as executor:
        responses = executor.map(lambda body: client.put("/cv", json=body, headers=seeker.headers), bodies)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_another_users_entry_id_does_not_reach_their_cv(client, seeker):
    experience = build_experience()
    saved = save_cv(client, seeker, experiences=[experience])

    save_cv(client, create_seeker(), experiences=[{**experience, "title": "Chef"}])

    assert read_cv(client, seeker) == saved


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_guest_gets_401(client, method):
    assert client.request(method, "/cv", json={"version": 0}).status_code == 401


def test_deleting_the_user_deletes_every_cv_row(client, seeker):
    save_cv(client, seeker, educations=[build_education()])

    with begin_transaction() as session:
        session.execute(delete(User))
        models = [CvRecord, CvSkill, CvExperience, CvEducation]
        row_counts = [session.scalar(select(func.count()).select_from(model)) for model in models]

    assert row_counts == [0, 0, 0, 0]
