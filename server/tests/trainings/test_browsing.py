from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.trainings.factories import post_training


def list_titles(client, **params):
    return [training["title"] for training in client.get("/trainings", params=params).json()["items"]]


def test_upcoming_trainings_come_first_by_start_date(client, employer):
    for title, start_in_days in [("In progress", -1), ("Next month", 30), ("Today", 0), ("Ended", -3)]:
        post_training(client, employer, title=title, start_in_days=start_in_days, duration_days=2)

    assert list_titles(client) == ["Today", "Next month", "In progress"]


@pytest.mark.parametrize(("day", "hour", "minute", "expected_count"), [(16, 23, 59, 1), (17, 0, 0, 0)])
def test_a_training_is_listed_until_its_last_day_ends_on_the_board(client, employer, day, hour, minute, expected_count):
    post_training(client, employer, startDate="2037-06-15", endDate="2037-06-16")

    with time_machine.travel(datetime(2037, 6, day, hour, minute, tzinfo=ZoneInfo("America/Toronto")), tick=False):
        assert len(list_titles(client)) == expected_count


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("cafe", ["Running a Café"]),
        ("ecole", ["Running a Café"]),
        ("hygi", ["Running a Café"]),
        ("HYGIENE ecole running", ["Running a Café"]),
        ("c++", ["Modern C++"]),
        ("c#", ["Modern C#"]),
        ("r academy", ["Statistics"]),
        ("modern hygiene", []),
        ("%", []),
        ("?!", []),
        ("x" * 500, []),
    ],
)
def test_search_covers_the_title_provider_and_skills(client, employer, query, expected_titles):
    post_training(client, employer, title="Running a Café", provider="École Academy", skills=["Food Hygiene"])
    post_training(client, employer, title="Modern C++")
    post_training(client, employer, title="Modern C#")
    post_training(client, employer, title="Statistics", skills=["R"])

    assert list_titles(client, q=query) == expected_titles


def test_search_follows_an_edit(client, employer):
    post_training(client, employer, "t-1", title="Welding")

    post_training(client, employer, "t-1", title="Joinery")

    assert (list_titles(client, q="welding"), list_titles(client, q="joinery")) == ([], ["Joinery"])


@pytest.mark.parametrize(
    ("formats", "expected_titles"),
    [(["online"], ["Excel"]), (["classroom"], ["First Aid"]), (["online", "classroom"], ["Excel", "First Aid"])],
)
def test_the_format_filter(client, employer, formats, expected_titles):
    post_training(client, employer, title="Excel")
    post_training(client, employer, title="First Aid", region="Leeds")

    assert list_titles(client, format=formats) == expected_titles


def test_paging_returns_each_training_once_despite_equal_dates_and_new_rows(client, employer):
    expected_ids = [post_training(client, employer, start_in_days=days)["id"] for days in [5, 5, 5, -1, -1]]
    training_ids = []
    page = {"nextPage": ""}

    while page["nextPage"] is not None:
        page = client.get("/trainings", params={"pageSize": 2, "page": page["nextPage"]}).json()
        training_ids += [training["id"] for training in page["items"]]
        post_training(client, employer, start_in_days=1)

    assert training_ids == expected_ids


def test_the_detail_is_the_published_training_without_the_employer_fields(client, employer):
    training = post_training(client, employer, region="Leeds", skills=["SQL", "Excel"], description="Two days.")
    del training["externalId"], training["skillIds"]

    assert client.get(f"/trainings/{training['id']}").json() == training


def test_an_ended_training_stays_readable_and_is_marked(client, employer):
    training = post_training(client, employer, start_in_days=-10)

    assert client.get(f"/trainings/{training['id']}").json()["hasEnded"] is True


def test_a_deleted_training_gets_404(client, employer):
    training = post_training(client, employer, "t-1", skills=["SQL"])

    client.delete("/hr/trainings/t-1", headers=employer.headers).raise_for_status()

    assert client.get(f"/trainings/{training['id']}").status_code == 404
