import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.mail.models import StoredEmail
from jobfinch.mail.service import Email
from jobfinch.models import EMAIL_ADDRESS, SHA256_HEX, STRING_ID, Base, create_exact_string_type


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    CHANGE_EMAIL = auto()
    DELETE_ACCOUNT = auto()


class EmailCode(Base):
    """The newest one-time code that was sent to an address for a purpose."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(EMAIL_ADDRESS, primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(SHA256_HEX)
    failure_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class GoogleGrant(Base):
    """An identity that Google has confirmed, until the app exchanges its single-use code for a token."""

    __tablename__ = "google_grants"

    code_hash: Mapped[str] = mapped_column(SHA256_HEX, primary_key=True)
    code_challenge: Mapped[str] = mapped_column(create_exact_string_type(43))
    auth_id: Mapped[str] = mapped_column(create_exact_string_type(255))
    email: Mapped[str] = mapped_column(EMAIL_ADDRESS)
    is_email_authoritative: Mapped[bool]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AccessToken(Base):
    """The record behind one issued JWT. Deleting it revokes the token."""

    __tablename__ = "access_tokens"

    id: Mapped[str] = mapped_column(STRING_ID, primary_key=True, default=lambda: str(uuid.uuid4()))
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class PendingAccountEmail(StoredEmail):
    """An email about a change to an account. No setting switches it off."""

    __tablename__ = "pending_account_emails"

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    recipient: Mapped[str] = mapped_column(EMAIL_ADDRESS)
    subject: Mapped[str] = mapped_column(String(200))
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    def get_creation_time(self) -> datetime:
        return self.created_at

    def build_email(self) -> Email:
        return Email(recipient=self.recipient, subject=self.subject, paragraphs=self.paragraphs, reply_to=self.reply_to)
