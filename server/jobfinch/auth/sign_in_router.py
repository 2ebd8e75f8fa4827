from fastapi import APIRouter, Response

from jobfinch.accounts.schemas import Account
from jobfinch.accounts.service import get_or_create_user
from jobfinch.auth.codes import consume_code, send_code
from jobfinch.auth.dependencies import CurrentToken
from jobfinch.auth.models import CodePurpose
from jobfinch.auth.schemas import CodeRequest, CodeVerification, SignInResult
from jobfinch.auth.tokens import issue_token, revoke_tokens
from jobfinch.database import DatabaseSession
from jobfinch.rate_limits.dependencies import ClientAddress

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", name="start_sign_in", status_code=202, response_class=Response)
@router.post("/code", name="resend_sign_in_code", status_code=202, response_class=Response)
def send_sign_in_code(body: CodeRequest, session: DatabaseSession, client_address: ClientAddress) -> None:
    """Mail a one-time code. The response is the same for new and known addresses."""
    send_code(session, body.email, CodePurpose.SIGN_IN, client_address)


@router.post("/verify")
def verify_sign_in_code(
    body: CodeVerification, session: DatabaseSession, client_address: ClientAddress
) -> SignInResult:
    """Exchange a code for a token, creating the account on its first sign-in."""
    consume_code(session, body.email, CodePurpose.SIGN_IN, body.code, client_address)
    user = get_or_create_user(session, body.email)
    return SignInResult(token=issue_token(session, user), user=Account.model_validate(user))


@router.post("/signout", status_code=204)
def sign_out(session: DatabaseSession, token: CurrentToken) -> None:
    """Revoke the request's token. The user's other devices stay signed in."""
    revoke_tokens(session, [token.id])
