from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint, Uuid
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.accounts.models import User
from jobfinch.clock import get_now
from jobfinch.cover_letters.markup import count_visible_characters, extract_text
from jobfinch.models import Base

FIRST_VERSION = 1
MAX_TITLE_LENGTH = 60
EXCERPT_LENGTH = 200


class CoverLetter(Base):
    __tablename__ = "cover_letters"
    __table_args__ = (UniqueConstraint("user_id", "client_id"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    client_id: Mapped[UUID | None] = mapped_column(Uuid(native_uuid=False))
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    body: Mapped[str] = mapped_column(MEDIUMTEXT)
    version: Mapped[int] = mapped_column(default=FIRST_VERSION)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    @property
    def excerpt(self) -> str:
        return extract_text(self.body)[:EXCERPT_LENGTH]

    @property
    def character_count(self) -> int:
        return count_visible_characters(self.body)
