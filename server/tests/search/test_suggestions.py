import pytest

from jobfinch.catalog.models import Skill
from tests.catalog.factories import get_catalog_id
from tests.companies.factories import create_employer
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, search_jobs


def get_suggestions(client, **params):
    return [(item["kind"], item["text"]) for item in search_jobs(client, path="/jobs/suggestions", **params)["items"]]


def test_prefix_suggests_titles_skills_and_companies(client, employer):
    post_job(client, employer, title="Data Analyst", skills=["Databases", "Excel"])
    post_job(client, create_employer("Datum Surveys"), title="Surveyor")

    expected = [("title", "Data Analyst"), ("skill", "Databases"), ("company", "Datum Surveys")]
    assert get_suggestions(client, q="dat") == expected


def test_most_frequent_title_comes_first_in_its_usual_spelling(client, employer):
    post_titles(client, employer, "STAFF NURSE", "Staff Nurse", "Staff Nurse", "Nurse")

    assert get_suggestions(client, q="nur") == [("title", "Staff Nurse"), ("title", "Nurse")]


def test_alias_suggests_its_skill(client, employer):
    get_catalog_id(Skill, "Kubernetes", ["K8s"])
    post_job(client, employer, skills=["Kubernetes"])

    assert get_suggestions(client, q="k8") == [("skill", "Kubernetes")]


def test_closed_job_suggests_nothing(client, employer):
    post_job(client, employer, title="Nurse", skills=["Nursing"], status="closed")

    assert get_suggestions(client, q="nur") == []


def test_suggestions_follow_the_filters(client, employer):
    post_job(client, employer, title="Nurse Adviser", type="remote")
    post_job(client, employer, title="Ward Nurse")

    assert get_suggestions(client, q="nur", type="remote") == [("title", "Nurse Adviser")]


@pytest.mark.parametrize("query", ["", "%"])
def test_query_without_words_suggests_nothing(client, employer, query):
    post_job(client, employer)

    assert get_suggestions(client, q=query) == []
