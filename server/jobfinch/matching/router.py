from fastapi import APIRouter

from jobfinch.auth.dependencies import CurrentUser
from jobfinch.database import DatabaseSession
from jobfinch.jobs.dependencies import JobId
from jobfinch.matching.job_matches import find_job_matches
from jobfinch.matching.schemas import JobMatches, SkillGap, SkillSuggestion, TrainingMatches
from jobfinch.matching.skill_gaps import find_skill_gap, suggest_skills
from jobfinch.matching.training_matches import find_training_matches
from jobfinch.pagination import Page

router = APIRouter(prefix="/matches", tags=["matching"])


@router.get("/jobs")
def list_job_matches(session: DatabaseSession, user: CurrentUser) -> JobMatches:
    """List the 20 open jobs with the highest score. There is never a next page."""
    return find_job_matches(session, user)


@router.get("/jobs/{jobId}/skill-gap")
def get_skill_gap(job_id: JobId, session: DatabaseSession, user: CurrentUser) -> SkillGap:
    return find_skill_gap(session, user, job_id)


@router.get("/trainings")
def list_training_matches(session: DatabaseSession, user: CurrentUser) -> TrainingMatches:
    """List the 20 trainings with the highest score. There is never a next page."""
    return find_training_matches(session, user)


@router.get("/skills")
def list_skill_suggestions(session: DatabaseSession, user: CurrentUser) -> Page[SkillSuggestion]:
    """List the missing skills that related jobs request most and that an upcoming training teaches."""
    return Page(items=suggest_skills(session, user), next_page=None)
