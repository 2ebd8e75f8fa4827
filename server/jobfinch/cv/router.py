from fastapi import APIRouter

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.cv import service
from jobfinch.cv.schemas import Cv, CvConflict, CvInput
from jobfinch.database import DatabaseSession

router = APIRouter(tags=["cv"])


@router.get("/cv")
def get_cv(session: DatabaseSession, user: CurrentUser) -> Cv:
    return service.get_cv(session, user)


@router.put("/cv", responses={409: {"model": CvConflict, "description": "`version` is stale."}})
def save_cv(session: DatabaseSession, user: CurrentUser, body: CvInput) -> Cv:
    return service.save_cv(session, user, body)
