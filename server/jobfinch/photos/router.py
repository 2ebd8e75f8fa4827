from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response, UploadFile

from jobfinch.auth.dependencies import CurrentUser, OptionalUser
from jobfinch.companies.api_keys import api_key_header, get_current_company
from jobfinch.cv.schemas import Cv
from jobfinch.database import DatabaseSession
from jobfinch.images.service import store_photo
from jobfinch.photos.service import get_readable_image, replace_photo

LOGO_CACHE_CONTROL = "public, max-age=31536000, immutable"
PHOTO_CACHE_CONTROL = "private, no-store"
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}

router = APIRouter(tags=["images"])


@router.put("/cv/photo")
def upload_cv_photo(session: DatabaseSession, user: CurrentUser, file: UploadFile) -> Cv:
    """Replace the CV's photo with `file`, a JPEG or PNG of at most 5 MB."""
    return replace_photo(session, user, store_photo(session, user.id, file.file))


@router.delete("/cv/photo")
def delete_cv_photo(session: DatabaseSession, user: CurrentUser) -> Cv:
    return replace_photo(session, user, None)


@router.get(
    "/images/{imageId}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": BINARY_CONTENT, "image/png": BINARY_CONTENT}}},
)
def get_image(
    session: DatabaseSession,
    user: OptionalUser,
    api_key: Annotated[str | None, Depends(api_key_header)],
    image_id: Annotated[str, Path(alias="imageId")],
) -> Response:
    """A logo is public. A photo is served to its owner and to employers who received it with an application."""
    reader = get_current_company(session, api_key) if api_key and user is None else user
    image = get_readable_image(session, image_id, reader)
    cache_control = LOGO_CACHE_CONTROL if image.owner_id is None else PHOTO_CACHE_CONTROL
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return Response(image.content, media_type=image.media_type, headers=headers)
