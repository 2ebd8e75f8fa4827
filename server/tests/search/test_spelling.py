import pytest

from tests.jobs.factories import post_job
from tests.search.factories import post_titles, read_all_ids, search_jobs, search_titles

EMPTY_PAGE = {"items": [], "nextPage": None, "correctedQuery": None}


@pytest.mark.parametrize("typo", ["pyhton", "ypthon", "ython", "pthon", "pytthon", "pythom", "xpython", "pytohn"])
def test_one_edit_is_corrected_and_reported(client, employer, typo):
    job = post_job(client, employer, title="Python Developer")

    page = search_jobs(client, q=f"{typo} Developer")

    assert page["correctedQuery"] == "python developer"
    assert [item["id"] for item in page["items"]] == [job["id"]]


def test_query_with_results_is_not_corrected(client, employer):
    post_job(client, employer, title="Baker")
    post_job(client, employer, title="Courier", description="For a keen biker.")

    assert search_titles(client, q="biker") == ["Courier"]


@pytest.mark.parametrize("query", ["pyhtno", "pyhton develoepr", "aws", "reprots", "pyhton laws"])
def test_query_beyond_one_title_word_edit_is_not_corrected(client, employer, query):
    post_titles(client, employer, "Python Developer", "Laws Clerk", description="Write reports.")

    assert search_jobs(client, q=query) == EMPTY_PAGE


def test_real_word_is_corrected_if_the_whole_query_finds_nothing(client, employer):
    post_titles(client, employer, "Project Manager", "Manger Builder")

    assert search_jobs(client, q="project manger")["correctedQuery"] == "project manager"


def test_correction_with_the_most_titles_wins(client, employer):
    post_titles(client, employer, "Banker", "Banker", "Barker")

    assert search_jobs(client, q="baxker")["correctedQuery"] == "banker"


def test_correction_fits_the_other_words(client, employer):
    post_titles(client, employer, "Banker", "Banker", "Circus Barker")

    assert search_jobs(client, q="circus baxker")["correctedQuery"] == "circus barker"


def test_query_that_only_a_filter_empties_is_not_corrected(client, employer):
    post_job(client, employer, title="Baker", type="full_time")
    post_job(client, employer, title="Banker", type="remote")

    assert search_jobs(client, q="baker", type="remote") == EMPTY_PAGE


def test_corrected_query_keeps_the_filters(client, employer):
    post_job(client, employer, title="Python Developer", type="remote")
    post_job(client, employer, title="Python Tutor", type="part_time")

    assert search_titles(client, q="pyhton", type="remote") == ["Python Developer"]


def test_count_uses_the_same_correction(client, employer):
    post_titles(client, employer, "Python Developer", "Python Tutor")

    assert search_jobs(client, path="/jobs/count", q="pyhton") == {"count": 2, "correctedQuery": "python"}


def test_next_page_keeps_the_correction_after_the_typo_is_posted(client, employer):
    older, _newer = post_titles(client, employer, "Python Developer", "Python Tutor")
    first_page = search_jobs(client, q="pyhton", pageSize=1)

    post_job(client, employer, title="Pyhton Trainer")

    assert read_all_ids(client, q="pyhton", page=first_page["nextPage"]) == [older["id"]]
