from typing import Annotated

from pydantic import Field

from jobfinch.accounts.schemas import Account
from jobfinch.auth.codes import CODE_LENGTH
from jobfinch.schemas import EmailAddress, Schema

OneTimeCode = Annotated[str, Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH, pattern=r"^[0-9]+$")]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: OneTimeCode


class SignInResult(Schema):
    token: str
    user: Account
