"""What a change to an account does to its applications."""

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.service import lock_user
from jobfinch.applications.changes import reserve_update_time
from jobfinch.applications.models import Application, HrMessage


def mark_applications_updated(session: Session, user: User) -> None:
    """Report to each employer that the `deletion_requested_at` or the `email` of `user` has changed."""
    lock_user(session, user)
    if company_ids := set(session.scalars(select(Application.company_id).filter_by(user_id=user.id))):
        update_time = reserve_update_time(session, company_ids)
        session.execute(update(Application).filter_by(user_id=user.id).values(updated_at=update_time))


def anonymize_applications(session: Session, user: User) -> None:
    """Keep only the job, status and history of each application, so that `user` can be deleted.

    Employers have seen no more than that since the deletion request, so this is not an update for them.
    """
    application_ids = session.scalars(select(Application.id).filter_by(user_id=user.id)).all()
    session.execute(delete(HrMessage).where(HrMessage.application_id.in_(application_ids)))
    session.execute(
        update(Application)
        .filter_by(user_id=user.id)
        .values(
            user_id=None,
            cv_snapshot=None,
            photo_id=None,
            cover_letter_id=None,
            cover_letter_title=None,
            cover_letter_snapshot=None,
            note="",
        )
    )
