from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.applicants import mark_applications_updated
from jobfinch.auth.account_emails import enqueue_account_email
from jobfinch.errors import ConflictError
from jobfinch.mail.service import Email
from jobfinch.settings import get_settings
from jobfinch.support.models import SupportMessage


def change_user_email(session: Session, user: User, new_email: str) -> None:
    """Move `user` to `new_email`, which the caller has verified, and notify the previous address."""
    if new_email == user.email:
        return
    notice = Email(
        recipient=user.email,
        subject="Your Jobfinch email address was changed",
        paragraphs=[f"Your Jobfinch account now uses {new_email}.", "If this wasn’t you, reply to this email."],
        reply_to=get_settings().support_email,
    )
    previous_email, user.email = user.email, new_email
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError("email_taken", "email belongs to another account") from error
    # The export and the purge find a guest's messages only by the account's current address.
    session.execute(update(SupportMessage).filter_by(user_id=None, email=previous_email).values(user_id=user.id))
    mark_applications_updated(session, user)
    enqueue_account_email(session, user, notice)
