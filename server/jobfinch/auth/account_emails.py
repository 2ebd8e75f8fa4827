from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.auth.models import PendingAccountEmail
from jobfinch.auth.tasks import deliver_account_email
from jobfinch.database import run_after_commit
from jobfinch.mail.service import Email


def enqueue_account_email(session: Session, user: User, email: Email) -> None:
    """Store `email` in the transaction of `session`, and have a worker send it after the commit."""
    pending_email = PendingAccountEmail(user_id=user.id, **email)
    session.add(pending_email)
    run_after_commit(session, lambda: deliver_account_email.delay(pending_email.id))
