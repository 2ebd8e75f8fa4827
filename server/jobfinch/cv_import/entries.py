"""Converts a file's entries to valid CV entries. A function returns None for an entry that it cannot use."""

import uuid
from typing import TypeVar

from jobfinch.catalog.service import normalize_name
from jobfinch.cv.models import MAX_ENTRY_TEXT_LENGTH
from jobfinch.cv.schemas import MAX_DESCRIPTION_LENGTH, MAX_LANGUAGE_NAME_LENGTH, Education, Experience, Language
from jobfinch.cv_import.schemas import ImportNote, ImportNoteKind
from jobfinch.cv_import.source import SourceEducation, SourceExperience, SourceLanguage
from jobfinch.cv_import.values import (
    add_note,
    is_ongoing,
    parse_language_level,
    read_month,
    read_year,
    truncate_line,
    truncate_text,
)

ENTRY_ID_NAMESPACE = uuid.UUID("6f1d2c0a-8a57-4b7e-9c43-5e0b7d9a41c2")
JANUARY = 1
DECEMBER = 12

DateT = TypeVar("DateT", str, int)


def derive_entry_id(*texts: str) -> uuid.UUID:
    """The same entry always gets the same id, so a second import recognizes it even after the user edited it."""
    return uuid.uuid5(ENTRY_ID_NAMESPACE, "\n".join(map(normalize_name, texts)))


def omit_end_before_start(notes: list[ImportNote], label: str, start: DateT | None, end: DateT | None) -> DateT | None:
    if start is not None and end is not None and end < start:
        add_note(notes, ImportNoteKind.UNRECOGNIZED, f"{label}: an end date before the start")
        return None
    return end


def convert_experience(notes: list[ImportNote], source: SourceExperience) -> Experience | None:
    company = truncate_line(notes, "A company name", source.company, MAX_ENTRY_TEXT_LENGTH)
    title = truncate_line(notes, "A job title", source.title, MAX_ENTRY_TEXT_LENGTH)
    if not title and not company:
        add_note(notes, ImportNoteKind.UNRECOGNIZED, "A job without a title or company")
        return None
    if not title:
        add_note(notes, ImportNoteKind.ESTIMATED, f"{company}: the file gives no job title")
        title = company
    start = read_month(notes, title, source.start, JANUARY)
    return Experience(
        id=derive_entry_id(title, company, start or source.start),
        title=title,
        company=company,
        start=start,
        end=omit_end_before_start(notes, title, start, read_month(notes, title, source.end or "", DECEMBER)),
        current=bool(source.start or source.end) and source.end is not None and is_ongoing(source.end),
        description=truncate_text(notes, f"The description of {title}", source.description, MAX_DESCRIPTION_LENGTH),
    )


def convert_education(notes: list[ImportNote], source: SourceEducation) -> Education | None:
    institution = truncate_line(notes, "A school name", source.institution, MAX_ENTRY_TEXT_LENGTH)
    degree = truncate_line(notes, "A qualification", source.degree, MAX_ENTRY_TEXT_LENGTH)
    if not institution:
        add_note(notes, ImportNoteKind.UNRECOGNIZED, f"{degree or 'An education entry'} without a school name")
        return None
    start = read_year(notes, institution, source.start)
    return Education(
        id=derive_entry_id(institution, degree, source.field, str(start or source.start)),
        institution=institution,
        degree=degree,
        field=truncate_line(notes, "A subject", source.field, MAX_ENTRY_TEXT_LENGTH),
        start=start,
        end=omit_end_before_start(notes, institution, start, read_year(notes, institution, source.end)),
    )


def convert_language(notes: list[ImportNote], source: SourceLanguage) -> Language | None:
    name = truncate_line(notes, "A language name", source.name, MAX_LANGUAGE_NAME_LENGTH)
    level = parse_language_level(source.level)
    if name and level:
        return Language(name=name, level=level)
    reason = f"the level “{source.level}”" if source.level else "no level given"
    add_note(notes, ImportNoteKind.UNRECOGNIZED, f"{name}: {reason}" if name else "A language without a name")
    return None
