"""Reads sets of ids from the index."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from typing import TypeVar

from pyroaring import BitMap
from sqlalchemy import JSON, ColumnElement, Executable, bindparam, func, null, select, type_coerce, union_all
from sqlalchemy.orm import InstrumentedAttribute, Session

from jobfinch.index.keys import KeyGroup, build_key
from jobfinch.index.models import IndexChange, IndexEntry
from jobfinch.models import LAST_CHARACTER

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class IndexView:
    """The part of the index that `load_entries` has read."""

    ids_by_key: Mapping[str, BitMap]

    def get_ids(self, group: KeyGroup) -> BitMap:
        return BitMap().union(*(self.ids_by_key[key] for key in group))

    def filter_ids(self, ids: BitMap, groups: Iterable[KeyGroup]) -> BitMap:
        """Return those of `ids` that have a key of every group."""
        return ids.intersection(*map(self.get_ids, groups))


def build_statement(build_key_condition: Callable[[InstrumentedAttribute[str]], ColumnElement[bool]]) -> Executable:
    """Select entries and their changes. One statement has one snapshot, so a concurrent merge hides no change."""
    entries = select(IndexEntry.key, IndexEntry.record_ids, null(), type_coerce(null(), JSON))
    changes = select(IndexChange.key, null(), IndexChange.is_added, func.json_arrayagg(IndexChange.record_id))
    return union_all(
        entries.where(build_key_condition(IndexEntry.key)),
        changes.where(build_key_condition(IndexChange.key)).group_by(IndexChange.key, IndexChange.is_added),
    )


SELECT_KEYS = build_statement(lambda key: key.in_(bindparam("keys")))
SELECT_RANGE = build_statement(lambda key: (key >= bindparam("start_key")) & (key < bindparam("end_key")))


def fetch_ids_by_key(session: Session, statement: Executable, **parameters: object) -> defaultdict[str, BitMap]:
    ids_by_key: defaultdict[str, BitMap] = defaultdict(BitMap)
    removed_ids_by_key = {}
    for key, merged_ids, is_added, changed_ids in session.connection().execute(statement, parameters).all():
        if merged_ids is not None:
            ids_by_key[key] |= merged_ids
        elif is_added:
            ids_by_key[key].update(changed_ids)
        else:
            removed_ids_by_key[key] = BitMap(changed_ids)
    for key, removed_ids in removed_ids_by_key.items():
        ids_by_key[key] -= removed_ids
    return ids_by_key


def load_entries(session: Session, groups: Iterable[KeyGroup]) -> IndexView:
    keys = list({key for group in groups for key in group})
    if not keys:
        return IndexView({})
    ids_by_key = fetch_ids_by_key(session, SELECT_KEYS, keys=keys)
    return IndexView({key: ids_by_key[key] for key in keys})


def load_ids_by_value(session: Session, field: str, values: Iterable[ValueT]) -> dict[ValueT, BitMap]:
    keys = {value: build_key(field, value) for value in values}
    entries = load_entries(session, [list(keys.values())])
    return {value: entries.ids_by_key[key] for value, key in keys.items()}


def load_ids(session: Session, field: str, values: Iterable[object]) -> BitMap:
    """Return the ids that have any of `values`."""
    return BitMap().union(*load_ids_by_value(session, field, values).values())


def load_field(session: Session, field: str, value_prefix: str = "") -> dict[str, BitMap]:
    """Return the ids of each value of `field` that starts with `value_prefix`."""
    start_key = build_key(field, value_prefix)
    ids_by_key = fetch_ids_by_key(session, SELECT_RANGE, start_key=start_key, end_key=start_key + LAST_CHARACTER)
    prefix = build_key(field, "")
    return {key.removeprefix(prefix): ids for key, ids in ids_by_key.items()}


def load_ids_by_date(session: Session, field: str) -> dict[date, BitMap]:
    return {date.fromisoformat(value): ids for value, ids in load_field(session, field).items()}


def load_ids_before_date(session: Session, field: str, end_date: date) -> BitMap:
    start_key, end_key = build_key(field, date.min), build_key(field, end_date)
    return BitMap().union(*fetch_ids_by_key(session, SELECT_RANGE, start_key=start_key, end_key=end_key).values())
