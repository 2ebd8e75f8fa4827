"""The CV's bodies. Validation messages appear beside the app's fields, so they use the user's words."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, ValidationInfo, field_validator

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.cv.models import (
    MAX_CITY_LENGTH,
    MAX_ENTRY_TEXT_LENGTH,
    MAX_HEADLINE_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PHONE_LENGTH,
)
from jobfinch.schemas import ErrorResponse, Schema

MIN_NAME_LENGTH = 2
MAX_ABOUT_LENGTH = 2000
MAX_DESCRIPTION_LENGTH = 1500
MAX_LANGUAGE_NAME_LENGTH = 50
MAX_SKILL_COUNT = 50
MAX_ENTRY_COUNT = 50
MIN_YEAR = 1900
MAX_YEAR = 2099

DateT = TypeVar("DateT", str, int)


class CvSection(StrEnum):
    """The reorderable sections, in their default order."""

    ABOUT = auto()
    EXPERIENCE = auto()
    EDUCATION = auto()
    SKILLS = auto()
    LANGUAGES = auto()


class LanguageLevel(StrEnum):
    A1 = "A1"
    A2 = "A2"
    B1 = "B1"
    B2 = "B2"
    C1 = "C1"
    C2 = "C2"
    NATIVE = "native"


class CompletenessItem(StrEnum):
    """`experience` is earned by an experience or an education entry."""

    NAME = auto()
    HEADLINE = auto()
    PHONE = auto()
    EXPERIENCE = auto()
    SKILLS = auto()
    ABOUT = auto()
    PHOTO = auto()


def convert_empty_to_none(text: str | None) -> str | None:
    return text or None


def complete_section_order(sections: list[CvSection]) -> list[CvSection]:
    return list(dict.fromkeys([*sections, *CvSection]))


def validate_end(end: DateT | None, info: ValidationInfo) -> DateT | None:
    """Return None for a `current` entry, and reject an `end` before `start`."""
    if end is None or info.data.get("current"):
        return None
    start = info.data.get("start")
    if start is not None and end < start:
        raise ValueError("The end can’t be before the start")
    return end


Month = Annotated[str, Field(pattern=r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$")]
Year = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
EntryText = Annotated[str, Field(max_length=MAX_ENTRY_TEXT_LENGTH)]
SectionOrder = Annotated[list[CvSection], AfterValidator(complete_section_order)]

# A response always holds the fields that a request may omit.
RESPONSE_CONFIG = ConfigDict(json_schema_serialization_defaults_required=True)


class ExperienceInput(Schema):
    id: UUID
    title: EntryText = Field(min_length=1)
    company: EntryText = ""
    industry_id: str | None = None
    start: Month | None = Field(description="Null when unknown, as in some imported entries.")
    current: bool = False
    end: Annotated[Month | None, AfterValidator(validate_end)] = None
    description: str = Field(default="", max_length=MAX_DESCRIPTION_LENGTH)


class Experience(ExperienceInput):
    model_config = RESPONSE_CONFIG

    industry: CatalogItem | None = None


class EducationInput(Schema):
    id: UUID
    institution: EntryText = Field(min_length=1)
    degree: EntryText = ""
    field: EntryText = ""
    start: Year | None
    end: Annotated[Year | None, AfterValidator(validate_end)] = None


class Education(EducationInput):
    model_config = RESPONSE_CONFIG


class Language(Schema):
    name: str = Field(min_length=1, max_length=MAX_LANGUAGE_NAME_LENGTH)
    level: LanguageLevel


class CvInput(Schema):
    """Replaces the whole CV except its photo. An omitted field is cleared."""

    version: int = Field(ge=0, description="The `version` of the CV that these values were edited from.")
    full_name: str = Field(default="", max_length=MAX_NAME_LENGTH)
    headline: str = Field(default="", max_length=MAX_HEADLINE_LENGTH)
    phone: Annotated[str | None, Field(max_length=MAX_PHONE_LENGTH), AfterValidator(convert_empty_to_none)] = None
    city: Annotated[str | None, Field(max_length=MAX_CITY_LENGTH), AfterValidator(convert_empty_to_none)] = None
    about: str = Field(default="", max_length=MAX_ABOUT_LENGTH)
    skill_ids: list[str] = Field(default=[], max_length=MAX_SKILL_COUNT)
    experiences: list[ExperienceInput] = Field(default=[], max_length=MAX_ENTRY_COUNT)
    educations: list[EducationInput] = Field(default=[], max_length=MAX_ENTRY_COUNT)
    languages: list[Language] = Field(default=[], max_length=MAX_ENTRY_COUNT)
    section_order: SectionOrder = Field(default=list(CvSection), description="Omitted sections are appended.")

    @field_validator("full_name")
    @classmethod
    def reject_short_name(cls, full_name: str) -> str:
        if 0 < len(full_name) < MIN_NAME_LENGTH:
            raise ValueError(f"Enter at least {MIN_NAME_LENGTH} characters")
        return full_name

    @field_validator("skill_ids", "experiences", "educations", "languages", mode="before")
    @classmethod
    def reject_long_list(cls, items: object, info: ValidationInfo) -> object:
        """Replaces the message of `max_length`, because users read it when a merge of two devices overfills a list."""
        max_count = MAX_SKILL_COUNT if info.field_name == "skill_ids" else MAX_ENTRY_COUNT
        if isinstance(items, list) and len(items) > max_count:
            raise ValueError(f"Remove {len(items) - max_count} to get back to the limit of {max_count}")
        return items

    @field_validator("experiences", "educations")
    @classmethod
    def reject_repeated_id(
        cls, entries: list[ExperienceInput | EducationInput]
    ) -> list[ExperienceInput | EducationInput]:
        if len({entry.id for entry in entries}) < len(entries):
            raise ValueError("Each entry must have a distinct id")
        return entries

    @field_validator("languages")
    @classmethod
    def reject_repeated_language(cls, languages: list[Language]) -> list[Language]:
        if len({language.name.lower() for language in languages}) < len(languages):
            raise ValueError("List each language once")
        return languages


class CvSnapshot(Schema):
    """What an employer reads. It holds catalog names, so it needs no other record."""

    full_name: str
    headline: str
    email: str
    phone: str | None
    city: str | None
    photo_url: str | None
    about: str
    skill_ids: list[str]
    skills: list[CatalogItem]
    experiences: list[Experience]
    educations: list[Education]
    languages: list[Language]
    section_order: list[CvSection]


class MissingItem(Schema):
    item: CompletenessItem
    points: int


class Cv(CvSnapshot):
    id: str
    user_id: str
    version: int = Field(description="0 until the first write. Every write, including the photo's, adds 1.")
    completeness: int
    required_completeness: int = Field(description="The `completeness` that applying needs.")
    required_skill_count: int = Field(description="The number of skills that earns the `skills` item.")
    missing_items: list[MissingItem] = Field(description="The most valuable item is first.")
    updated_at: datetime


class CvConflict(ErrorResponse):
    cv: Cv
