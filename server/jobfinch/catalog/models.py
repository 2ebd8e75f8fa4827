from enum import StrEnum, auto

from sqlalchemy import JSON, String
from sqlalchemy.dialects.mysql import TEXT
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.catalog.words import MAX_WORD_LENGTH
from jobfinch.models import STRING_ID, Base, create_exact_string_type

MAX_NAME_LENGTH = 150
WORD = create_exact_string_type(MAX_WORD_LENGTH)


class CatalogEntry(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(STRING_ID, primary_key=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH), index=True)
    aliases: Mapped[list[str]] = mapped_column(JSON, default=list, deferred=True)
    # The normalized name and aliases, in the format of `build_search_text`. Text after the last "|" is unused.
    search_text: Mapped[str] = mapped_column(
        TEXT(charset="utf8mb4", collation="utf8mb4_bin"), default="", deferred=True
    )


class Industry(CatalogEntry):
    __tablename__ = "industries"


class Region(CatalogEntry):
    __tablename__ = "regions"


class Category(CatalogEntry):
    __tablename__ = "categories"


class Skill(CatalogEntry):
    __tablename__ = "skills"

    # True from a change of the aliases until the worker has queued the skill's jobs for reindexing.
    needs_reindex: Mapped[bool] = mapped_column(default=False)


class SearchWord(Base):
    """A word of a catalog entry or a company. Unlike a bitmap, these rows can be joined and so sorted by name."""

    __tablename__ = "search_words"

    table_name: Mapped[str] = mapped_column(create_exact_string_type(32), primary_key=True)
    word: Mapped[str] = mapped_column(WORD, primary_key=True)
    record_id: Mapped[str] = mapped_column(STRING_ID, primary_key=True, index=True)


class CatalogName(StrEnum):
    SKILLS = auto()
    INDUSTRIES = auto()
    REGIONS = auto()
    CATEGORIES = auto()


CATALOG_MODELS: dict[CatalogName, type[CatalogEntry]] = {
    CatalogName.SKILLS: Skill,
    CatalogName.INDUSTRIES: Industry,
    CatalogName.REGIONS: Region,
    CatalogName.CATEGORIES: Category,
}
