from datetime import date
from typing import Annotated

from pydantic import Field, HttpUrl, UrlConstraints, ValidationInfo, field_validator

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.schemas import Schema
from jobfinch.trainings.models import TrainingFormat


class TrainingInput(Schema):
    title: str = Field(min_length=1, max_length=200)
    provider: str = Field(min_length=1, max_length=150)
    description: str = Field(default="", max_length=10_000)
    format: TrainingFormat
    region_id: str | None = None
    start_date: date
    end_date: date
    price_text: str = Field(default="", max_length=100)
    skill_ids: list[str] = Field(default=[], max_length=50)
    register_url: Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]

    @field_validator("end_date")
    @classmethod
    def reject_end_before_start(cls, end_date: date, info: ValidationInfo) -> date:
        start_date = info.data.get("start_date")
        if start_date and end_date < start_date:
            raise ValueError(f"endDate {end_date} is before startDate {start_date}")
        return end_date


class TrainingSummary(Schema):
    id: int
    title: str
    provider: str
    format: TrainingFormat
    region_id: str | None
    region: CatalogItem | None
    start_date: date
    end_date: date
    price_text: str
    has_started: bool


class TrainingDetail(TrainingSummary):
    description: str
    skills: list[CatalogItem]
    register_url: str
    has_ended: bool


class EmployerTraining(TrainingDetail):
    external_id: str
    skill_ids: list[str]
