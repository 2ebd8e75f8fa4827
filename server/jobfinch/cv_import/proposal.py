"""Compares a file's CV with the saved one, and proposes what can be added."""

import re
from collections.abc import Hashable, Iterable
from typing import TypeVar

from sqlalchemy.orm import Session

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.catalog.service import normalize_name, resolve_skill_names
from jobfinch.cv.models import MAX_CITY_LENGTH, MAX_HEADLINE_LENGTH, MAX_NAME_LENGTH, MAX_PHONE_LENGTH
from jobfinch.cv.schemas import (
    MAX_ABOUT_LENGTH,
    MAX_ENTRY_COUNT,
    MAX_SKILL_COUNT,
    MIN_NAME_LENGTH,
    Cv,
    Education,
    Experience,
    Language,
)
from jobfinch.cv_import.entries import convert_education, convert_experience, convert_language
from jobfinch.cv_import.schemas import CvImportProposal, ImportNote, ImportNoteKind
from jobfinch.cv_import.source import SourceCv
from jobfinch.cv_import.values import add_note, truncate_line, truncate_text

Entry = Experience | Education | Language | CatalogItem
EntryT = TypeVar("EntryT", bound=Entry)


def build_proposal(session: Session, source: SourceCv, cv: Cv) -> CvImportProposal:
    notes = [ImportNote(kind=ImportNoteKind.UNSUPPORTED, text=text) for text in source.unsupported_sections]
    notes += [ImportNote(kind=ImportNoteKind.UNRECOGNIZED, text=text) for text in source.unrecognized_parts]
    experiences = [convert_experience(notes, entry) for entry in source.experiences]
    educations = [convert_education(notes, entry) for entry in source.educations]
    languages = [convert_language(notes, entry) for entry in source.languages]
    skills = select_new_entries(notes, map_skills(session, notes, source.skill_names), cv.skills, MAX_SKILL_COUNT)
    proposal = CvImportProposal(
        full_name=read_full_name(notes, source.full_name),
        headline=truncate_line(notes, "Headline", source.headline, MAX_HEADLINE_LENGTH),
        phone=truncate_line(notes, "Phone", source.phone, MAX_PHONE_LENGTH) or None,
        city=truncate_line(notes, "City", source.city, MAX_CITY_LENGTH) or None,
        about=truncate_text(notes, "About", source.about, MAX_ABOUT_LENGTH),
        skill_ids=[skill.id for skill in skills],
        skills=skills,
        experiences=select_new_entries(notes, experiences, cv.experiences, MAX_ENTRY_COUNT),
        educations=select_new_entries(notes, educations, cv.educations, MAX_ENTRY_COUNT),
        languages=select_new_entries(notes, languages, cv.languages, MAX_ENTRY_COUNT),
        notes=[],
    )
    proposal.notes = list({(note.kind, note.text): note for note in notes}.values())
    return proposal


def read_full_name(notes: list[ImportNote], text: str) -> str:
    full_name = truncate_line(notes, "Name", text, MAX_NAME_LENGTH)
    if 0 < len(full_name) < MIN_NAME_LENGTH:
        add_note(notes, ImportNoteKind.UNRECOGNIZED, f"The name “{full_name}”")
        return ""
    return full_name


def list_spellings(skill_name: str) -> list[str]:
    """LinkedIn qualifies names, as in "Python (Programming Language)" and "Amazon Web Services (AWS)"."""
    return [skill_name, skill_name.partition("(")[0], *re.findall(r"\(([A-Z]{2,})\)", skill_name)]


def map_skills(session: Session, notes: list[ImportNote], names: list[str]) -> list[CatalogItem]:
    spellings_by_name = {name: list_spellings(name) for name in names if name}
    known_skills = resolve_skill_names(session, [text for texts in spellings_by_name.values() for text in texts])
    skills = []
    for name, spellings in spellings_by_name.items():
        if skill := next((known_skills[text] for text in spellings if text in known_skills), None):
            skills.append(skill)
        else:
            add_note(notes, ImportNoteKind.UNKNOWN_SKILL, name)
    return skills


def identify_entry(entry: Entry) -> tuple[str, set[Hashable]]:
    """Return the entry's name for a note, and its keys. Two entries that share a key are duplicates."""
    match entry:
        case Experience():
            text_key = (normalize_name(entry.title), normalize_name(entry.company), entry.start and entry.start[:4])
            return " at ".join(filter(None, [entry.title, entry.company])), {entry.id, text_key}
        case Education():
            qualification = normalize_name(f"{entry.degree} {entry.field}")
            return entry.institution, {entry.id, (normalize_name(entry.institution), qualification, entry.start)}
        case Language():
            return entry.name, {entry.name.lower()}
        case CatalogItem():
            return entry.name, {entry.id}


def select_new_entries(
    notes: list[ImportNote], candidates: Iterable[EntryT | None], existing: list[EntryT], max_count: int
) -> list[EntryT]:
    existing_keys = {key for entry in existing for key in identify_entry(entry)[1]}
    # Within the file, only an entry with all the same keys is a repetition: one year can hold two periods in a job.
    unique_candidates = {frozenset(identify_entry(entry)[1]): entry for entry in candidates if entry is not None}
    selected: list[EntryT] = []
    for entry in unique_candidates.values():
        name, keys = identify_entry(entry)
        if keys & existing_keys:
            add_note(notes, ImportNoteKind.DUPLICATE, name)
        elif len(existing) + len(selected) >= max_count:
            add_note(notes, ImportNoteKind.OVER_LIMIT, name)
        else:
            selected.append(entry)
    return selected
