from typing import BinaryIO

from sqlalchemy import delete
from sqlalchemy.orm import Session

from jobfinch.images.encoding import encode_logo, encode_photo
from jobfinch.images.models import Image


def store_photo(session: Session, owner_id: str, file: BinaryIO) -> str:
    """Store `file` as a private photo and return its image id."""
    return insert_image(session, Image(owner_id=owner_id, media_type="image/jpeg", content=encode_photo(file)))


def store_logo(session: Session, file: BinaryIO) -> str:
    """Store `file` as a public logo and return its image id."""
    return insert_image(session, Image(media_type="image/png", content=encode_logo(file)))


def insert_image(session: Session, image: Image) -> str:
    session.add(image)
    session.flush()
    return image.id


def delete_image(session: Session, image_id: str) -> None:
    session.execute(delete(Image).where(Image.id == image_id))
