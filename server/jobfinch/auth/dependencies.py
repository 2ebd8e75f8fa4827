"""Route parameters that identify the job seeker."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jobfinch.accounts.models import User
from jobfinch.auth.models import AccessToken
from jobfinch.auth.tokens import authenticate_token
from jobfinch.database import DatabaseSession
from jobfinch.errors import ForbiddenError, UnauthorizedError

required_bearer = HTTPBearer(scheme_name="SeekerToken", auto_error=False)
optional_bearer = HTTPBearer(
    scheme_name="OptionalSeekerToken", description="Guests omit it; a token personalizes the result.", auto_error=False
)


def get_current_token(
    session: DatabaseSession, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(required_bearer)]
) -> AccessToken:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token")
    return authenticate_token(session, credentials.credentials)


# Unlike CurrentUser, this admits an account whose deletion is pending.
CurrentToken = Annotated[AccessToken, Depends(get_current_token)]


async def get_current_user(token: CurrentToken) -> User:
    if token.user.deletion_requested_at is not None:
        raise ForbiddenError("deletion_pending", "The account is pending deletion; call POST /me/restore first")
    return token.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def get_optional_user(
    session: DatabaseSession, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(optional_bearer)]
) -> User | None:
    """Return None for a guest. An invalid token still gets 401, so that the app learns of it."""
    if credentials is None:
        return None
    user = authenticate_token(session, credentials.credentials).user
    return user if user.deletion_requested_at is None else None


OptionalUser = Annotated[User | None, Depends(get_optional_user)]
