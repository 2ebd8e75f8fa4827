from typing import Annotated

from fastapi import APIRouter, Path

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.cover_letters import service
from jobfinch.cover_letters.schemas import CoverLetter, CoverLetterConflict, CoverLetterCreate, CoverLetterUpdate
from jobfinch.database import DatabaseSession
from jobfinch.pagination import Page, PageQuery

LetterId = Annotated[int, Path(alias="letterId")]

router = APIRouter(prefix="/cover-letters", tags=["cover-letters"])


@router.get("")
def list_cover_letters(session: DatabaseSession, user: CurrentUser, page: PageQuery) -> Page[CoverLetter]:
    return service.list_cover_letters(session, user, page)


@router.post("", status_code=201, responses={409: {"model": CoverLetterConflict}})
def create_cover_letter(session: DatabaseSession, user: CurrentUser, body: CoverLetterCreate) -> CoverLetter:
    return CoverLetter.model_validate(service.create_cover_letter(session, user, body))


@router.get("/{letterId}")
def get_cover_letter(session: DatabaseSession, user: CurrentUser, letter_id: LetterId) -> CoverLetter:
    return CoverLetter.model_validate(service.get_cover_letter(session, user, letter_id))


@router.put("/{letterId}", responses={409: {"model": CoverLetterConflict}})
def update_cover_letter(
    session: DatabaseSession, user: CurrentUser, letter_id: LetterId, body: CoverLetterUpdate
) -> CoverLetter:
    return CoverLetter.model_validate(service.update_cover_letter(session, user, letter_id, body))


@router.delete("/{letterId}", status_code=204)
def delete_cover_letter(session: DatabaseSession, user: CurrentUser, letter_id: LetterId) -> None:
    service.delete_cover_letter(session, user, letter_id)
