from pyroaring import BitMap
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.models import Base, create_exact_string_type

INDEX_KEY = create_exact_string_type(64)


class IdSet(TypeDecorator[BitMap]):
    """A set of integers, stored in the portable format of Roaring bitmaps."""

    impl = MEDIUMBLOB
    cache_ok = True

    def process_bind_param(self, value: BitMap | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.serialize()

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> BitMap | None:
        return None if value is None else BitMap.deserialize(value)


class IndexEntry(Base):
    """The inverted index: the ids of the jobs or trainings that had one key at the last merge."""

    __tablename__ = "index_entries"

    key: Mapped[str] = mapped_column(INDEX_KEY, primary_key=True)
    record_ids: Mapped[BitMap] = mapped_column(IdSet)


class IndexChange(Base):
    """A key that a job or training has gained or lost since the last merge.

    If postings rewrote the entries themselves, each would write megabytes and wait for every other posting.
    """

    __tablename__ = "index_changes"

    key: Mapped[str] = mapped_column(INDEX_KEY, primary_key=True)
    record_id: Mapped[int] = mapped_column(primary_key=True)
    is_added: Mapped[bool]
