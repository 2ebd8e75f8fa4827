from fastapi import APIRouter

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.cover_letters import service
from jobfinch.cover_letters.schemas import CoverLetter, CoverLetterConflict, CoverLetterCreate, CoverLetterUpdate
from jobfinch.database import DatabaseSession
from jobfinch.pagination import Page, PageQuery

router = APIRouter(prefix="/cover-letters", tags=["cover-letters"])


@router.get("")
def list_cover_letters(session: DatabaseSession, user: CurrentUser, page: PageQuery) -> Page[CoverLetter]:
    letters, next_page = service.list_cover_letters(session, user, page)
    return Page(items=[CoverLetter.model_validate(letter) for letter in letters], next_page=next_page)


@router.post("", status_code=201, responses={409: {"model": CoverLetterConflict}})
def create_cover_letter(session: DatabaseSession, user: CurrentUser, body: CoverLetterCreate) -> CoverLetter:
    return CoverLetter.model_validate(service.create_cover_letter(session, user, body))


@router.get("/{letter_id}")
def get_cover_letter(session: DatabaseSession, user: CurrentUser, letter_id: int) -> CoverLetter:
    return CoverLetter.model_validate(service.get_cover_letter(session, user, letter_id))


@router.put("/{letter_id}", responses={409: {"model": CoverLetterConflict}})
def update_cover_letter(
    session: DatabaseSession, user: CurrentUser, letter_id: int, body: CoverLetterUpdate
) -> CoverLetter:
    return CoverLetter.model_validate(service.update_cover_letter(session, user, letter_id, body))


@router.delete("/{letter_id}", status_code=204)
def delete_cover_letter(session: DatabaseSession, user: CurrentUser, letter_id: int) -> None:
    service.delete_cover_letter(session, user, letter_id)
