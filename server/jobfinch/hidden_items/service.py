from pyroaring import BitMap
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session, joinedload

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.hidden_items.models import HiddenItem
from jobfinch.hidden_items.schemas import HiddenItemSummary
from jobfinch.index.reading import load_ids_by_value
from jobfinch.jobs.index_keys import JobField
from jobfinch.jobs.indexing import load_open_job_ids
from jobfinch.jobs.service import REFERENCE_OPTIONS
from jobfinch.pagination import Page, PageRequest, fetch_newest_first

SELECT_HIDDEN_IDS = select(HiddenItem.job_id, HiddenItem.company_id).filter_by(user_id=bindparam("user_id"))


def hide_item(session: Session, user: User, *, job_id: int | None = None, company_id: int | None = None) -> None:
    # An upsert on a secondary unique key takes gap locks, which deadlock; the user's row lock does not.
    lock_user(session, user)
    key = {"user_id": user.id, "job_id": job_id, "company_id": company_id}
    if session.scalar(select(HiddenItem.id).filter_by(**key)) is None:
        session.add(HiddenItem(**key))


def unhide_item(session: Session, user: User, *, job_id: int | None = None, company_id: int | None = None) -> None:
    session.execute(delete(HiddenItem).filter_by(user_id=user.id, job_id=job_id, company_id=company_id))


def load_visible_job_ids(session: Session, user: User | None, *, includes_hidden_companies: bool = False) -> BitMap:
    """Return the open jobs, without those that `user` has hidden singly or by company."""
    open_ids = load_open_job_ids(session)
    if user is None:
        return open_ids
    rows = session.execute(SELECT_HIDDEN_IDS, {"user_id": user.id}).all()
    hidden_job_ids = BitMap(row.job_id for row in rows if row.job_id)
    company_ids = [] if includes_hidden_companies else [row.company_id for row in rows if row.company_id]
    return open_ids.difference(hidden_job_ids, *load_ids_by_value(session, JobField.COMPANY, company_ids).values())


def list_hidden_items(session: Session, user: User, page: PageRequest) -> Page[HiddenItemSummary]:
    statement = (
        select(HiddenItem)
        .where(HiddenItem.user_id == user.id)
        .options(joinedload(HiddenItem.company), joinedload(HiddenItem.job).options(*REFERENCE_OPTIONS))
    )
    items, next_page = fetch_newest_first(session, statement, HiddenItem.id, page)
    return Page(items=[HiddenItemSummary.model_validate(item) for item in items], next_page=next_page)
