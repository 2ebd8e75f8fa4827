from datetime import timedelta

import pytest

from jobfinch.clock import get_now
from tests.applications.factories import insert_applications, post_message, post_status, read_application
from tests.companies.factories import create_employer
from tests.jobs.factories import post_job

NO_STATS = {"responseRate": None, "medianResponseDays": None}


def insert_past_applications(job, count, age_days=30, response_days=None, **columns):
    created_at = get_now() - timedelta(days=age_days)
    answered_at = None if response_days is None else created_at + timedelta(days=response_days)
    insert_applications(job, count, created_at=created_at, answered_at=answered_at, **columns)


@pytest.fixture
def read_stats(client, seeker, application):
    return lambda: read_application(client, seeker, application)["responseStats"]


@pytest.mark.parametrize("excluded_fields", [{"age_days": 13.9}, {"age_days": 180.1}, {"status": "withdrawn"}])
def test_excluded_application_does_not_count_towards_the_minimum(job, read_stats, excluded_fields):
    insert_past_applications(job, 9, response_days=1)
    insert_past_applications(job, 1, response_days=1, **excluded_fields)

    assert read_stats() == NO_STATS


def test_other_companies_do_not_count(client, read_stats):
    insert_past_applications(post_job(client, create_employer("Oakfield Bank")), 10, response_days=1)

    assert read_stats() == NO_STATS


def test_unanswered_applications_lower_the_rate(job, read_stats):
    insert_past_applications(job, 7, age_days=14.1, response_days=2)
    insert_past_applications(job, 3, age_days=179.9)

    assert read_stats() == {"responseRate": 0.7, "medianResponseDays": 2}


def test_silent_employer_has_a_rate_and_no_median(job, read_stats):
    insert_past_applications(job, 10)

    assert read_stats() == {"responseRate": 0, "medianResponseDays": None}


@pytest.mark.parametrize(("day_counts", "expected_median"), [([0.5], 0.5), ([20, 1, 3], 3), ([20, 1, 3, 2], 2.5)])
def test_median_is_the_middle_response_time(job, read_stats, day_counts, expected_median):
    insert_past_applications(job, 10)
    for day_count in day_counts:
        insert_past_applications(job, 1, response_days=day_count)

    assert read_stats()["medianResponseDays"] == expected_median


def test_only_the_newest_1000_applications_count(job, read_stats):
    insert_past_applications(job, 1, age_days=60)
    insert_past_applications(job, 1000, response_days=2)

    assert read_stats()["responseRate"] == 1


def test_viewed_is_not_an_answer(client, seeker, employer, application):
    post_status(client, employer, application, "viewed")

    assert read_application(client, seeker, application)["answeredAt"] is None


def test_first_status_beyond_viewed_is_the_answer(client, seeker, employer, application):
    history = post_status(client, employer, application, "rejected").json()["history"]
    post_message(client, employer, application)

    assert read_application(client, seeker, application)["answeredAt"] == history[-1]["at"]


def test_first_message_is_the_answer(client, seeker, employer, application):
    message = post_message(client, employer, application).json()
    post_status(client, employer, application, "in_review")

    assert read_application(client, seeker, application)["answeredAt"] == message["createdAt"]
