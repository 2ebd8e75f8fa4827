"""The OpenID Connect client for Google. Authlib generates and checks the state, nonce and PKCE verifier."""

from functools import cache

from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from fastapi import Request
from pydantic import BaseModel, Field

from jobfinch.errors import NotFoundError
from jobfinch.schemas import EmailAddress
from jobfinch.settings import get_settings


class GoogleIdentity(BaseModel):
    """Claims of a verified ID token."""

    sub: str = Field(max_length=255)
    email: EmailAddress
    email_verified: bool = False
    hd: str | None = None

    @property
    def is_email_authoritative(self) -> bool:
        """Google hosts only Gmail and Workspace mailboxes; any other may have changed owner since it was verified."""
        return self.email_verified and (self.email.endswith("@gmail.com") or bool(self.hd))


def is_google_configured() -> bool:
    settings = get_settings()
    return bool(settings.google_client_id and settings.google_client_secret)


@cache
def get_google_client() -> StarletteOAuth2App:
    if not is_google_configured():
        raise NotFoundError("sign-in provider", "google")
    settings = get_settings()
    return OAuth().register(
        "google",
        client_id=settings.google_client_id,
        client_secret=settings.google_client_secret.get_secret_value(),
        server_metadata_url=settings.google_discovery_url,
        client_kwargs={"scope": "openid email", "code_challenge_method": "S256"},
    )


async def fetch_google_identity(request: Request) -> GoogleIdentity:
    """Exchange the authorization code in the callback `request`, and verify the ID token."""
    client = get_google_client()
    issuer = (await client.load_server_metadata())["issuer"]
    claims_options = {
        # Google documents both forms of its issuer.
        "iss": {"essential": True, "values": [issuer, issuer.removeprefix("https://")]},
        "aud": {"essential": True, "value": client.client_id},
    }
    token = await client.authorize_access_token(request, claims_options=claims_options)
    return GoogleIdentity.model_validate(token.get("userinfo"))
