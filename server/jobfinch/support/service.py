from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.idempotency import compute_request_hash
from jobfinch.mail.service import Email, send_email
from jobfinch.rate_limits.service import RateLimit, consume_rate_limits
from jobfinch.settings import get_settings
from jobfinch.support.models import SupportMessage
from jobfinch.support.schemas import SupportRequest

MESSAGES_PER_CLIENT = RateLimit("support_messages_per_client", 60, timedelta(hours=1))
MESSAGES_PER_SENDER = RateLimit("support_messages_per_sender", 10, timedelta(hours=1))
UNMAILED_MESSAGE_IDS = select(SupportMessage.id).where(SupportMessage.mailed_at.is_(None))


def create_support_message(
    session: Session, request: SupportRequest, user: User | None, client_address: str, idempotency_key: str | None
) -> int:
    """Return the id of the new message, or of the one that an earlier attempt of this request stored."""
    user_id = user.id if user else None
    request_hash = compute_request_hash(idempotency_key, request)
    if request_hash and (message_id := session.scalar(select(SupportMessage.id).filter_by(request_hash=request_hash))):
        return message_id
    consume_rate_limits(session, {MESSAGES_PER_CLIENT: client_address, MESSAGES_PER_SENDER: user_id or request.email})
    # If a concurrent attempt has stored the message meanwhile, LAST_INSERT_ID(id) makes `lastrowid` that row's id.
    upsert = (
        insert(SupportMessage)
        .values(user_id=user_id, email=request.email, topic=request.topic, body=request.body, request_hash=request_hash)
        .on_duplicate_key_update(id=func.last_insert_id(SupportMessage.id))
    )
    return session.connection().execute(upsert).lastrowid


def forward_to_support(session: Session, message_id: int) -> None:
    """Mail the message to `SUPPORT_EMAIL`, unless another worker has done so or is doing so."""
    message = session.get(SupportMessage, message_id, with_for_update={"skip_locked": True})
    if message is None or message.mailed_at is not None:
        return
    sender = f"account {message.user_id}" if message.user_id else "a guest"
    email = Email(
        recipient=get_settings().support_email,
        subject=f"[{message.topic}] Message {message.id} from {message.email}",
        paragraphs=[message.body, f"Sent by {sender}. The reply address is not verified."],
        reply_to=message.email,
    )
    send_email(email, f"{message.__tablename__} {message.id} {message.created_at}")
    message.mailed_at = get_now()
