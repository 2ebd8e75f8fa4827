"""Keyset pagination: a cursor holds the sort key of the previous page's last row."""

import base64
import operator
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, asc, desc
from sqlalchemy.orm import InstrumentedAttribute, Session

from jobfinch.errors import InvalidInputError
from jobfinch.schemas import Schema, UtcInstant

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
ID_CURSOR = TypeAdapter(int)
TIME_CURSOR = TypeAdapter(tuple[UtcInstant, int])

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_page: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    size: int = DEFAULT_PAGE_SIZE

    @property
    def row_limit(self) -> int:
        """The number of rows to fetch. The extra row shows whether a next page exists."""
        return self.size + 1

    def decode_cursor(self, key_type: TypeAdapter[KeyT]) -> KeyT | None:
        if not self.cursor:
            return None
        try:
            return key_type.validate_json(base64.urlsafe_b64decode(self.cursor))
        except ValueError as error:
            raise InvalidInputError("invalid_cursor", "page must be a nextPage value of the same list") from error

    def split_rows(self, rows: Sequence[ItemT], get_key: Callable[[ItemT], object]) -> tuple[list[ItemT], str | None]:
        """Return this page's part of up to `row_limit` rows, and the next page's cursor."""
        page_rows = list(rows[: self.size])
        if len(rows) <= self.size:
            return page_rows, None
        return page_rows, base64.urlsafe_b64encode(to_json(get_key(page_rows[-1]))).decode()


async def get_page_request(
    page: Annotated[str | None, Query(max_length=4000, description="The previous response's `nextPage`.")] = None,
    page_size: Annotated[int, Query(alias="pageSize", ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(page, page_size)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def fetch_newest_first(
    session: Session, statement: Select[ItemT], id_column: InstrumentedAttribute[int], page: PageRequest
) -> tuple[list[ItemT], str | None]:
    """Return one page of `statement` by descending `id_column`, and the next page's cursor."""
    last_id = page.decode_cursor(ID_CURSOR)
    if last_id is not None:
        statement = statement.where(id_column < last_id)
    rows = session.scalars(statement.order_by(id_column.desc()).limit(page.row_limit)).all()
    return page.split_rows(rows, lambda row: getattr(row, id_column.key))


def fetch_by_time(
    session: Session,
    statement: Select[ItemT],
    key_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[int]],
    page: PageRequest,
    *,
    is_descending: bool,
) -> tuple[list[ItemT], str | None]:
    """Return one page of `statement` in the order of a time column and an id column, and the next page's cursor."""
    time_column, id_column = key_columns
    direction, is_after = (desc, operator.lt) if is_descending else (asc, operator.gt)
    if last_key := page.decode_cursor(TIME_CURSOR):
        last_time, last_id = last_key
        # MySQL would not use a row comparison as an index range.
        statement = statement.where(
            is_after(time_column, last_time) | ((time_column == last_time) & is_after(id_column, last_id))
        )
    rows = session.scalars(statement.order_by(direction(time_column), direction(id_column)).limit(page.row_limit)).all()
    return page.split_rows(rows, lambda row: [getattr(row, column.key) for column in key_columns])
