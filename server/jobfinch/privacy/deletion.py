"""Account deletion: the request, its cancellation and the purge."""

from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import PURGE_DELAY, User
from jobfinch.applications.applicants import anonymize_applications, mark_applications_updated
from jobfinch.auth.account_emails import enqueue_account_email
from jobfinch.auth.models import EmailCode, GoogleGrant
from jobfinch.auth.tokens import revoke_all_tokens
from jobfinch.clock import get_now
from jobfinch.mail.service import Email
from jobfinch.support.models import SupportMessage


def request_deletion(session: Session, user: User) -> None:
    """Sign `user` out everywhere and hide them from employers. A repeated request keeps the first date."""
    user.deletion_requested_at = user.deletion_requested_at or get_now()
    revoke_all_tokens(session, user)
    mark_applications_updated(session, user)
    purge_at = (user.deletion_requested_at + PURGE_DELAY).astimezone(ZoneInfo(user.time_zone))
    email = Email(
        recipient=user.email,
        subject="Your Jobfinch account will be deleted",
        paragraphs=[
            "You asked us to delete your Jobfinch account. You are signed out on every device, your alerts have "
            "stopped, and employers can no longer see your details through Jobfinch.",
            f"On {purge_at.day} {purge_at:%B %Y} we will permanently delete your CV, photo, cover letters, messages "
            "and everything else about you. Only the job and status history of each application is kept, without "
            "your name.",
            "Changed your mind? Sign in before then and choose “Keep my account”.",
        ],
    )
    enqueue_account_email(session, user, email)


def cancel_deletion(session: Session, user: User) -> None:
    if user.deletion_requested_at is not None:
        user.deletion_requested_at = None
        mark_applications_updated(session, user)


def build_purge_due_condition() -> ColumnElement[bool]:
    return User.deletion_requested_at <= get_now() - PURGE_DELAY


def list_user_ids_to_purge(session: Session) -> list[str]:
    return list(session.scalars(select(User.id).where(build_purge_due_condition())))


def purge_user(session: Session, user_id: str) -> None:
    """Delete everything about the user, unless the deletion was cancelled since the task was enqueued."""
    statement = select(User).where(User.id == user_id, build_purge_due_condition())
    email = session.scalar(statement.with_only_columns(User.email))
    if email is None:
        return
    # A sign-in locks its grant, its code and then the user. The same order here prevents a deadlock.
    for model in (GoogleGrant, EmailCode):
        session.execute(delete(model).where(model.email == email))
    user = session.scalar(statement.with_for_update())
    if user is None:
        return
    anonymize_applications(session, user)
    # Grants, codes and a guest's messages name the person by address. All other personal rows cascade from `users`.
    session.execute(delete(SupportMessage).where(SupportMessage.email == email))
    session.delete(user)
