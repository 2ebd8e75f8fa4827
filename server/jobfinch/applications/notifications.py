"""What an applicant is told when the employer acts."""

from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.models import Application, ApplicationStatus, HrMessage
from jobfinch.jobs.models import Job
from jobfinch.notifications.models import NotificationEvent
from jobfinch.notifications.service import create_notification

# Each status has a notification title and the first sentence of its email.
STATUS_TEXTS = {
    ApplicationStatus.VIEWED: ("Your application was viewed", "{company} has opened your application for {job}."),
    ApplicationStatus.IN_REVIEW: (
        "Your application is in review",
        "{company} is reviewing your application for {job}.",
    ),
    ApplicationStatus.SHORTLISTED: ("You were shortlisted", "Good news: {company} has shortlisted you for {job}."),
    ApplicationStatus.REJECTED: (
        "Your application wasn’t successful",
        "{company} has decided not to take your application for {job} further.",
    ),
    ApplicationStatus.HIRED: ("You got the job", "Congratulations! {company} has hired you as {job}."),
}


def describe_job(job: Job) -> str:
    return f"{job.title} at {job.company.name}"


def notify_status_change(
    session: Session, applicant: User, application: Application, status: ApplicationStatus
) -> None:
    job = application.job
    title, sentence = STATUS_TEXTS[status]
    create_notification(
        session,
        user_id=applicant.id,
        event=NotificationEvent(status),
        ref_id=application.id,
        title=title,
        body=describe_job(job),
        email_paragraphs=[sentence.format(company=job.company.name, job=job.title)],
    )


def notify_message(session: Session, applicant: User, application: Application, message: HrMessage) -> None:
    job = application.job
    paragraphs = [f"You have a message about your application for {describe_job(job)}:", message.body]
    if message.reply_to_email:
        paragraphs.append(f"To answer, reply to {message.reply_to_email}.")
    create_notification(
        session,
        user_id=applicant.id,
        event=NotificationEvent.MESSAGE,
        ref_id=application.id,
        title=f"Message from {job.company.name}",
        body=message.body,
        email_paragraphs=paragraphs,
        reply_to=message.reply_to_email,
    )
