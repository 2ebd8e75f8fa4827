from fastapi import APIRouter

from jobfinch.auth.dependencies import OptionalUser
from jobfinch.database import DatabaseSession, run_after_commit
from jobfinch.idempotency import IdempotencyKey
from jobfinch.rate_limits.dependencies import ClientAddress
from jobfinch.support.schemas import SupportReceipt, SupportRequest
from jobfinch.support.service import create_support_message
from jobfinch.support.tasks import mail_support_message

router = APIRouter(tags=["support"])


@router.post("/support", status_code=201)
def send_support_message(
    body: SupportRequest,
    session: DatabaseSession,
    user: OptionalUser,
    client_address: ClientAddress,
    idempotency_key: IdempotencyKey = None,
) -> SupportReceipt:
    message_id = create_support_message(session, body, user, client_address, idempotency_key)
    run_after_commit(session, lambda: mail_support_message.delay(message_id))
    return SupportReceipt(id=message_id)
