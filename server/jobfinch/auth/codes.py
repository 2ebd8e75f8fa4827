"""One-time codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.auth.models import CodePurpose, EmailCode
from jobfinch.clock import get_now
from jobfinch.errors import InvalidInputError
from jobfinch.hashing import compute_keyed_hash
from jobfinch.mail.service import Email
from jobfinch.mail.tasks import enqueue_email
from jobfinch.rate_limits.service import RateLimit, check_rate_limits, consume_rate_limits

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5

CODES_PER_EMAIL = RateLimit("codes_per_email", 10, timedelta(hours=1))
# A mobile carrier puts thousands of phones behind one IP address.
CODES_PER_CLIENT = RateLimit("codes_per_client", 600, timedelta(hours=1))
FAILURES_PER_EMAIL_AND_CLIENT = RateLimit("code_failures_per_email_and_client", 15, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("code_failures_per_email", 100, timedelta(days=1))

CODE_ACTIONS = {
    CodePurpose.SIGN_IN: "sign in to Jobfinch",
    CodePurpose.CHANGE_EMAIL: "use this address for your Jobfinch account",
    CodePurpose.DELETE_ACCOUNT: "delete your Jobfinch account",
}


def build_code_email(email: str, purpose: CodePurpose, code: str) -> Email:
    return Email(
        recipient=email,
        subject=f"{code} is your Jobfinch code",
        paragraphs=[
            f"Enter this code to {CODE_ACTIONS[purpose]}:",
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.",
        ],
        code=code,
    )


def send_code(session: Session, email: str, purpose: CodePurpose, client_address: str) -> None:
    """Mail a new code to `email`, replacing its previous code for `purpose`."""
    consume_rate_limits(session, {CODES_PER_CLIENT: client_address, CODES_PER_EMAIL: email})
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": compute_keyed_hash(email, purpose, code),
        "failure_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(insert(EmailCode).values(email=email, purpose=purpose, **values).on_duplicate_key_update(values))
    # Only the hash is stored, so a lost task cannot be recovered. Enqueueing before the commit
    # makes a Redis outage fail the request and keep the previous code.
    enqueue_email(build_code_email(email, purpose, code))


def consume_code(session: Session, email: str, purpose: CodePurpose, code: str, client_address: str) -> None:
    """Use up `code`, or raise. Call it before any other write: a wrong code commits `session`."""
    failure_subjects = {FAILURES_PER_EMAIL: email, FAILURES_PER_EMAIL_AND_CLIENT: f"{email} {client_address}"}
    check_rate_limits(session, failure_subjects)
    stored_code = session.get(EmailCode, (email, purpose), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_now() or stored_code.failure_count >= MAX_FAILURES_PER_CODE:
        raise InvalidInputError(
            "code_expired", "email has no valid code", {"code": "This code no longer works. Ask for a new one."}
        )
    if not hmac.compare_digest(stored_code.code_hash, compute_keyed_hash(email, purpose, code)):
        stored_code.failure_count += 1
        consume_rate_limits(session, failure_subjects)
        # The error rolls the request back, and the counts must survive that.
        session.commit()
        raise InvalidInputError(
            "code_incorrect", "code does not match", {"code": "That code isn’t right. Check it and try again."}
        )
    session.delete(stored_code)
