from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.mail.service import Email, send_email
from jobfinch.rate_limits.service import RateLimit, consume_rate_limit
from jobfinch.settings import get_settings
from jobfinch.support.models import SupportMessage
from jobfinch.support.schemas import SupportRequest

MESSAGES_PER_CLIENT = RateLimit("support_messages_per_client", 60, timedelta(hours=1))
MESSAGES_PER_SENDER = RateLimit("support_messages_per_sender", 10, timedelta(hours=1))


def create_support_message(
    session: Session, request: SupportRequest, user: User | None, client_address: str
) -> SupportMessage:
    user_id = user.id if user else None
    consume_rate_limit(session, MESSAGES_PER_CLIENT, client_address)
    consume_rate_limit(session, MESSAGES_PER_SENDER, user_id or request.email)
    message = SupportMessage(user_id=user_id, email=request.email, topic=request.topic, body=request.body)
    session.add(message)
    session.flush()
    return message


def list_unmailed_message_ids(session: Session) -> list[int]:
    return list(session.scalars(select(SupportMessage.id).where(SupportMessage.mailed_at.is_(None))))


def forward_to_support(session: Session, message_id: int) -> None:
    """Mail the message to `SUPPORT_EMAIL`, unless another worker has done so or is doing so."""
    message = session.get(SupportMessage, message_id, with_for_update={"skip_locked": True})
    if message is None or message.mailed_at is not None:
        return
    sender = f"account {message.user_id}" if message.user_id else "a guest"
    send_email(
        Email(
            recipient=get_settings().support_email,
            subject=f"[{message.topic}] Message {message.id} from {message.email}",
            paragraphs=[message.body, f"Sent by {sender}. The reply address is not verified."],
            reply_to=message.email,
        )
    )
    message.mailed_at = get_now()
