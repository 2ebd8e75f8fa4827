from typing import Annotated

from fastapi import APIRouter, Path, Query

from jobfinch.database import DatabaseSession
from jobfinch.pagination import Page, PageQuery
from jobfinch.trainings import service
from jobfinch.trainings.models import TrainingFormat
from jobfinch.trainings.schemas import TrainingDetail, TrainingSummary

router = APIRouter(prefix="/trainings", tags=["trainings"])


@router.get("")
def list_trainings(
    session: DatabaseSession,
    page: PageQuery,
    formats: Annotated[list[TrainingFormat], Query(alias="format", default_factory=list)],
    q: Annotated[str, Query(description="Each word must start a word of the title, the provider or a skill.")] = "",
) -> Page[TrainingSummary]:
    """List upcoming trainings by start date, then those in progress."""
    return service.list_trainings(session, q, formats, page)


@router.get("/{trainingId}")
def get_training(training_id: Annotated[int, Path(alias="trainingId")], session: DatabaseSession) -> TrainingDetail:
    return TrainingDetail.model_validate(service.get_training(session, training_id))
