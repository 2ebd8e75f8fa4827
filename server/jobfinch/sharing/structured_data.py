"""The schema.org markup that lets search engines list a job."""

from datetime import datetime, time

from markupsafe import Markup

from jobfinch.jobs.models import Job, JobType
from jobfinch.jobs.service import build_share_url
from jobfinch.settings import get_settings

TYPE_PROPERTIES = {
    JobType.FULL_TIME: {"employmentType": "FULL_TIME"},
    JobType.PART_TIME: {"employmentType": "PART_TIME"},
    JobType.INTERNSHIP: {"employmentType": "INTERN"},
    JobType.FREELANCE: {"employmentType": "CONTRACTOR"},
    JobType.REMOTE: {"jobLocationType": "TELECOMMUTE"},
}


def build_html_description(job: Job) -> str:
    """Return the job's text as escaped paragraphs, because search engines read this property as HTML."""
    lines = f"{job.description}\n{job.requirements}".splitlines()
    return "".join(Markup("<p>{}</p>").format(line) for line in lines if line.strip())


def build_job_posting(job: Job) -> dict[str, object]:
    settings = get_settings()
    organization = {"@type": "Organization", "name": job.company.name}
    if job.company.logo_url:
        organization["logo"] = settings.public_url + job.company.logo_url
    return {
        "@context": "https://schema.org",
        "@type": "JobPosting",
        "url": build_share_url(job.id),
        "title": job.title,
        "description": build_html_description(job),
        "datePosted": job.posted_at.isoformat(timespec="seconds"),
        "validThrough": datetime.combine(job.deadline, time(23, 59, 59), settings.board_time_zone).isoformat(),
        "hiringOrganization": organization,
        "jobLocation": {"@type": "Place", "address": {"@type": "PostalAddress", "addressRegion": job.region.name}},
        "industry": job.industry.name,
        "skills": [skill.name for skill in job.skills],
        **TYPE_PROPERTIES[job.type],
    }
