import pytest

from jobfinch.catalog.csv_reader import CatalogRow
from jobfinch.catalog.importing import import_catalog_rows
from jobfinch.catalog.models import CATALOG_MODELS, Skill
from jobfinch.catalog.service import resolve_skill_names
from jobfinch.database import begin_transaction
from tests.catalog.factories import get_catalog_id, list_catalog_names
from tests.search.factories import read_all_ids

SKILL_ALIASES = {
    "Advanced reporting": ["Excel reports"],
    "C": [],
    "C#": [],
    "C++": [],
    "Café service": [],
    "Deep learning": ["PyTorch"],
    "Excellent service": [],
    "Go": ["Golang"],
    "Goal setting": [],
    "Microsoft Excel": ["Excel"],
    "Node.js": [],
    "Operational excellence": [],
    "PyTorch": [],
    "R": [],
    "R&D": [],
}


@pytest.fixture
def skills():
    with begin_transaction() as session:
        import_catalog_rows(session, Skill, [CatalogRow(name, aliases) for name, aliases in SKILL_ALIASES.items()])


@pytest.mark.parametrize(("catalog", "model"), CATALOG_MODELS.items())
def test_catalog_is_listed_by_name(client, catalog, model):
    for name in ["Zinc", "Élan", "alpha"]:
        get_catalog_id(model, name)

    assert list_catalog_names(client, catalog) == ["alpha", "Élan", "Zinc"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("R", ["R"]),
        ("c", ["C"]),
        ("c++", ["C++"]),
        ("Go", ["Go", "Goal setting"]),
        ("excel", ["Microsoft Excel", "Excellent service", "Operational excellence", "Advanced reporting"]),
        ("pytorch", ["PyTorch", "Deep learning"]),
    ],
)
def test_exact_name_or_alias_comes_first(client, skills, query, expected_names):
    assert list_catalog_names(client, q=query) == expected_names


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("cafe", "Café service"), ("serv caf", "Café service"), ("gola", "Go"), ("nodejs", "Node.js"), ("js", "Node.js")],
)
def test_word_prefixes_match_in_any_order_and_spelling(client, skills, query, expected_name):
    assert list_catalog_names(client, q=query) == [expected_name]


@pytest.mark.parametrize("query", ["%", "_", "|", "x", "xcel", "x" * 500], ids=lambda query: query[:5])
def test_wildcard_or_word_fragment_finds_nothing(client, skills, query):
    assert list_catalog_names(client, q=query) == []


@pytest.mark.parametrize("query", ["", "excel"])
def test_small_pages_keep_the_order(client, skills, query):
    expected_ids = read_all_ids(client, path="/catalog/skills", q=query)

    assert read_all_ids(client, path="/catalog/skills", q=query, pageSize=1) == expected_ids


def test_names_and_aliases_resolve_to_skills(skills):
    with begin_transaction() as session:
        resolved = resolve_skill_names(session, ["GOLANG", "pytorch", "NodeJS", "C#", "Juggling", "", "node"])

    expected = {"GOLANG": "Go", "pytorch": "PyTorch", "NodeJS": "Node.js", "C#": "C#"}
    assert {name: skill.name for name, skill in resolved.items()} == expected
