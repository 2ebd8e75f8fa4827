"""Issues, checks and revokes bearer tokens."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.auth.models import AccessToken
from jobfinch.clock import get_now
from jobfinch.database import run_after_commit
from jobfinch.errors import UnauthorizedError
from jobfinch.redis_client import get_channel_name, redis_client
from jobfinch.settings import get_settings

TOKEN_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"
JWT_KEY = jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)
# Each message is the id of a revoked token, so that any API process can close that token's WebSockets.
REVOKED_TOKENS_CHANNEL = get_channel_name("revoked-tokens")
# Built once, because nearly every request runs it.
SELECT_TOKEN = select(AccessToken).where(AccessToken.id == bindparam("token_id"))


def issue_token(session: Session, user: User) -> str:
    access_token = AccessToken(user=user, expires_at=get_now() + TOKEN_LIFETIME)
    session.add(access_token)
    session.flush()
    claims = {"sub": user.id, "jti": access_token.id, "exp": access_token.expires_at}
    return jwt.encode(claims, JWT_KEY, JWT_ALGORITHM)


def authenticate_token(session: Session, token: str) -> AccessToken:
    try:
        claims = jwt.decode(token, JWT_KEY, [JWT_ALGORITHM], options={"require": ["sub", "jti", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid or expired") from error
    access_token = session.scalar(SELECT_TOKEN, {"token_id": claims["jti"]})
    if access_token is None:
        raise UnauthorizedError("The bearer token was revoked")
    return access_token


def revoke_tokens(session: Session, token_ids: Sequence[str]) -> None:
    session.execute(delete(AccessToken).where(AccessToken.id.in_(token_ids)))
    for token_id in token_ids:
        run_after_commit(session, partial(redis_client.publish, REVOKED_TOKENS_CHANNEL, token_id))


def revoke_all_tokens(session: Session, user: User) -> None:
    revoke_tokens(session, session.scalars(select(AccessToken.id).filter_by(user_id=user.id)).all())
