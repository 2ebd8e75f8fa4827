from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.hidden_items.models import HiddenItem
from jobfinch.hidden_items.schemas import HiddenItemSummary
from jobfinch.jobs.service import REFERENCE_OPTIONS
from jobfinch.pagination import Page, PageRequest, fetch_newest_first


def hide_item(session: Session, user: User, *, job_id: int | None = None, company_id: int | None = None) -> None:
    # An upsert on a secondary unique key takes gap locks, which deadlock; the user's row lock does not.
    lock_user(session, user)
    key = {"user_id": user.id, "job_id": job_id, "company_id": company_id}
    if session.scalar(select(HiddenItem.id).filter_by(**key)) is None:
        session.add(HiddenItem(**key))


def unhide_item(session: Session, user: User, *, job_id: int | None = None, company_id: int | None = None) -> None:
    session.execute(delete(HiddenItem).filter_by(user_id=user.id, job_id=job_id, company_id=company_id))


def get_hidden_ids(session: Session, user: User) -> tuple[list[int], list[int]]:
    """Return the ids of the user's hidden jobs, and of the hidden companies."""
    rows = session.execute(select(HiddenItem.job_id, HiddenItem.company_id).filter_by(user_id=user.id)).all()
    return [row.job_id for row in rows if row.job_id], [row.company_id for row in rows if row.company_id]


def list_hidden_items(session: Session, user: User, page: PageRequest) -> Page[HiddenItemSummary]:
    statement = (
        select(HiddenItem)
        .where(HiddenItem.user_id == user.id)
        .options(joinedload(HiddenItem.company), joinedload(HiddenItem.job).options(*REFERENCE_OPTIONS))
    )
    items, next_page = fetch_newest_first(session, statement, HiddenItem.id, page)
    return Page(items=[HiddenItemSummary.model_validate(item) for item in items], next_page=next_page)
