from typing import Annotated

from pydantic import Field

from jobfinch.accounts.schemas import Account
from jobfinch.auth.codes import CODE_LENGTH
from jobfinch.schemas import EmailAddress, ErrorResponse, Schema

OneTimeCode = Annotated[str, Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH, pattern=r"^[0-9]+$")]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: OneTimeCode


class SignInResult(Schema):
    token: str
    user: Account


class AuthProviders(Schema):
    google: bool
    google_start_url: str | None = Field(description="On `PUBLIC_URL`, the host that receives the callback's cookie.")


class GoogleCodeExchange(Schema):
    code: str = Field(max_length=100)
    code_verifier: str = Field(min_length=43, max_length=128, pattern=r"^[A-Za-z0-9._~-]+$")
    email_code: OneTimeCode | None = Field(None, description="A sign-in code, after `email_code_required`.")


class EmailCodeRequired(ErrorResponse):
    unconfirmed: CodeRequest
