"""The web page that a shared link opens."""

import re

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from jobfinch.database import DatabaseSession
from jobfinch.jobs.models import Job, JobType
from jobfinch.jobs.service import POSTING_OPTIONS, SHARE_PATH
from jobfinch.sharing.structured_data import build_job_posting
from jobfinch.sharing.text_blocks import split_text_blocks
from jobfinch.templating import render_template

router = APIRouter(include_in_schema=False)

TYPE_LABELS = {
    JobType.FULL_TIME: "Full-time",
    JobType.PART_TIME: "Part-time",
    JobType.INTERNSHIP: "Internship",
    JobType.REMOTE: "Remote",
    JobType.FREELANCE: "Freelance",
}


# `job_id` is a string, so that a damaged link gets a page and not a JSON error.
@router.get(f"{SHARE_PATH}/{{job_id}}")
def get_job_page(job_id: str, session: DatabaseSession) -> HTMLResponse:
    job = session.get(Job, int(job_id), options=POSTING_OPTIONS) if re.fullmatch(r"\d{1,10}", job_id) else None
    # A company may have been suspended for fraud, so its text must not stay on the public web.
    if job is None or job.company.is_suspended:
        return HTMLResponse(render_template("sharing/not_found.html"), status_code=404)
    page = render_template(
        "sharing/job.html",
        job=job,
        type_label=TYPE_LABELS[job.type],
        posting=build_job_posting(job),
        split_text_blocks=split_text_blocks,
    )
    return HTMLResponse(page)
