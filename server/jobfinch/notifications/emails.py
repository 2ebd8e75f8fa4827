"""Sends the stored email of a notification."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.clock import get_now
from jobfinch.logs import describe_error
from jobfinch.mail.service import Email, send_email
from jobfinch.notifications.models import PendingEmail

MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_EMAIL_AGE = timedelta(days=3)
OPT_OUT_PARAGRAPH = "Open Jobfinch to see your application. You can switch these emails off under Profile, Settings."

logger = logging.getLogger(__name__)


def list_due_email_ids(session: Session) -> list[int]:
    return list(session.scalars(select(PendingEmail.notification_id).where(PendingEmail.next_attempt_at <= get_now())))


def send_pending_email(session: Session, notification_id: int) -> None:
    """Send the email and delete its row, or postpone it after an SMTP failure."""
    pending_email = session.get(PendingEmail, notification_id, with_for_update={"skip_locked": True})
    if pending_email is None or pending_email.next_attempt_at > get_now():
        return
    notification = pending_email.notification
    user = notification.user
    age = get_now() - notification.created_at
    if user.email_updates_enabled and user.deletion_requested_at is None and age < MAX_EMAIL_AGE:
        email = Email(
            recipient=user.email,
            subject=notification.title,
            paragraphs=[*pending_email.paragraphs, OPT_OUT_PARAGRAPH],
            reply_to=pending_email.reply_to,
        )
        try:
            send_email(email)
        except OSError as error:
            logger.warning("Postponed the email of notification %d after %s", notification_id, describe_error(error))
            # Waiting for the email's age doubles the delay with each attempt.
            pending_email.next_attempt_at = get_now() + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
            return
    session.delete(pending_email)
