import pytest

from tests.cv.factories import build_education, build_experience, put_cv, read_cv, save_cv

EXPERIENCE = build_experience()


@pytest.mark.parametrize(
    ("fields", "field_path"),
    [
        ({"fullName": "M"}, "fullName"),
        ({"fullName": "M" * 81}, "fullName"),
        ({"headline": "h" * 101}, "headline"),
        ({"phone": "1" * 41}, "phone"),
        ({"about": "a" * 2001}, "about"),
        ({"skillIds": [str(index) for index in range(51)]}, "skillIds"),
        ({"skillIds": ["unknown"]}, "skillIds.0"),
        ({"experiences": [build_experience(start="2024-03", end="2024-02")]}, "experiences.0.end"),
        ({"experiences": [build_experience(start="2024-13")]}, "experiences.0.start"),
        ({"experiences": [build_experience(title=" ")]}, "experiences.0.title"),
        ({"experiences": [build_experience(description="d" * 1501)]}, "experiences.0.description"),
        ({"experiences": [build_experience(industryId="unknown")]}, "experiences.0.industryId"),
        ({"experiences": [build_experience(id="1")]}, "experiences.0.id"),
        ({"experiences": [EXPERIENCE, EXPERIENCE]}, "experiences"),
        ({"educations": [build_education(start=2021, end=2020)]}, "educations.0.end"),
        ({"languages": [{"name": "Urdu", "level": "fluent"}]}, "languages.0.level"),
        ({"languages": [{"name": "Urdu", "level": "A1"}, {"name": "urdu", "level": "C1"}]}, "languages"),
        ({"sectionOrder": ["hobbies"]}, "sectionOrder.0"),
    ],
)
def test_invalid_value_gets_an_error_on_its_field(client, seeker, fields, field_path):
    response = put_cv(client, seeker, **fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_path])


def test_overfull_list_states_how_many_items_to_remove(client, seeker):
    response = put_cv(client, seeker, skillIds=[str(index) for index in range(52)])

    assert response.json()["fieldErrors"] == {"skillIds": "Remove 2 to get back to the limit of 50"}


def test_refused_save_changes_nothing(client, seeker):
    saved = save_cv(client, seeker)

    put_cv(client, seeker, version=1, headline="Changed", skillIds=["unknown"])

    assert read_cv(client, seeker) == saved


def test_lengths_count_code_points(client, seeker):
    save_cv(client, seeker, fullName="😀" * 80, about="😀" * 2000)

    assert read_cv(client, seeker)["about"] == "😀" * 2000


def test_job_may_start_and_end_in_one_month(client, seeker):
    assert put_cv(client, seeker, experiences=[build_experience(start="2024-02", end="2024-02")]).is_success


def test_cv_without_a_name_can_be_saved(client, seeker):
    response = client.put("/cv", json={"version": 0, "about": "Hello"}, headers=seeker.headers)

    assert response.json()["about"] == "Hello"
