"""How often and how fast an employer answers applications."""

from datetime import timedelta
from statistics import mean

from pydantic import Field
from sqlalchemy import func, literal_column, select
from sqlalchemy.orm import Session

from jobfinch.applications.models import Application, ApplicationStatus
from jobfinch.clock import get_now
from jobfinch.schemas import Schema

MIN_APPLICATION_COUNT = 10
MIN_APPLICATION_AGE = timedelta(days=14)
MAX_APPLICATION_AGE = timedelta(days=180)
SECONDS_PER_DAY = 24 * 60 * 60


class ResponseStats(Schema):
    response_rate: float | None = Field(
        description="The fraction of applications that were answered, from 0 to 1. Null with too few applications."
    )
    median_response_days: float | None = Field(description="Null with too few applications, or if none was answered.")


def get_response_stats(session: Session, company_id: int) -> ResponseStats:
    now = get_now()
    is_counted = (
        (Application.company_id == company_id)
        & Application.created_at.between(now - MAX_APPLICATION_AGE, now - MIN_APPLICATION_AGE)
        & (Application.status != ApplicationStatus.WITHDRAWN)
    )
    application_count, answered_count = session.execute(
        select(func.count(), func.count(Application.answered_at)).where(is_counted)
    ).one()
    if application_count < MIN_APPLICATION_COUNT:
        return ResponseStats(response_rate=None, median_response_days=None)

    # MySQL has no median function, so fetch the middle row, or the middle two of an even count.
    wait_seconds = func.timestampdiff(literal_column("SECOND"), Application.created_at, Application.answered_at)
    middle_seconds = session.scalars(
        select(wait_seconds)
        .where(is_counted, Application.answered_at.is_not(None))
        .order_by(wait_seconds)
        .offset(max(answered_count - 1, 0) // 2)
        .limit(1 if answered_count % 2 else 2)
    ).all()
    return ResponseStats(
        response_rate=round(answered_count / application_count, 4),
        median_response_days=round(mean(middle_seconds) / SECONDS_PER_DAY, 1) if middle_seconds else None,
    )
