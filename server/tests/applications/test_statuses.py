from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.applications.factories import (
    get_history_statuses,
    insert_applications,
    list_as_employer,
    post_message,
    post_status,
    post_withdrawal,
    read_application,
    read_as_employer,
)
from tests.companies.factories import create_employer


def test_each_change_is_appended_to_the_history(client, seeker, employer, application):
    statuses = ["viewed", "in_review", "rejected", "shortlisted", "hired"]

    for status in statuses:
        post_status(client, employer, application, status)

    assert get_history_statuses(read_application(client, seeker, application)) == ["submitted", *statuses]


@pytest.mark.parametrize("status", ["submitted", "withdrawn", "archived"])
def test_status_outside_the_employer_set_gets_a_field_error(client, employer, application, status):
    assert list(post_status(client, employer, application, status).json()["fieldErrors"]) == ["status"]


def test_viewed_only_follows_submitted(client, employer, application):
    post_status(client, employer, application, "in_review")

    response = post_status(client, employer, application, "viewed")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


def test_withdrawn_is_final(client, seeker, employer, application):
    post_withdrawal(client, seeker, application)

    response = post_status(client, employer, application, "shortlisted")

    assert (response.status_code, response.json()["code"]) == (409, "application_withdrawn")


@pytest.mark.parametrize("status", ["viewed", "in_review"])
def test_repeating_the_current_status_changes_nothing(client, employer, application, status):
    first_result = post_status(client, employer, application, status).json()

    assert post_status(client, employer, application, status).json() == first_result


def test_concurrent_repeats_append_one_entry(client, seeker, employer, application):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda _: post_status(client, employer, application, "hired").raise_for_status(), range(6)))

    assert get_history_statuses(read_application(client, seeker, application)) == ["submitted", "hired"]


def test_concurrent_repeats_append_one_entry_after_the_purge(client, employer, job):
    insert_applications(job)
    [application] = list_as_employer(client, employer)["items"]

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda _: post_status(client, employer, application, "hired").raise_for_status(), range(6)))

    assert get_history_statuses(read_as_employer(client, employer, application)) == ["hired"]


def test_reading_does_not_change_the_status(client, seeker, employer, application):
    read_as_employer(client, employer, application)

    assert read_application(client, seeker, application) == application


def test_application_to_another_company_is_not_found(client, application):
    competitor = create_employer("Oakfield Bank")

    responses = [
        client.get(f"/hr/applications/{application['id']}", headers=competitor.headers),
        post_status(client, competitor, application, "rejected"),
        post_message(client, competitor, application),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
