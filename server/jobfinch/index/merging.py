"""Moves changes into their entries. Reads give the same result before and after, only faster."""

from pyroaring import BitMap
from sqlalchemy import bindparam, delete, select, tuple_
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.index.models import IndexChange, IndexEntry

CHANGES_PER_TRANSACTION = 5000

INSERT_ENTRY = insert(IndexEntry)
INSERT_MISSING_ENTRY = INSERT_ENTRY.on_duplicate_key_update(key=INSERT_ENTRY.inserted.key)
REPLACE_ENTRY = INSERT_ENTRY.on_duplicate_key_update(record_ids=INSERT_ENTRY.inserted.record_ids)
DELETE_CHANGES = (
    delete(IndexChange)
    # MySQL would scan a small table whole, and wait there for the rows that the batch skipped.
    .prefix_with("/*+ INDEX(index_changes PRIMARY) */")
    .where(tuple_(IndexChange.key, IndexChange.record_id).in_(bindparam("primary_keys")))
)


def lock_entries(session: Session, keys: list[str]) -> dict[str, BitMap]:
    # The upsert takes the exclusive row lock, whether or not the row existed.
    session.connection().execute(INSERT_MISSING_ENTRY, [{"key": key, "record_ids": BitMap()} for key in keys])
    return dict(session.execute(select(IndexEntry.key, IndexEntry.record_ids).where(IndexEntry.key.in_(keys))).all())


def store_entries(session: Session, ids_by_key: dict[str, BitMap]) -> None:
    rows = [{"key": key, "record_ids": record_ids} for key, record_ids in ids_by_key.items()]
    session.connection().execute(REPLACE_ENTRY, rows)
    empty_keys = [key for key, record_ids in ids_by_key.items() if not record_ids]
    session.execute(delete(IndexEntry).where(IndexEntry.key.in_(empty_keys)))


def merge_changes(session: Session, first_key: str) -> str | None:
    """Merge one batch of the changes from `first_key` on. Return the first key of the next batch, if there is one."""
    changes = session.execute(
        select(IndexChange.key, IndexChange.record_id, IndexChange.is_added)
        .where(IndexChange.key >= first_key)
        .order_by(IndexChange.key, IndexChange.record_id)
        .limit(CHANGES_PER_TRANSACTION)
        # A merge never waits for a posting, so the two cannot deadlock.
        .with_for_update(skip_locked=True)
    ).all()
    if not changes:
        return None
    # Sorted, so that concurrent merges lock shared entries in the same order.
    ids_by_key = lock_entries(session, sorted({change.key for change in changes}))
    for key, record_id, is_added in changes:
        if is_added:
            ids_by_key[key].add(record_id)
        else:
            ids_by_key[key].discard(record_id)
    store_entries(session, ids_by_key)
    session.connection().execute(DELETE_CHANGES, {"primary_keys": [change[:2] for change in changes]})
    return changes[-1].key if len(changes) == CHANGES_PER_TRANSACTION else None
