from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from jobfinch.cover_letters.markup import count_visible_characters, sanitize_html
from jobfinch.cover_letters.models import MAX_TITLE_LENGTH
from jobfinch.schemas import ErrorResponse, Schema

MAX_VISIBLE_CHARACTER_COUNT = 5000
MAX_MARKUP_LENGTH = 200_000
# Parsing time is quadratic in the depth of nesting, which this bounds.
MAX_TAG_COUNT = 12_000


def validate_body(markup: str) -> str:
    if markup.count("<") > MAX_TAG_COUNT:
        raise ValueError("Use less formatting, or fewer lines.")
    body = sanitize_html(markup)
    if count_visible_characters(body) > MAX_VISIBLE_CHARACTER_COUNT:
        raise ValueError(f"Use at most {MAX_VISIBLE_CHARACTER_COUNT:,} characters.")
    return body


class CoverLetterContent(Schema):
    title: Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    body: Annotated[
        str,
        Field(
            max_length=MAX_MARKUP_LENGTH, description="HTML. Only paragraphs, breaks, bold, italic and lists remain."
        ),
        AfterValidator(validate_body),
    ]


class CoverLetterCreate(CoverLetterContent):
    client_id: UUID | None = Field(None, description="An idempotency key: a repeated request creates no second letter.")


class CoverLetterUpdate(CoverLetterContent):
    version: int = Field(description="The version on which this edit is based.")


class CoverLetter(Schema):
    id: int
    title: str
    body: str
    excerpt: str
    character_count: int = Field(le=MAX_VISIBLE_CHARACTER_COUNT, description="The visible characters of `body`.")
    version: int
    updated_at: datetime


class CoverLetterConflict(ErrorResponse):
    cover_letter: CoverLetter
