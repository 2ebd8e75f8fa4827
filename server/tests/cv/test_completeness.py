import pytest

from tests.cv.factories import build_education, read_cv, save_cv


def test_empty_cv_lists_every_item_with_the_most_valuable_first(client, seeker):
    missing_items = read_cv(client, seeker)["missingItems"]

    assert [(missing["item"], missing["points"]) for missing in missing_items] == [
        ("experience", 25),
        ("skills", 20),
        ("name", 15),
        ("headline", 10),
        ("phone", 10),
        ("about", 10),
        ("photo", 10),
    ]


@pytest.mark.parametrize(
    ("fields", "expected_completeness"),
    [
        ({}, 80),
        ({"about": "I turn figures into decisions."}, 90),
        ({"about": " \n "}, 80),
        ({"fullName": ""}, 65),
        ({"headline": ""}, 70),
        ({"phone": None}, 70),
        ({"skills": ["SQL", "Python"]}, 60),
        ({"experiences": []}, 55),
        ({"experiences": [], "educations": [build_education()]}, 80),
        ({"educations": [build_education()]}, 80),
        ({"completeness": 100}, 80),
    ],
)
def test_completeness_sums_the_earned_items(client, seeker, fields, expected_completeness):
    assert save_cv(client, seeker, **fields)["completeness"] == expected_completeness
