"""How often and how fast an employer answers applications."""

from datetime import timedelta
from statistics import median

from pydantic import Field
from sqlalchemy import JSON, bindparam, func, literal_column, select
from sqlalchemy.orm import Session

from jobfinch.applications.models import Application, ApplicationStatus
from jobfinch.clock import get_now
from jobfinch.schemas import Schema

MIN_APPLICATION_COUNT = 10
# Only the newest count, so that the pages of a large employer cost no more than those of a small one.
MAX_APPLICATION_COUNT = 1000
MIN_APPLICATION_AGE = timedelta(days=14)
MAX_APPLICATION_AGE = timedelta(days=180)
SECONDS_PER_DAY = 24 * 60 * 60

WAITS = (
    select(func.timestampdiff(literal_column("SECOND"), Application.created_at, Application.answered_at))
    .where(
        Application.company_id == bindparam("company_id"),
        Application.created_at.between(bindparam("start_time"), bindparam("end_time")),
        Application.status != ApplicationStatus.WITHDRAWN,
    )
    .order_by(Application.created_at.desc())
    .limit(MAX_APPLICATION_COUNT)
    .subquery()
)
# The driver reads one array much faster than 1,000 rows. An unanswered application's element is null.
SELECT_WAIT_SECONDS = select(func.json_arrayagg(WAITS.c[0], type_=JSON))


class ResponseStats(Schema):
    response_rate: float | None = Field(
        description="The fraction of applications that were answered, from 0 to 1. Null with too few applications."
    )
    median_response_days: float | None = Field(description="Null with too few applications, or if none was answered.")


def get_response_stats(session: Session, company_id: int) -> ResponseStats:
    now = get_now()
    period = {"start_time": now - MAX_APPLICATION_AGE, "end_time": now - MIN_APPLICATION_AGE}
    wait_seconds: list[int | None] = session.scalar(SELECT_WAIT_SECONDS, {"company_id": company_id, **period}) or []
    if len(wait_seconds) < MIN_APPLICATION_COUNT:
        return ResponseStats(response_rate=None, median_response_days=None)
    answer_seconds = [seconds for seconds in wait_seconds if seconds is not None]
    return ResponseStats(
        response_rate=round(len(answer_seconds) / len(wait_seconds), 4),
        median_response_days=round(median(answer_seconds) / SECONDS_PER_DAY, 1) if answer_seconds else None,
    )
