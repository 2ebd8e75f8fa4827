import pytest

from jobfinch.catalog.csv_reader import CatalogRow, read_catalog_rows
from tests.catalog.factories import list_catalog_names
from tests.companies.factories import run_command

SAVED_FORMS = {
    "plain": 'name,aliases\nGo,Golang|Go lang\n"Café, bar",\n',
    "byte order mark and CRLF": '\ufeffname,aliases\r\nGo,Golang|Go lang\r\n"Café, bar",\r\n',
    "CR": 'name,aliases\rGo,Golang|Go lang\r"Café, bar"',
    "semicolons": "sep=;\nname;aliases\nGo;Golang|Go lang\nCafé, bar;\n",
    "tabs": "name\taliases\nGo\tGolang|Go lang\nCafé, bar\t\n",
    "title and blank rows": 'Skills 2027,\n,\nName,Aliases\n\nGo,Golang|Go lang\n,\n"Café, bar",\n\n',
    "other columns": 'source,aliases,name,\nESCO,Golang|Go lang,Go,\nESCO,,"Café, bar",\n',
    "padding": '"name", "aliases"\n Go\u00a0, Golang | Go  lang |\n "Cafe\u0301, bar", \n',
    "repeated header": 'name,aliases\nGo,Golang|Go lang\nname,aliases\n"Café, bar",\n',
}


@pytest.fixture
def import_skills(tmp_path):
    def import_content(content):
        path = tmp_path / "skills.csv"
        path.write_bytes(content)
        return run_command("import-catalog", "skills", str(path))

    return import_content


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_gives_the_same_rows(content):
    assert read_catalog_rows(content.encode()) == [CatalogRow("Go", ["Golang", "Go lang"]), CatalogRow("Café, bar", [])]


def test_import_reports_what_changed(import_skills):
    import_skills(b"name,aliases\nGo,\nSQL,\n")

    result = import_skills(b"name,aliases\nGo,Golang\nSQL,\nRust,\n")

    assert result.stdout == "skills: 1 created, 1 updated, 1 unchanged\n"


def test_update_keeps_the_id(client, import_skills):
    import_skills(b"name\nwomen's health\n")
    (original,) = client.get("/catalog/skills").json()["items"]

    import_skills("name\nWomen’s health\n".encode())

    assert client.get("/catalog/skills").json()["items"] == [{"id": original["id"], "name": "Women’s health"}]


def test_entry_missing_from_the_file_is_kept(client, import_skills):
    import_skills(b"name\nGo\n")

    import_skills(b"name\nSQL\n")

    assert list_catalog_names(client) == ["Go", "SQL"]


@pytest.mark.parametrize(("content", "expected_names"), [(b"name\nGO\n", ["GO"]), (b"name,aliases\nGo,\n", [])])
def test_aliases_are_replaced_only_if_the_file_has_the_column(client, import_skills, content, expected_names):
    import_skills(b"name,aliases\nGo,Golang\n")

    import_skills(content)

    assert list_catalog_names(client, q="golang") == expected_names


def test_repeated_name_merges_its_aliases(client, import_skills):
    import_skills(b"name,aliases\nGo,Golang\ngo,Gopher\n")

    assert list_catalog_names(client, q="golang gopher") == ["Go"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", 'No header row has a "name" column'),
        (b"skill\nGo\n", 'No header row has a "name" column'),
        (b"name,name\nGo,SQL\n", "Line 1: the header repeats"),
        ("name\nCafé\n".encode("cp1252"), 'save the file as "CSV UTF-8"'),
        (b"name\nGo\nWashington, DC\n", "Line 3: 2 cells, but the header has 1"),
        (b"name,aliases\nGo,\n,Golang\n", "Line 3: the name is empty"),
        (b'name\nGo\n"SQL\nRust\n', "unexpected end of data"),
        (b"name\nGo\0\n", "contains a control character"),
        (b"name\nGo\n" + b"x" * 151, "the limit is 150"),
        (b"name,aliases\nGo," + b"|".join(b"a%d" % index for index in range(51)), "more than 50 aliases"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_file_names_the_cause_and_imports_nothing(client, import_skills, content, expected_message):
    result = import_skills(content)

    assert (result.exit_code, list_catalog_names(client)) == (1, [])
    assert expected_message in result.stderr


def test_starter_catalogs_are_searchable_by_alias(client):
    run_command("load-starter-catalogs")

    assert list_catalog_names(client, q="k8s") == ["Kubernetes"]


def test_loading_the_starter_catalogs_again_changes_nothing():
    run_command("load-starter-catalogs")

    assert run_command("load-starter-catalogs").stdout.count(": 0 created, 0 updated") == 3
