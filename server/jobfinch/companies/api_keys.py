"""The key with which an employer's recruitment system calls the API."""

import hashlib
import secrets
from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlalchemy import select

from jobfinch.companies.models import Company
from jobfinch.database import DatabaseSession
from jobfinch.errors import UnauthorizedError

api_key_header = APIKeyHeader(name="X-API-Key", scheme_name="EmployerKey", auto_error=False)


def hash_api_key(api_key: str) -> str:
    # A key holds 256 random bits, so an unkeyed hash suffices, and it survives a change of SECRET_KEY.
    return hashlib.sha256(api_key.encode()).hexdigest()


def issue_api_key(company: Company) -> str:
    """Return a new key for `company`, replacing its previous one. Only the hash is stored."""
    api_key = f"jf_{secrets.token_hex(32)}"
    company.api_key_hash = hash_api_key(api_key)
    return api_key


def get_current_company(session: DatabaseSession, api_key: Annotated[str | None, Depends(api_key_header)]) -> Company:
    if api_key is None:
        raise UnauthorizedError("The X-API-Key header is missing")
    company = session.scalar(select(Company).where(Company.api_key_hash == hash_api_key(api_key)))
    if company is None:
        raise UnauthorizedError("The X-API-Key header holds an unknown or revoked key")
    return company


CurrentCompany = Annotated[Company, Depends(get_current_company)]
