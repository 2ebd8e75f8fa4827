"""Finds the open jobs that most resemble a given job."""

from pyroaring import BitMap
from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.applications.models import Application
from jobfinch.hidden_items.service import load_visible_job_ids
from jobfinch.index.keys import build_key
from jobfinch.index.ranking import add_points, remove_low_scores, select_top_scores
from jobfinch.index.reading import load_entries
from jobfinch.jobs.index_keys import JobField, build_term_key, get_field_values
from jobfinch.jobs.models import Job
from jobfinch.jobs.terms import MatchRank, parse_query_terms

SIMILAR_JOB_COUNT = 5
MAX_TITLE_WORD_COUNT = 4

# Divided among the title's words.
TITLE_POINTS = 12
SIMILARITY_POINTS = {JobField.SKILL: 4, JobField.CATEGORY: 6}
# "Senior" alone, or one skill alone, does not make two jobs similar.
MIN_SIMILARITY = 8
# These only order the jobs that are similar enough.
BONUS_POINTS = {JobField.REGION: 4, JobField.INDUSTRY: 2}


def get_title_points(job: Job) -> dict[str, int]:
    """Return the points for sharing each word of the job's title, by index key."""
    terms = parse_query_terms(job.title)[:MAX_TITLE_WORD_COUNT]
    return {build_term_key(term, MatchRank.TITLE_WORD): TITLE_POINTS // len(terms) for term in terms}


def get_field_points(job: Job, points_by_field: dict[JobField, int]) -> dict[str, int]:
    """Return the points for sharing each of the job's values of those fields, by index key."""
    values = get_field_values(job)
    return {build_key(field, value): points for field, points in points_by_field.items() for value in values[field]}


def find_similar_job_ids(session: Session, job: Job, user: User | None) -> list[int]:
    """Return the most similar jobs, without those that `user` has hidden or applied to."""
    applied_ids = session.scalars(select(Application.job_id).filter_by(user_id=user.id)).all() if user else []
    candidate_ids = load_visible_job_ids(session, user) - BitMap([job.id, *applied_ids])

    similarity_points = get_title_points(job) | get_field_points(job, SIMILARITY_POINTS)
    bonus_points = get_field_points(job, BONUS_POINTS)
    ids_by_key = load_entries(session, [[*similarity_points, *bonus_points]]).ids_by_key

    scores = add_points({0: candidate_ids}, [(ids_by_key[key], points) for key, points in similarity_points.items()])
    scores = remove_low_scores(scores, MIN_SIMILARITY)
    scores = add_points(scores, [(ids_by_key[key], points) for key, points in bonus_points.items()])
    return list(select_top_scores(scores, SIMILAR_JOB_COUNT))
