from fastapi import APIRouter, Response

from jobfinch.accounts.schemas import Account
from jobfinch.auth.codes import consume_code, send_code
from jobfinch.auth.dependencies import CurrentToken, CurrentUser
from jobfinch.auth.models import CodePurpose
from jobfinch.auth.schemas import CodeRequest, CodeVerification
from jobfinch.database import DatabaseSession
from jobfinch.privacy.deletion import cancel_deletion, request_deletion
from jobfinch.privacy.email_change import change_user_email
from jobfinch.privacy.export import build_export_archive
from jobfinch.rate_limits.dependencies import ClientAddress

router = APIRouter(prefix="/me", tags=["account"])


class ZipResponse(Response):
    media_type = "application/zip"


@router.delete("", status_code=204)
def delete_account(session: DatabaseSession, user: CurrentUser) -> None:
    """Revoke every token and schedule the purge."""
    request_deletion(session, user)


@router.post("/restore")
def restore_account(session: DatabaseSession, token: CurrentToken) -> Account:
    """Cancel a pending deletion."""
    cancel_deletion(session, token.user)
    return Account.model_validate(token.user)


@router.get("/export", response_class=ZipResponse)
def export_account(session: DatabaseSession, user: CurrentUser) -> ZipResponse:
    headers = {"Content-Disposition": 'attachment; filename="jobfinch-data.zip"'}
    return ZipResponse(build_export_archive(session, user), headers=headers)


@router.post("/email/code", status_code=202, response_class=Response)
def send_email_change_code(
    body: CodeRequest, session: DatabaseSession, _user: CurrentUser, client_address: ClientAddress
) -> None:
    """Mail a one-time code to the new address."""
    send_code(session, body.email, CodePurpose.CHANGE_EMAIL, client_address)


@router.put("/email")
def change_email(
    body: CodeVerification, session: DatabaseSession, user: CurrentUser, client_address: ClientAddress
) -> Account:
    consume_code(session, body.email, CodePurpose.CHANGE_EMAIL, body.code, client_address)
    change_user_email(session, user, body.email)
    return Account.model_validate(user)
