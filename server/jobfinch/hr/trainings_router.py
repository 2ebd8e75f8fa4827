from fastapi import APIRouter

from jobfinch.companies.api_keys import CurrentCompany
from jobfinch.database import DatabaseSession
from jobfinch.hr.dependencies import ExternalId
from jobfinch.trainings import publishing
from jobfinch.trainings.schemas import EmployerTraining, TrainingInput

router = APIRouter(prefix="/trainings")


@router.put("/{externalId:path}")
def publish_training(
    external_id: ExternalId, body: TrainingInput, company: CurrentCompany, session: DatabaseSession
) -> EmployerTraining:
    """Create the training, or replace the one that has this `externalId`."""
    return EmployerTraining.model_validate(publishing.upsert_training(session, company, external_id, body))


@router.delete("/{externalId:path}", status_code=204)
def delete_training(external_id: ExternalId, company: CurrentCompany, session: DatabaseSession) -> None:
    publishing.delete_training(session, company, external_id)
