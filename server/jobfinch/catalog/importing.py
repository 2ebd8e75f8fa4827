"""Creates and updates catalog entries. Nothing is deleted, because jobs and CVs refer to the entries."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass
from importlib.resources import files

from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from jobfinch.catalog.csv_reader import CatalogFileError, CatalogRow, read_catalog_rows
from jobfinch.catalog.models import CATALOG_MODELS, CatalogEntry, CatalogName, Skill
from jobfinch.catalog.service import build_search_text
from jobfinch.catalog.word_search import store_words
from jobfinch.database import run_after_commit
from jobfinch.task_queue import celery_app

MAX_ALIAS_COUNT = 50
ENTRY_ID_LENGTH = 12
# Skills first: a posting locks them before its industry and category, so the two cannot deadlock.
STARTER_CATALOGS = (CatalogName.SKILLS, CatalogName.INDUSTRIES, CatalogName.CATEGORIES)
# Enqueued by name, because the task belongs to a higher layer.
REINDEX_TASK_NAME = "jobfinch.search.tasks.refresh_search_index"


@dataclass
class ImportResult:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0


def get_name_key(name: str) -> str:
    """Return what identifies an entry. Accents count, because Leon and León are different regions."""
    return name.casefold().replace("’", "'")


def compute_entry_id(name: str) -> str:
    """Return a short id that is the same in every installation, so an employer's mapping works in all of them."""
    return hashlib.sha256(get_name_key(name).encode()).hexdigest()[:ENTRY_ID_LENGTH]


def merge_duplicate_rows(rows: Iterable[CatalogRow]) -> list[CatalogRow]:
    merged_rows: dict[str, CatalogRow] = {}
    for row in rows:
        merged_row = merged_rows.setdefault(get_name_key(row.name), CatalogRow(row.name))
        if row.aliases is not None:
            merged_row.aliases = list(dict.fromkeys([*(merged_row.aliases or []), *row.aliases]))
            if len(merged_row.aliases) > MAX_ALIAS_COUNT:
                raise CatalogFileError(f"{row.name!r} has more than {MAX_ALIAS_COUNT} aliases")
    return list(merged_rows.values())


def import_catalog_rows(session: Session, model: type[CatalogEntry], rows: Iterable[CatalogRow]) -> ImportResult:
    """Upsert `rows` by name, ignoring case."""
    entries = {
        get_name_key(entry.name): entry for entry in session.scalars(select(model).options(undefer(model.aliases)))
    }
    result = ImportResult()
    changed_texts = {}
    for row in merge_duplicate_rows(rows):
        entry = entries.get(get_name_key(row.name))
        if entry is None:
            entry = model(id=compute_entry_id(row.name), aliases=[])
            session.add(entry)
            result.created_count += 1
        elif entry.name == row.name and row.aliases in (None, entry.aliases):
            result.unchanged_count += 1
            continue
        else:
            result.updated_count += 1
            if isinstance(entry, Skill):
                entry.needs_reindex = True
        entry.name = row.name
        entry.aliases = entry.aliases if row.aliases is None else row.aliases
        entry.search_text = build_search_text(entry.name, entry.aliases)
        changed_texts[entry.id] = " ".join([entry.name, *entry.aliases])
    session.flush()
    store_words(session, model, changed_texts)
    if model is Skill and result.updated_count:
        run_after_commit(session, celery_app.signature(REINDEX_TASK_NAME).delay)
    return result


def import_starter_catalogs(session: Session) -> dict[CatalogName, ImportResult]:
    results = {}
    for catalog in STARTER_CATALOGS:
        content = files("jobfinch.catalog").joinpath(f"starter/{catalog}.csv").read_bytes()
        results[catalog] = import_catalog_rows(session, CATALOG_MODELS[catalog], read_catalog_rows(content))
    return results
