from jobfinch.catalog.models import Skill
from tests.catalog.factories import get_catalog_id
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, search_titles


def test_title_word_outranks_prefix_skill_and_description(client, employer):
    post_titles(client, employer, "Java Developer", "JavaScript Developer")
    post_job(client, employer, title="Backend Engineer", skills=["Java"])
    post_job(client, employer, title="Recruiter", description="You will hire Java teams.")

    assert search_titles(client, q="Java") == [
        "Java Developer",
        "JavaScript Developer",
        "Backend Engineer",
        "Recruiter",
    ]


def test_job_ranks_by_its_worst_matching_word(client, employer):
    post_job(client, employer, title="Engineer", skills=["Python", "SQL"])
    post_job(client, employer, title="Python Tutor", description="Some SQL helps.")

    assert search_titles(client, q="python sql") == ["Engineer", "Python Tutor"]


def test_whole_earlier_word_outranks_its_use_as_a_prefix(client, employer):
    post_titles(client, employer, "Java Dev", "Java Developer", "JavaScript Developer", "JavaScript Dev")

    assert search_titles(client, q="java dev") == [
        "Java Dev",
        "Java Developer",
        "JavaScript Dev",
        "JavaScript Developer",
    ]


def test_newer_job_comes_first_within_a_rank(client, employer):
    post_titles(client, employer, "Nurse", "Night Nurse")

    assert search_titles(client, q="nurse") == ["Night Nurse", "Nurse"]


def test_trailing_letter_ranks_the_whole_word_first(client, employer):
    post_titles(client, employer, "Embedded C Engineer", "Embedded Controls Engineer")

    assert search_titles(client, q="embedded c") == ["Embedded C Engineer", "Embedded Controls Engineer"]


def test_skill_alias_ranks_as_the_skill(client, employer):
    get_catalog_id(Skill, "Kubernetes", ["K8s"])
    post_job(client, employer, title="Platform Engineer", skills=["Kubernetes"])
    post_job(client, employer, title="Recruiter", description="You will hire K8s experts.")

    assert search_titles(client, q="k8s") == ["Platform Engineer", "Recruiter"]


def test_newest_order_ignores_the_rank(client, employer):
    post_job(client, employer, title="Java Developer")
    post_job(client, employer, title="Recruiter", description="You will hire Java teams.")

    assert search_titles(client, q="java", sort="newest") == ["Recruiter", "Java Developer"]


def test_closing_soon_order_starts_with_the_earliest_deadline(client, employer):
    for title, deadline in [("Nurse B", "2099-02-01"), ("Nurse A", "2099-01-01"), ("Nurse C", "2099-03-01")]:
        post_job(client, employer, title=title, deadline=deadline)

    assert search_titles(client, q="nurse", sort="closing_soon") == ["Nurse A", "Nurse B", "Nurse C"]


def test_edit_does_not_move_a_job_to_the_top(client, employer):
    post_job(client, employer, "older", title="Baker")
    post_job(client, employer, title="Chef")

    post_job(client, employer, "older", title="Head Baker")

    assert search_titles(client) == ["Chef", "Head Baker"]
