"""Searches the catalogs, and checks the ids and names that other features receive."""

from collections.abc import Iterable, Mapping

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, case, literal, select, true, tuple_
from sqlalchemy.orm import Session

from jobfinch.catalog.models import CatalogEntry, Skill
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.catalog.word_search import QueryWord, parse_query_words, select_matching_ids
from jobfinch.catalog.words import get_joined_form, split_words
from jobfinch.errors import InvalidInputError
from jobfinch.pagination import Page, PageRequest

CATALOG_CURSOR = TypeAdapter(tuple[int, str, str])

CatalogReference = tuple[type[CatalogEntry], Iterable[str | None]]


def normalize_name(name: str) -> str:
    return " ".join(map(get_joined_form, split_words(name)))


def build_search_text(name: str, aliases: list[str]) -> str:
    """Return "| name | alias | ", in which LIKE can tell a whole name from a part of one."""
    return f"| {' | '.join(map(normalize_name, [name, *aliases]))} | "


def build_match_condition(model: type[CatalogEntry], query: str) -> ColumnElement[bool]:
    if not query:
        return true()
    phrase = normalize_name(query)
    if len(phrase) == 1:
        has_word = model.id.in_(select_matching_ids(model, [QueryWord(phrase, is_prefix=False)]))
        return has_word & model.search_text.contains(f"| {phrase} |")
    prefixes = [QueryWord(word.text, is_prefix=True) for word in parse_query_words(query)]
    return model.id.in_(select_matching_ids(model, prefixes))


def build_match_rank(model: type[CatalogEntry], query: str) -> ColumnElement[int]:
    if not query:
        return literal(0)
    phrase = normalize_name(query)
    # Normalized words contain no LIKE wildcard.
    conditions_by_rank = [
        model.search_text.startswith(f"| {phrase} |"),
        model.search_text.contains(f"| {phrase} |"),
        model.search_text.startswith(f"| {phrase}"),
        model.name.contains(query, autoescape=True),
        true(),
    ]
    return case(*((condition, rank) for rank, condition in enumerate(conditions_by_rank)))


def search_catalog(session: Session, model: type[CatalogEntry], query: str, page: PageRequest) -> Page[CatalogItem]:
    query = query.strip()
    rank = build_match_rank(model, query).label("match_rank")
    statement = select(rank, model.name, model.id).where(build_match_condition(model, query))
    if last_key := page.decode_cursor(CATALOG_CURSOR):
        statement = statement.where(tuple_(rank, model.name, model.id) > last_key)
        if not query:
            # MySQL does not use the row comparison as an index range.
            statement = statement.where(model.name >= last_key[1])
    rows = session.execute(statement.order_by(rank, model.name, model.id).limit(page.row_limit)).all()
    page_rows, next_page = page.split_rows(rows, tuple)
    return Page(items=[CatalogItem.model_validate(row) for row in page_rows], next_page=next_page)


def validate_catalog_ids(session: Session, references: Mapping[str, CatalogReference]) -> None:
    """Raise one 422 for all unknown ids. `references` maps a camelCase field path to a model and ids; None passes."""
    ids_by_field = {path: (model, set(ids) - {None}) for path, (model, ids) in references.items()}
    unknown_ids: dict[type[CatalogEntry], set[str | None]] = {}
    for model, ids in ids_by_field.values():
        unknown_ids.setdefault(model, set()).update(ids)
    for model, ids in unknown_ids.items():
        if ids:
            ids.difference_update(session.scalars(select(model.id).where(model.id.in_(ids))))

    field_errors = {}
    messages = []
    for path, (model, ids) in ids_by_field.items():
        if invalid_ids := ids & unknown_ids[model]:
            field_errors[path] = f"Choose from the listed {model.__tablename__}"
            messages.append(f"{path}: {sorted(map(str, invalid_ids))} not found in /catalog/{model.__tablename__}")
    if field_errors:
        raise InvalidInputError("invalid_input", "; ".join(messages), field_errors)


def lock_skills(session: Session, skill_ids: list[str]) -> list[Skill]:
    """Take a shared lock on the skills, and return them by name."""
    # One statement locks the skills in id order, as a catalog import does, so the two cannot deadlock.
    skills = select(Skill).where(Skill.id.in_(skill_ids)).with_for_update(read=True)
    return sorted(session.scalars(skills), key=lambda skill: skill.name.casefold())


def resolve_skill_names(session: Session, names: Iterable[str]) -> dict[str, CatalogItem]:
    """Map each of `names` that is a skill's name or alias to that skill. A name wins over another skill's alias."""
    skills_by_name = {}
    skills_by_alias = {}
    for skill in session.execute(select(Skill.id, Skill.name, Skill.search_text)):
        normalized_names = skill.search_text.removeprefix("| ").split(" | ")[:-1]
        skills_by_name.update(dict.fromkeys(normalized_names[:1], skill))
        skills_by_alias.update(dict.fromkeys(normalized_names[1:], skill))
    skills = skills_by_alias | skills_by_name
    return {name: CatalogItem.model_validate(skills[key]) for name in names if (key := normalize_name(name)) in skills}
