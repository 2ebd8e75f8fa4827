import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from jobfinch.jobs.terms import extract_job_terms, parse_query_terms
from tests.jobs.factories import post_job
from tests.search.factories import post_titles, search_titles

TITLES_BY_SHORT_NAME = {
    "C++": "C++ Developer",
    "C#": "C# Developer",
    ".NET": ".NET Developer",
    "QA": "QA Engineer",
    "IT": "IT Technician",
    "Go": "Go Developer",
}


@pytest.mark.parametrize(("query", "expected_title"), TITLES_BY_SHORT_NAME.items())
def test_short_technical_name_finds_only_its_own_job(client, employer, query, expected_title):
    post_titles(client, employer, *TITLES_BY_SHORT_NAME.values(), "Network Engineer")

    assert search_titles(client, q=query) == [expected_title]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("cafe", "Café Manager"),
        ("CAFÉ", "Cafe Manager"),
        ("lodz", "Kierowca, Łódź"),
        ("strasse", "Planer Straße"),
        ("manager café", "Café Manager"),
        ("nodejs", "Node.js Engineer"),
        ("node js", "Node.js Engineer"),
        ("node.js", "NodeJS Engineer"),
        (".net", "ASP.NET Engineer"),
        ("c# .net", "C#.NET Engineer"),
        ("c++", "C/C++ Engineer"),
        ("childrens", "Children’s Nurse"),
        ("R&D", "Head of R&D"),
        ("front-end", "Front End Engineer"),
        ("водитель", "Водитель автобуса"),
        ("工程师", "软件工程师"),
        ("शिक्षक", "हिंदी शिक्षक"),
    ],
)
def test_query_finds_another_spelling(client, employer, query, title):
    post_titles(client, employer, title, "Baker")

    assert search_titles(client, q=query) == [title]


def test_every_word_must_occur(client, employer):
    post_titles(client, employer, "Night Nurse", "Night Porter", "School Nurse")

    assert search_titles(client, q="night nurse") == ["Night Nurse"]


def test_words_may_occur_in_different_fields(client, employer):
    post_job(client, employer, title="Analyst", skills=["SQL"], description="Forecasts", requirements="A degree")

    assert search_titles(client, q="analyst sql northwave forecasts degree") == ["Analyst"]


@pytest.mark.parametrize("query", ["an", "analy", "kuber", "northw"])
def test_prefix_finds_a_title_skill_or_company_word(client, employer, query):
    post_job(client, employer, title="Analyst", skills=["Kubernetes"])

    assert search_titles(client, q=query) == ["Analyst"]


def test_prefix_does_not_find_a_description_word(client, employer):
    post_job(client, employer, description="Weekly forecasting")

    assert search_titles(client, q="forecast") == []


def test_trailing_letter_is_a_prefix(client, employer):
    post_titles(client, employer, "Java Developer", "Java Architect")

    assert search_titles(client, q="java d") == ["Java Developer"]


def test_leading_letter_is_a_whole_word(client, employer):
    post_titles(client, employer, "C Developer", "Cloud Developer", "C# Developer")

    assert search_titles(client, q="c developer") == ["C Developer"]


def test_percent_sign_is_not_a_wildcard(client, employer):
    post_job(client, employer, title="Remote Tutor", description="100% remote")
    post_job(client, employer, title="Packer", description="1000 parcels a day")

    assert search_titles(client, q="100%") == ["Remote Tutor"]


@pytest.mark.parametrize(
    "query",
    ["_", "%%", "d*", "?!.,'\"\\", "🎉🎉", "\0", "x" * 500, "ﷺ" * 500, " ".join(f"w{index}" for index in range(120))],
    ids=lambda query: ascii(query[:8]),
)
def test_unusual_query_finds_nothing(client, employer, query):
    post_job(client, employer)

    assert search_titles(client, q=query) == []


def test_pasted_paragraph_finds_its_job(client, employer):
    paragraph = " ".join(f"w{index}" for index in range(120))
    post_job(client, employer, description=paragraph)

    assert search_titles(client, q=paragraph) == ["Data Analyst"]


def test_blank_query_lists_every_job(client, employer):
    post_job(client, employer)

    assert search_titles(client, q="  ") == ["Data Analyst"]


@settings(deadline=None, derandomize=True, max_examples=300)
@given(st.text() | st.text("ace.NT+#'&/ "))
def test_any_title_matches_itself(title):
    assert set(parse_query_terms(title)) <= extract_job_terms(title, [], "").keys()
