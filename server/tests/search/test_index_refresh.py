from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from jobfinch.catalog.models import Skill
from jobfinch.clock import get_now
from jobfinch.search.tasks import refresh_search_index
from tests.catalog.factories import get_catalog_id
from tests.companies.factories import run_command, suspend_employer
from tests.index.factories import read_indexed_ids
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, search_titles


@pytest.mark.parametrize(("query", "expected_titles"), [("k8s", ["Data Analyst"]), ("helm", [])])
def test_alias_change_reaches_posted_jobs(client, employer, query, expected_titles):
    get_catalog_id(Skill, "Kubernetes", ["Helm"])
    post_job(client, employer, skills=["Kubernetes"])

    get_catalog_id(Skill, "Kubernetes", ["K8s"])

    assert search_titles(client, q=query) == expected_titles


def test_periodic_run_recovers_an_alias_change_that_was_not_enqueued(client, employer, monkeypatch):
    post_job(client, employer, skills=["Kubernetes"])
    monkeypatch.setattr("jobfinch.catalog.importing.run_after_commit", lambda _session, _callback: None)
    get_catalog_id(Skill, "Kubernetes", ["K8s"])

    refresh_search_index()

    assert search_titles(client, q="k8s") == ["Data Analyst"]


def test_reindexing_continues_beyond_one_run(client, employer, monkeypatch):
    monkeypatch.setattr("jobfinch.search.tasks.JOBS_PER_RUN", 2)
    post_titles(client, employer, *["Engineer"] * 5, skills=["Kubernetes"])

    get_catalog_id(Skill, "Kubernetes", ["K8s"])

    assert len(search_titles(client, q="k8s")) == 5


def test_expired_job_loses_its_terms(client, employer):
    post_job(client, employer)
    open_job = post_job(client, employer, deadline="2099-01-01")

    with time_machine.travel(get_now() + timedelta(days=32)):
        refresh_search_index()

    assert read_indexed_ids() == {open_job["id"]}


def test_extended_deadline_makes_an_expired_job_searchable_again(client, employer):
    post_job(client, employer, "nurse", title="Nurse")
    with time_machine.travel(get_now() + timedelta(days=32)):
        refresh_search_index()

        post_job(client, employer, "nurse", title="Nurse")

        assert search_titles(client, q="nurse") == ["Nurse"]


def test_suspension_unlists_jobs_before_the_task_runs(client, employer):
    post_job(client, employer, title="Nurse")

    suspend_employer(employer)

    assert search_titles(client, q="nurse") == []


def test_suspended_companys_jobs_lose_their_terms(client, employer):
    post_job(client, employer)
    suspend_employer(employer)

    refresh_search_index()

    assert read_indexed_ids() == set()


def test_job_that_is_resent_after_a_short_suspension_is_listed(client, employer):
    post_job(client, employer, "nurse", title="Nurse")
    suspend_employer(employer)
    api_key = run_command("unsuspend-company", employer.id).output.split()[-1]

    post_job(client, replace(employer, api_key=api_key), "nurse", title="Nurse")

    assert search_titles(client, q="nurse") == ["Nurse"]


def test_closing_a_job_removes_its_terms_at_once(client, employer):
    post_job(client, employer, "analyst")

    post_job(client, employer, "analyst", status="closed")

    assert read_indexed_ids() == set()
