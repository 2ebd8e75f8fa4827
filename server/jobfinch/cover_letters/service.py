from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.cover_letters import schemas
from jobfinch.cover_letters.models import FIRST_VERSION, CoverLetter
from jobfinch.errors import ConflictError, NotFoundError
from jobfinch.pagination import Page, PageRequest, fetch_newest_first


def list_cover_letters(session: Session, user: User, page: PageRequest) -> Page[schemas.CoverLetter]:
    letters, next_page = fetch_newest_first(
        session, select(CoverLetter).filter_by(user_id=user.id), CoverLetter.id, page
    )
    return Page(items=[schemas.CoverLetter.model_validate(letter) for letter in letters], next_page=next_page)


def get_cover_letter(session: Session, user: User, letter_id: int) -> CoverLetter:
    letter = session.scalar(select(CoverLetter).filter_by(user_id=user.id, id=letter_id))
    if letter is None:
        raise NotFoundError("Cover letter", letter_id)
    return letter


def create_cover_letter(session: Session, user: User, content: schemas.CoverLetterCreate) -> CoverLetter:
    lock_user(session, user)
    if content.client_id is not None:
        existing_letter = session.scalar(select(CoverLetter).filter_by(user_id=user.id, client_id=content.client_id))
        if existing_letter is not None:
            return write_content(session, existing_letter, content, FIRST_VERSION)
    letter = CoverLetter(user_id=user.id, client_id=content.client_id, title=content.title, body=content.body)
    session.add(letter)
    session.flush()
    return letter


def update_cover_letter(session: Session, user: User, letter_id: int, update: schemas.CoverLetterUpdate) -> CoverLetter:
    lock_user(session, user)
    return write_content(session, get_cover_letter(session, user, letter_id), update, update.version)


def delete_cover_letter(session: Session, user: User, letter_id: int) -> None:
    lock_user(session, user)
    session.delete(get_cover_letter(session, user, letter_id))


def write_content(
    session: Session, letter: CoverLetter, content: schemas.CoverLetterContent, base_version: int
) -> CoverLetter:
    # Equal content is no conflict at any version, so a client can repeat a request whose response it never received.
    if (letter.title, letter.body) == (content.title, content.body):
        return letter
    if letter.version != base_version:
        raise ConflictError(
            "version_conflict",
            f"version {base_version} is stale; cover letter {letter.id} is at version {letter.version}",
            coverLetter=schemas.CoverLetter.model_validate(letter),
        )
    letter.title = content.title
    letter.body = content.body
    letter.version += 1
    session.flush()
    return letter
