import logging
from typing import Annotated

import httpx2
from authlib.common.errors import AuthlibBaseError
from fastapi import APIRouter, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.datastructures import URL
from fastapi.responses import HTMLResponse, RedirectResponse
from joserfc.errors import JoseError

from jobfinch.accounts.schemas import Account
from jobfinch.auth.google_client import fetch_google_identity, get_google_client, is_google_configured
from jobfinch.auth.google_grants import create_grant, redeem_grant
from jobfinch.auth.schemas import AuthProviders, EmailCodeRequired, GoogleCodeExchange, SignInResult
from jobfinch.auth.tokens import issue_token
from jobfinch.database import DatabaseSession
from jobfinch.errors import InvalidInputError
from jobfinch.rate_limits.dependencies import ClientAddress
from jobfinch.settings import get_settings
from jobfinch.templating import render_template

# ValueError covers a response that is not JSON and claims that fail validation.
PROVIDER_ERRORS = (AuthlibBaseError, JoseError, httpx2.HTTPError, ValueError)

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/auth", tags=["auth"])


def redirect_to_app(redirect_uri: str, **parameters: str) -> Response:
    return RedirectResponse(URL(redirect_uri).include_query_params(**parameters), 302)


@router.get("/providers")
async def get_auth_providers() -> AuthProviders:
    if not is_google_configured():
        return AuthProviders(google=False, google_start_url=None)
    return AuthProviders(google=True, google_start_url=f"{get_settings().public_url}/auth/google/start")


@router.get("/google/start", status_code=302, response_class=RedirectResponse)
async def start_google_sign_in(
    request: Request,
    redirect_uri: Annotated[str, Query(alias="redirectUri")],
    code_challenge: Annotated[str, Query(alias="codeChallenge", pattern=r"^[A-Za-z0-9_-]{43}$", description="S256.")],
) -> Response:
    """Send the browser to Google."""
    settings = get_settings()
    if redirect_uri not in settings.oauth_redirect_uris:
        raise InvalidInputError("redirect_uri_not_allowed", "redirectUri is not listed in OAUTH_REDIRECT_URIS")
    request.session["app_request"] = {"redirect_uri": redirect_uri, "code_challenge": code_challenge}
    try:
        response: Response = await get_google_client().authorize_redirect(
            request, f"{settings.public_url}/auth/google/callback", prompt="select_account"
        )
    except PROVIDER_ERRORS as error:
        logger.warning("Google discovery failed: %s", type(error).__name__)
        return redirect_to_app(redirect_uri, error="failed")
    return response


@router.get("/google/callback", status_code=302, response_class=RedirectResponse)
async def finish_google_sign_in(request: Request) -> Response:
    """Send the browser back to the app with `code`, or with `error` set to `cancelled` or `failed`."""
    app_request = request.session.pop("app_request", None)
    if app_request is None:
        return HTMLResponse(render_template("auth/google_expired.html"), 400)
    if request.query_params.get("error") == "access_denied":
        return redirect_to_app(app_request["redirect_uri"], error="cancelled")
    try:
        identity = await fetch_google_identity(request)
    except PROVIDER_ERRORS as error:
        logger.warning("Google sign-in failed: %s", type(error).__name__)
        return redirect_to_app(app_request["redirect_uri"], error="failed")
    # No request-scoped session: a connection must not be held while Google answers.
    code = await run_in_threadpool(create_grant, identity, app_request["code_challenge"])
    return redirect_to_app(app_request["redirect_uri"], code=code)


@router.post("/google", responses={409: {"model": EmailCodeRequired}})
def exchange_google_code(
    body: GoogleCodeExchange, session: DatabaseSession, client_address: ClientAddress
) -> SignInResult:
    user = redeem_grant(session, body, client_address)
    return SignInResult(token=issue_token(session, user), user=Account.model_validate(user))
