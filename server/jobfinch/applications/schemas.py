from datetime import datetime
from typing import Literal

from pydantic import Field

from jobfinch.applications.models import ApplicationStatus
from jobfinch.applications.response_stats import ResponseStats
from jobfinch.cv.schemas import CvSnapshot
from jobfinch.jobs.schemas import JobReference
from jobfinch.schemas import EmailAddress, ErrorResponse, Schema

MAX_NOTE_LENGTH = 2000
MAX_MESSAGE_LENGTH = 10_000


class ApplicationInput(Schema):
    job_id: int
    cover_letter_id: int | None = None


class ApplicationNoteInput(Schema):
    note: str = Field(max_length=MAX_NOTE_LENGTH)


class HistoryEntry(Schema):
    status: ApplicationStatus
    at: datetime


class ApplicationMessage(Schema):
    id: int
    body: str
    reply_to_email: str | None
    created_at: datetime


class ApplicationSummary(Schema):
    id: int
    job_id: int
    job: JobReference
    status: ApplicationStatus
    message_count: int
    created_at: datetime
    last_activity_at: datetime = Field(description="The time of the latest status change or message.")


class ApplicationContent(ApplicationSummary):
    """Everything that is stored about an application, as its applicant reads it."""

    user_id: str
    cv_snapshot: CvSnapshot
    cover_letter_id: int | None = Field(description="Null without a letter, or once the letter is deleted.")
    cover_letter_title: str | None
    cover_letter_snapshot: str | None
    history: list[HistoryEntry] = Field(description="Oldest first.")
    messages: list[ApplicationMessage] = Field(description="Oldest first.")
    answered_at: datetime | None = Field(description="The time of the first message or status beyond `viewed`.")
    is_in_progress: bool
    can_withdraw: bool
    note: str


class ApplicationDetail(ApplicationContent):
    response_stats: ResponseStats


class ApplicationConflict(ErrorResponse):
    application: ApplicationDetail


class ApplicationCounts(Schema):
    sent: int
    in_progress: int = Field(description="Not rejected, hired or withdrawn.")
    shortlisted: int


class EmployerApplication(Schema):
    """An application as its employer reads it."""

    id: int
    job_id: int
    job_external_id: str
    status: ApplicationStatus
    history: list[HistoryEntry] = Field(description="Oldest first.")
    created_at: datetime
    updated_at: datetime
    is_anonymized: bool = Field(description="The applicant requested deletion, so the remaining fields are empty.")
    applicant_email: str | None = None
    cv_snapshot: CvSnapshot | None = None
    cover_letter_snapshot: str | None = None
    messages: list[ApplicationMessage] = Field(default_factory=list)


class ApplicationStatusInput(Schema):
    status: Literal[
        ApplicationStatus.VIEWED,
        ApplicationStatus.IN_REVIEW,
        ApplicationStatus.SHORTLISTED,
        ApplicationStatus.REJECTED,
        ApplicationStatus.HIRED,
    ]


class ApplicationMessageInput(Schema):
    body: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH, description="Plain text.")
    reply_to_email: EmailAddress | None = None
