import pytest

from jobfinch.catalog.models import Skill
from jobfinch.catalog.service import build_search_text
from jobfinch.database import begin_transaction
from tests.cv.factories import build_education, build_experience, read_cv, save_cv
from tests.cv_import.factories import LINKEDIN_FILES, get_notes, get_values, import_resume, import_zip


@pytest.fixture
def skill_catalog():
    with begin_transaction() as session:
        for name, aliases in {"Excel": ["Microsoft Excel"], "Python": [], "AWS": [], "C": [], "C++": []}.items():
            session.add(Skill(id=name, name=name, aliases=aliases, search_text=build_search_text(name, aliases)))


def import_job(client, seeker, **fields):
    return import_resume(client, seeker, work=[{"position": "Chef", **fields}])


def test_import_saves_nothing(client, seeker):
    saved = save_cv(client, seeker)

    import_zip(client, seeker, LINKEDIN_FILES)

    assert read_cv(client, seeker) == saved


def test_proposal_of_oversized_text_can_be_saved(client, seeker):
    text = "😀 word " * 500
    proposal = import_resume(
        client,
        seeker,
        basics=dict.fromkeys(["name", "label", "phone", "summary", "location"], text),
        work=[dict.fromkeys(["name", "position", "summary", "startDate"], text)] * 2,
        education=[dict.fromkeys(["institution", "area", "studyType"], text)],
        languages=[{"language": text, "fluency": "B1"}, {"language": text.upper(), "fluency": "C1"}],
    )

    assert client.put("/cv", json={**proposal, "version": 0}, headers=seeker.headers).status_code == 200


def test_shortened_text_is_listed(client, seeker):
    proposal = import_resume(client, seeker, basics={"label": "h" * 101, "summary": "a" * 2000})

    assert proposal["headline"] == "h" * 99 + "…"
    assert get_notes(proposal, "shortened") == ["Headline, to 100 characters"]


@pytest.mark.usefixtures("skill_catalog")
@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("microsoft excel", "Excel"),
        ("Python (Programming Language)", "Python"),
        ("Amazon Web Services (AWS)", "AWS"),
        ("C++", "C++"),
    ],
)
def test_skill_maps_through_names_and_aliases(client, seeker, name, expected_id):
    assert import_zip(client, seeker, {"Skills.csv": f"Name\n{name}\n"})["skillIds"] == [expected_id]


@pytest.mark.usefixtures("skill_catalog")
def test_name_and_alias_of_one_skill_give_one_skill(client, seeker):
    proposal = import_resume(client, seeker, skills=[{"name": "Excel", "keywords": ["Microsoft Excel"]}])

    assert proposal["skillIds"] == ["Excel"]


def test_unknown_skill_is_listed(client, seeker):
    assert get_notes(import_resume(client, seeker, skills=["Falconry"]), "unknown_skill") == ["Falconry"]


@pytest.mark.usefixtures("skill_catalog")
def test_skills_beyond_the_limit_are_listed(client, seeker):
    save_cv(client, seeker, skills=[f"Skill {index}" for index in range(49)])

    proposal = import_resume(client, seeker, skills=["Excel", "Python"])

    assert (proposal["skillIds"], get_notes(proposal, "over_limit")) == (["Excel"], ["Python"])


def test_entries_that_the_user_typed_are_not_proposed_again(client, seeker):
    save_cv(
        client,
        seeker,
        experiences=[build_experience(title="staff nurse", company="Harbour  Health", start="2021-04")],
        educations=[build_education(institution="University of York", degree="BSc", field="Nursing", start=2014)],
        languages=[{"name": "yoruba", "level": "C1"}],
    )

    proposal = import_zip(client, seeker, LINKEDIN_FILES)

    assert get_values(proposal["experiences"], "title") == [("Care Assistant",)]
    assert get_notes(proposal, "duplicate") == ["Staff Nurse at Harbour Health", "University of York", "Yoruba"]


def test_imported_entry_is_recognized_after_an_edit(client, seeker):
    [experience] = import_job(client, seeker)["experiences"]
    save_cv(client, seeker, experiences=[{**experience, "title": "Head Chef"}])

    assert import_job(client, seeker)["experiences"] == []


def test_non_latin_jobs_are_distinct(client, seeker):
    work = [{"position": title} for title in ["厨师", "护士", "Повар", "طباخ"]]

    assert len(import_resume(client, seeker, work=work)["experiences"]) == 4


def test_two_periods_in_one_job_are_both_proposed(client, seeker):
    work = [{"position": "Chef", "name": "Oak", "startDate": start} for start in ["2020-01", "2020-09"]]

    assert len(import_resume(client, seeker, work=work)["experiences"]) == 2


@pytest.mark.parametrize(
    "text",
    ["Sep 2019", "Sept. 2019", "september 2019", "2019-09", "2019-09-30T23:30:00-08:00", "9/2019", "Sep-19"],
)
def test_reads_month(client, seeker, text):
    assert import_job(client, seeker, startDate=text)["experiences"][0]["start"] == "2019-09"


def test_year_only_dates_span_whole_years(client, seeker):
    proposal = import_job(client, seeker, startDate="2018", endDate="2019")

    assert get_values(proposal["experiences"], "start", "end") == [("2018-01", "2019-12")]
    assert get_notes(proposal, "estimated") == ["Chef: the file gives a year without a month"]


@pytest.mark.parametrize("text", ["01/02/2024", "last spring", "2024-13", "0001", "2017-05"])
def test_unusable_end_is_listed_and_the_job_is_kept(client, seeker, text):
    proposal = import_job(client, seeker, startDate="2018-01", endDate=text)

    assert get_values(proposal["experiences"], "end", "current") == [(None, False)]
    assert len(get_notes(proposal, "unrecognized")) == 1


@pytest.mark.parametrize(
    ("fluency", "expected_level"),
    [
        ("Elementary proficiency", "A2"),
        ("Limited working proficiency", "B1"),
        ("Professional working proficiency", "B2"),
        ("Full professional proficiency", "C2"),
        ("Fluent (b2)", "B2"),
        ("Native speaker", "native"),
        ("Fluent, non-native", "C1"),
    ],
)
def test_reads_language_level(client, seeker, fluency, expected_level):
    proposal = import_resume(client, seeker, languages=[{"language": "Urdu", "fluency": fluency}])

    assert proposal["languages"] == [{"name": "Urdu", "level": expected_level}]


def test_language_without_a_level_is_listed(client, seeker):
    proposal = import_resume(client, seeker, languages=[{"language": "Urdu"}])

    assert get_notes(proposal, "unrecognized") == ["Urdu: no level given"]
