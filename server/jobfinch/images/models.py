import secrets

from sqlalchemy import ForeignKey, String
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.accounts.models import User
from jobfinch.models import STRING_ID, Base


class Image(Base):
    """An immutable image. A photo has an owner; a logo has none and is public."""

    __tablename__ = "images"

    id: Mapped[str] = mapped_column(STRING_ID, primary_key=True, default=lambda: secrets.token_hex(16))
    owner_id: Mapped[str | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    media_type: Mapped[str] = mapped_column(String(32))
    content: Mapped[bytes] = mapped_column(MEDIUMBLOB)


def build_image_path(image_id: str | None) -> str | None:
    return f"/images/{image_id}" if image_id else None
