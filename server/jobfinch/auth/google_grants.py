"""Creates and redeems single-use grants for a Google identity, and links its account."""

import hmac
import secrets
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.service import get_or_create_user
from jobfinch.auth.codes import consume_code
from jobfinch.auth.google_client import GoogleIdentity
from jobfinch.auth.models import CodePurpose, GoogleGrant
from jobfinch.auth.schemas import CodeRequest, GoogleCodeExchange
from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.errors import ConflictError, InvalidInputError
from jobfinch.hashing import compute_keyed_hash

# Long enough to receive and type an email code as well.
GRANT_LIFETIME = timedelta(minutes=15)


def create_grant(identity: GoogleIdentity, code_challenge: str) -> str:
    """Return a single-use code that only the holder of the verifier of `code_challenge` can redeem."""
    code = secrets.token_urlsafe(32)
    with begin_transaction() as session:
        session.add(
            GoogleGrant(
                code_hash=compute_keyed_hash(code),
                code_challenge=code_challenge,
                auth_id=identity.sub,
                email=identity.email,
                is_email_authoritative=identity.is_email_authoritative,
                expires_at=get_now() + GRANT_LIFETIME,
            )
        )
    return code


def link_account(session: Session, grant: GoogleGrant, email_code: str | None, client_address: str) -> User:
    # Required for new addresses too: otherwise the response would reveal which ones have an account.
    if not grant.is_email_authoritative:
        if email_code is None:
            raise ConflictError(
                "email_code_required",
                "Google is not authoritative for this address; repeat the request with emailCode",
                unconfirmed=CodeRequest(email=grant.email),
            )
        consume_code(session, grant.email, CodePurpose.SIGN_IN, email_code, client_address)
    user = get_or_create_user(session, grant.email)
    user.auth_id = grant.auth_id
    return user


def redeem_grant(session: Session, exchange: GoogleCodeExchange, client_address: str) -> User:
    grant = session.get(GoogleGrant, compute_keyed_hash(exchange.code), with_for_update=True)
    if (
        grant is None
        or grant.expires_at <= get_now()
        or not hmac.compare_digest(grant.code_challenge, create_s256_code_challenge(exchange.code_verifier))
    ):
        raise InvalidInputError("google_code_invalid", "code is unknown or expired, or codeVerifier does not match")
    user = session.scalar(select(User).where(User.auth_id == grant.auth_id))
    if user is None:
        user = link_account(session, grant, exchange.email_code, client_address)
    session.delete(grant)
    return user
