"""CV photos, and who may read an image. Both depend on applications, which keep the photo that they were sent with."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.models import Application
from jobfinch.companies.models import Company
from jobfinch.cv.schemas import Cv
from jobfinch.cv.service import build_cv, increment_version, lock_cv
from jobfinch.errors import NotFoundError, UnauthorizedError
from jobfinch.images.models import Image
from jobfinch.images.service import delete_image


def replace_photo(session: Session, user: User, photo_id: str | None) -> Cv:
    # Applying takes the same lock, so no application can start to use the previous photo during this transaction.
    record = lock_cv(session, user)
    previous_photo_id = record.photo_id
    record.photo_id = photo_id
    increment_version(record)
    if previous_photo_id and not session.scalar(select(exists().where(Application.photo_id == previous_photo_id))):
        delete_image(session, previous_photo_id)
    return build_cv(record, user)


def get_readable_image(session: Session, image_id: str, reader: User | Company | None) -> Image:
    image = session.get(Image, image_id)
    if image is None:
        raise NotFoundError("Image", image_id)
    if image.owner_id is None:
        return image
    if reader is None:
        raise UnauthorizedError("A photo requires its owner's bearer token or a receiving employer's X-API-Key")
    is_allowed = reader.id == image.owner_id if isinstance(reader, User) else has_received_photo(session, reader, image)
    if not is_allowed:
        raise NotFoundError("Image", image_id)
    return image


def has_received_photo(session: Session, company: Company, photo: Image) -> bool:
    application_exists = exists().where(
        Application.photo_id == photo.id,
        Application.company_id == company.id,
        Application.user_id == User.id,
        User.deletion_requested_at.is_(None),
    )
    return bool(session.scalar(select(application_exists)))
