import pytest

from tests.cv_import.factories import LINKEDIN_FILES, get_notes, get_values, import_zip

REORDERED_POSITIONS = (
    "Finished On,title,Started On,Description, Company Name \n"
    ',Staff Nurse,Mar 2021,"Led handovers.\nMentored students.",Harbour Health\n'
    "Feb 2021,Care Assistant,Sep 2017,,Elm Care\n"
)
EQUIVALENT_EXPORTS = {
    "BOM": {name: f"\ufeff{text}" for name, text in LINKEDIN_FILES.items()},
    "CRLF": {name: text.replace("\n", "\r\n") for name, text in LINKEDIN_FILES.items()},
    "blank rows": {name: f"\n{text}\n,,,\n \n" for name, text in LINKEDIN_FILES.items()},
    "preamble": {name: f"Notes:\nExported today\n\n{text}" for name, text in LINKEDIN_FILES.items()},
    "wrapping directory": {f"Basic_Export/{name}": text for name, text in LINKEDIN_FILES.items()},
    "backslash paths": {f"Export\\{name.lower()}": text for name, text in LINKEDIN_FILES.items()},
    "column order": {**LINKEDIN_FILES, "Positions.csv": REORDERED_POSITIONS},
    "other files": {**LINKEDIN_FILES, "__MACOSX/._Profile.csv": b"\xff", "Old/Profile.csv": "First Name\nOther"},
}


def test_reads_personal_info(client, seeker):
    proposal = import_zip(client, seeker, LINKEDIN_FILES)

    assert get_values([proposal], "fullName", "headline", "about", "city", "phone") == [
        ("Zoë Adeyemi", "Ward nurse", "Calm under pressure", "Leeds", "07700 900456")
    ]


def test_reads_positions(client, seeker):
    experiences = import_zip(client, seeker, LINKEDIN_FILES)["experiences"]

    assert get_values(experiences, "title", "company", "start", "end", "current", "description") == [
        ("Staff Nurse", "Harbour Health", "2021-03", None, True, "Led handovers.\nMentored students."),
        ("Care Assistant", "Elm Care", "2017-09", "2021-02", False, ""),
    ]


def test_reads_education(client, seeker):
    educations = import_zip(client, seeker, LINKEDIN_FILES)["educations"]

    assert get_values(educations, "institution", "degree", "start", "end") == [
        ("University of York", "BSc Nursing", 2014, 2017)
    ]


def test_reads_languages(client, seeker):
    assert import_zip(client, seeker, LINKEDIN_FILES)["languages"] == [{"name": "Yoruba", "level": "native"}]


@pytest.mark.parametrize("variant_name", EQUIVALENT_EXPORTS)
def test_equivalent_export_gives_the_same_proposal(client, seeker, variant_name):
    assert import_zip(client, seeker, EQUIVALENT_EXPORTS[variant_name]) == import_zip(client, seeker, LINKEDIN_FILES)


def test_export_with_one_file_and_one_column_works(client, seeker):
    proposal = import_zip(client, seeker, {"Positions.csv": "Title\nChef\n"})

    assert get_values(proposal["experiences"], "title", "company", "start", "current") == [("Chef", "", None, False)]


def test_missing_end_column_does_not_make_jobs_current(client, seeker):
    proposal = import_zip(client, seeker, {"Positions.csv": "Title,Started On\nChef,Mar 2019\n"})

    assert proposal["experiences"][0]["current"] is False


def test_company_replaces_a_missing_title(client, seeker):
    proposal = import_zip(client, seeker, {"Positions.csv": "Company Name\nElm Care\n"})

    assert proposal["experiences"][0]["title"] == "Elm Care"
    assert get_notes(proposal, "estimated") == ["Elm Care: the file gives no job title"]


def test_file_without_a_known_column_is_listed(client, seeker):
    proposal = import_zip(client, seeker, {**LINKEDIN_FILES, "Positions.csv": "Firma;Titel\nElm;Koch\n"})

    assert get_notes(proposal, "unrecognized") == ["The columns of Positions.csv"]


def test_section_that_a_cv_lacks_is_listed(client, seeker):
    proposal = import_zip(client, seeker, {**LINKEDIN_FILES, "Certifications.csv": "Name\nFirst aid\n"})

    assert get_notes(proposal, "unsupported") == ["Certifications"]
