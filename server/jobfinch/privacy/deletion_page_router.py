"""The web page where a user without the app requests deletion, which Google Play requires."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from jobfinch.accounts.models import PURGE_DELAY
from jobfinch.accounts.service import find_user
from jobfinch.auth.codes import consume_code, send_code
from jobfinch.auth.models import CodePurpose
from jobfinch.auth.schemas import CodeRequest
from jobfinch.database import DatabaseSession
from jobfinch.errors import ApiError
from jobfinch.privacy.deletion import request_deletion
from jobfinch.rate_limits.dependencies import ClientAddress
from jobfinch.templating import render_template

FormField = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", include_in_schema=False)


def render_step(step: Literal["email", "code", "done"], email: str = "", error_code: str = "") -> HTMLResponse:
    page = render_template(
        "privacy/deletion_page.html", step=step, email=email, error_code=error_code, purge_days=PURGE_DELAY.days
    )
    return HTMLResponse(page, 422 if error_code else 200)


@router.get("")
def show_deletion_page() -> HTMLResponse:
    return render_step("email")


@router.post("")
def submit_deletion_page(
    session: DatabaseSession, client_address: ClientAddress, email: FormField = "", code: FormField = ""
) -> HTMLResponse:
    """Without `code`, mail one. With it, request the deletion."""
    try:
        email = CodeRequest(email=email).email
        if not code:
            send_code(session, email, CodePurpose.DELETE_ACCOUNT, client_address)
            return render_step("code", email)
        consume_code(session, email, CodePurpose.DELETE_ACCOUNT, code.strip(), client_address)
    except ValidationError:
        return render_step("email", email, "invalid_email")
    except ApiError as error:
        # As in any refused request, no rate limit counts this attempt.
        session.rollback()
        return render_step("code" if error.code == "code_incorrect" else "email", email, error.code)
    user = find_user(session, email)
    if user is None:
        return render_step("email", email, "no_account")
    request_deletion(session, user)
    return render_step("done", email)
