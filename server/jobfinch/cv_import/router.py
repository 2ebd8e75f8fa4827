from fastapi import APIRouter, UploadFile

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.cv_import.schemas import CvImportProposal
from jobfinch.cv_import.service import propose_import
from jobfinch.database import DatabaseSession

router = APIRouter(tags=["cv-import"])


@router.post("/cv/import")
def import_cv(session: DatabaseSession, user: CurrentUser, file: UploadFile) -> CvImportProposal:
    """Read a LinkedIn data export or a JSON Resume file and save nothing. `fieldErrors.file` explains a refusal."""
    return propose_import(session, user, file.file.read())
