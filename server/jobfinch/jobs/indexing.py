"""Keeps the index equal to the keys of the open jobs."""

from pyroaring import BitMap
from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.orm import Session

from jobfinch.catalog.models import Skill
from jobfinch.clock import get_board_date
from jobfinch.index.keys import build_key
from jobfinch.index.reading import load_ids, load_ids_before_date
from jobfinch.index.writing import replace_keys
from jobfinch.jobs.index_keys import JobField, build_job_keys
from jobfinch.jobs.models import IndexedJob, Job, JobStatus, TitleWord
from jobfinch.jobs.terms import MatchRank, extract_job_terms


def load_open_job_ids(session: Session) -> BitMap:
    """Return the jobs for which `Job.is_open` holds. An expired job stays indexed until a worker removes it."""
    expired_ids = load_ids_before_date(session, JobField.DEADLINE, get_board_date())
    return load_ids(session, JobField.STATUS, [JobStatus.OPEN]) - expired_ids


def load_job_keys(session: Session, job_id: int) -> set[str]:
    """Return the keys under which the job is indexed, or an empty set."""
    return set((session.scalar(select(IndexedJob.index_keys).filter_by(job_id=job_id)) or "").split())


def compute_term_ranks(session: Session, job: Job) -> dict[str, MatchRank]:
    # The shared lock makes a concurrent alias change wait, so that its reindexing includes this job.
    skills = select(Skill.name, Skill.aliases).where(Skill.id.in_(job.skill_ids)).with_for_update(read=True)
    skill_labels = [label for name, aliases in session.execute(skills) for label in (name, *aliases)]
    return extract_job_terms(job.title, [job.company.name, *skill_labels], f"{job.description}\n{job.requirements}")


def insert_title_words(session: Session, term_ranks: dict[str, MatchRank]) -> None:
    # Sorted, so that concurrent postings lock shared words in the same order.
    if words := sorted(term for term, rank in term_ranks.items() if rank is MatchRank.TITLE_WORD):
        values = [{"word": word, "reversed_word": word[::-1]} for word in words]
        session.execute(insert(TitleWord).prefix_with("IGNORE"), values)


def remove_job_from_index(session: Session, job_id: int) -> None:
    replace_keys(session, job_id, load_job_keys(session, job_id), set())
    session.execute(delete(IndexedJob).filter_by(job_id=job_id))


def index_job(session: Session, job: Job) -> None:
    """Index `job` if it is open, and otherwise remove it from the index. The caller holds the job's row lock."""
    if not job.is_open:
        remove_job_from_index(session, job.id)
        return
    term_ranks = compute_term_ranks(session, job)
    keys = build_job_keys(job, term_ranks)
    replace_keys(session, job.id, load_job_keys(session, job.id), keys)
    insert_title_words(session, term_ranks)
    session.merge(IndexedJob(job_id=job.id, is_stale=False, index_keys=" ".join(sorted(keys))))


def unlist_company_jobs(session: Session, company_id: int) -> None:
    """Remove the "status=open" key of each job of `company_id`. `refresh_search_index` removes the other keys."""
    open_key = build_key(JobField.STATUS, JobStatus.OPEN)
    job_ids = session.scalars(select(IndexedJob.job_id).join(Job).filter_by(company_id=company_id)).all()
    for job_id in job_ids:
        replace_keys(session, job_id, {open_key}, set())
    other_keys = func.replace(IndexedJob.index_keys, open_key, "")
    session.execute(update(IndexedJob).where(IndexedJob.job_id.in_(job_ids)).values(index_keys=other_keys))
