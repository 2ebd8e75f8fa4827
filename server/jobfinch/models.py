"""The declarative base and the column types that every feature's models use."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Dialect, Enum, MetaData, Table, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME, VARCHAR
from sqlalchemy.orm import DeclarativeBase, registry

# Some MySQL builds default to utf8mb3, which cannot store emoji. MariaDB accepts this collation too.
TABLE_OPTIONS: dict[str, Any] = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_520_ci"}


def create_exact_string_type(length: int) -> VARCHAR:
    """Return a VARCHAR that compares by code point; the default collation ignores case and accents."""
    return VARCHAR(length, charset="utf8mb4", collation="utf8mb4_bin")


STRING_ID = create_exact_string_type(36)
EMAIL_ADDRESS = create_exact_string_type(254)
SHA256_HEX = create_exact_string_type(64)
# Ends the range of the exact strings that have a prefix. An indexed LIKE misses those that continue above U+FFFF.
LAST_CHARACTER = "\U0010ffff"


class UtcDateTime(TypeDecorator[datetime]):
    """An aware `datetime`, stored in UTC with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            datetime: UtcDateTime,
            # Stored as VARCHAR, so that a new member needs no migration.
            StrEnum: Enum(
                StrEnum, native_enum=False, length=32, values_callable=lambda members: list(map(str, members))
            ),
        },
    )

    @classmethod
    def __table_cls__(cls, *args: Any, **kwargs: Any) -> Table:
        return Table(*args, **kwargs, **TABLE_OPTIONS)
