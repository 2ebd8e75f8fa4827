"""Converts one text of a file to a CV value, and appends a note to `notes` for whatever it changes."""

import re
import time
from contextlib import suppress

from jobfinch.cv.schemas import MAX_YEAR, MIN_YEAR, LanguageLevel
from jobfinch.cv_import.schemas import ImportNote, ImportNoteKind

# A numeric day and month, as in 01/02/2024, is ambiguous and therefore absent.
MONTH_FORMATS = [
    "%b %Y",
    "%B %Y",
    "%Y %m",
    "%Y %m %d",
    "%m %Y",
    "%d %b %Y",
    "%d %B %Y",
    "%b %d %Y",
    "%B %d %Y",
    "%b %y",
]
ONGOING_WORDS = {"", "present", "current", "now", "ongoing"}

# The first pattern that matches decides, so "full professional" precedes "professional".
LEVEL_PATTERNS = [
    (r"near.native|full professional", LanguageLevel.C2),
    (r"(?<!non.)(?<!not.)\bnative|bilingual|mother tongue", LanguageLevel.NATIVE),
    (r"upper.intermediate|professional", LanguageLevel.B2),
    (r"fluent|advanced|proficient", LanguageLevel.C1),
    (r"limited|intermediate|conversational", LanguageLevel.B1),
    (r"elementary|basic", LanguageLevel.A2),
    (r"beginner", LanguageLevel.A1),
]


def add_note(notes: list[ImportNote], kind: ImportNoteKind, text: str) -> None:
    notes.append(ImportNote(kind=kind, text=text))


def truncate_text(notes: list[ImportNote], label: str, text: str, max_length: int) -> str:
    text = text.strip()
    if len(text) <= max_length:
        return text
    add_note(notes, ImportNoteKind.SHORTENED, f"{label}, to {max_length:,} characters")
    return f"{text[: max_length - 1].rstrip()}…"


def truncate_line(notes: list[ImportNote], label: str, text: str, max_length: int) -> str:
    return truncate_text(notes, label, " ".join(text.split()), max_length)


def is_ongoing(end_text: str) -> bool:
    return end_text.lower() in ONGOING_WORDS


def parse_date(text: str) -> tuple[int, int | None] | None:
    """Return the year and month of `text`. The month is None for a year alone."""
    if re.fullmatch(r"[0-9]{4}", text):
        return int(text), None
    date_text = re.sub(r"[T ]\d\d:\d\d.*", "", text)
    words = " ".join(re.findall(r"\w+", date_text.lower())).replace("sept ", "sep ")
    for month_format in MONTH_FORMATS:
        with suppress(ValueError):
            parsed = time.strptime(words, month_format)
            return parsed.tm_year, parsed.tm_mon
    return None


def read_date(notes: list[ImportNote], label: str, text: str) -> tuple[int, int | None] | None:
    if is_ongoing(text):
        return None
    date = parse_date(text)
    if date is None or not MIN_YEAR <= date[0] <= MAX_YEAR:
        add_note(notes, ImportNoteKind.UNRECOGNIZED, f"{label}: the date “{text}”")
        return None
    return date


def read_year(notes: list[ImportNote], label: str, text: str) -> int | None:
    date = read_date(notes, label, text)
    return date[0] if date else None


def read_month(notes: list[ImportNote], label: str, text: str, default_month: int) -> str | None:
    date = read_date(notes, label, text)
    if date is None:
        return None
    year, month = date
    if month is None:
        add_note(notes, ImportNoteKind.ESTIMATED, f"{label}: the file gives a year without a month")
    return f"{year}-{month or default_month:02}"


def parse_language_level(text: str) -> LanguageLevel | None:
    if cefr_level := re.search(r"\b[ABC][12]\b", text.upper()):
        return LanguageLevel(cefr_level.group())
    return next((level for pattern, level in LEVEL_PATTERNS if re.search(pattern, text.lower())), None)
