from enum import StrEnum, auto

from pydantic import Field

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.cv.schemas import Education, Experience, Language
from jobfinch.schemas import Schema


class ImportNoteKind(StrEnum):
    SHORTENED = auto()
    ESTIMATED = auto()
    UNRECOGNIZED = auto()
    UNKNOWN_SKILL = auto()
    OVER_LIMIT = auto()
    UNSUPPORTED = auto()
    DUPLICATE = auto()


class ImportNote(Schema):
    """One difference between the file and the proposal."""

    kind: ImportNoteKind
    text: str = Field(description="Names the value, in the user's words.")


class CvImportProposal(Schema):
    """The file's values, each valid for `PUT /cv`. The lists hold only what the saved CV lacks and has room for."""

    full_name: str
    headline: str
    phone: str | None
    city: str | None
    about: str
    skill_ids: list[str]
    skills: list[CatalogItem]
    experiences: list[Experience]
    educations: list[Education]
    languages: list[Language]
    notes: list[ImportNote]
