"""Keeps the search index equal to the terms of the open jobs."""

from collections.abc import Iterable, Mapping
from typing import NamedTuple

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from jobfinch.catalog.models import Skill
from jobfinch.jobs.models import IndexedJob, Job, JobTerm, MatchRank, TitleWord
from jobfinch.jobs.terms import extract_job_terms

TIERS = [rank.value for rank in MatchRank]


class TermRow(NamedTuple):
    tier: int
    term: str
    match_rank: int


def build_term_rows(ranks: Mapping[str, MatchRank]) -> set[TermRow]:
    return {TermRow(tier, term, rank.value) for term, rank in ranks.items() for tier in TIERS[rank:]}


def get_job_terms(session: Session, job_id: int) -> list[str]:
    """Return the terms under which the job is indexed; a closed job has none."""
    return (session.scalar(select(IndexedJob.terms).where(IndexedJob.job_id == job_id)) or "").split()


def compute_term_ranks(session: Session, job: Job) -> dict[str, MatchRank]:
    # The shared lock makes a concurrent alias change wait, so that its reindexing includes this job.
    skills = select(Skill.name, Skill.aliases).where(Skill.id.in_(job.skill_ids)).with_for_update(read=True)
    skill_labels = [label for name, aliases in session.execute(skills) for label in (name, *aliases)]
    return extract_job_terms(job.title, [job.company.name, *skill_labels], f"{job.description}\n{job.requirements}")


def insert_title_words(session: Session, rows: Iterable[TermRow]) -> None:
    # Sorted, so that concurrent postings lock shared words in the same order.
    words = sorted({row.term for row in rows if row.tier == MatchRank.TITLE_WORD})
    if words:
        values = [{"word": word, "reversed_word": word[::-1]} for word in words]
        session.execute(insert(TitleWord).prefix_with("IGNORE"), values)


def replace_term_rows(session: Session, job_id: int, rows: set[TermRow]) -> None:
    """Write only the difference, because employers' systems resend unchanged jobs."""
    stored_rows = set()
    is_own_row = JobTerm.tier.in_(TIERS) & (JobTerm.job_id == job_id)
    if stored_terms := get_job_terms(session, job_id):
        statement = select(JobTerm.tier, JobTerm.term, JobTerm.match_rank).where(is_own_row)
        stored_rows = {TermRow(*row) for row in session.execute(statement.where(JobTerm.term.in_(stored_terms)))}

    obsolete_terms = {row.term for row in stored_rows - rows}
    if obsolete_terms:
        session.execute(delete(JobTerm).where(is_own_row, JobTerm.term.in_(obsolete_terms)))
    new_rows = sorted(row for row in rows if row not in stored_rows or row.term in obsolete_terms)
    if new_rows:
        session.connection().execute(insert(JobTerm), [{"job_id": job_id, **row._asdict()} for row in new_rows])
        insert_title_words(session, new_rows)


def index_job(session: Session, job: Job) -> None:
    """Index `job` if it is open, and otherwise remove it from the index. The caller holds the job's row lock."""
    ranks = compute_term_ranks(session, job) if job.is_open else {}
    replace_term_rows(session, job.id, build_term_rows(ranks))
    if ranks:
        session.merge(IndexedJob(job_id=job.id, is_stale=False, terms=" ".join(sorted(ranks))))
    else:
        session.execute(delete(IndexedJob).where(IndexedJob.job_id == job.id))
