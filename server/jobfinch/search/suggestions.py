"""Completes a partly typed query with the titles, skills and companies of the jobs that it matches."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.catalog.models import Skill
from jobfinch.catalog.service import build_match_condition, normalize_name
from jobfinch.companies.models import Company
from jobfinch.index.ranking import list_newest_ids
from jobfinch.jobs.models import Job, JobSkill
from jobfinch.jobs.terms import extract_job_terms
from jobfinch.search.criteria import SearchCriteria, load_filtered_job_ids
from jobfinch.search.matches import MatchLevel, find_matches
from jobfinch.search.schemas import SearchSuggestion

SAMPLE_JOB_COUNT = 60
MAX_TITLE_COUNT = 5
MAX_SKILL_COUNT = 2
MAX_COMPANY_COUNT = 2

SELECT_JOB_NAMES = select(Job.id, Job.title, Company.name).join(Company).where(Job.id.in_(bindparam("job_ids")))
SKILL_COUNTS = (
    select(JobSkill.skill_id, func.count().label("job_count"))
    .where(JobSkill.job_id.in_(bindparam("job_ids")))
    .group_by(JobSkill.skill_id)
    .subquery()
)
SELECT_SKILL_COUNTS = select(Skill.name, SKILL_COUNTS.c.job_count).join_from(SKILL_COUNTS, Skill)


def select_most_common(texts: Iterable[str], limit: int) -> list[str]:
    """Return the most frequent of `texts`, shorter first on ties. Texts with the same words count as one."""
    spellings: dict[str, Counter[str]] = {}
    for text, count in Counter(texts).items():
        spellings.setdefault(normalize_name(text), Counter())[text] = count
    keys = sorted(spellings, key=lambda key: (-spellings[key].total(), len(key), key))
    return [spellings[key].most_common(1)[0][0] for key in keys[:limit]]


def list_matching_skill_names(session: Session, job_ids: list[int], query: str) -> list[str]:
    """Return each skill that completes `query` once for each of `job_ids` that has it."""
    statement = SELECT_SKILL_COUNTS.where(build_match_condition(Skill, query))
    return [name for name, job_count in session.execute(statement, {"job_ids": job_ids}) for _ in range(job_count)]


def filter_company_names(names: list[str], terms: list[str]) -> list[str]:
    matching_names = {name for name in set(names) if extract_job_terms(name, [], "").keys() >= set(terms)}
    return [name for name in names if name in matching_names]


def suggest_queries(session: Session, criteria: SearchCriteria, user: User | None) -> list[SearchSuggestion]:
    matches = find_matches(session, criteria.query, load_filtered_job_ids(session, criteria, user))
    if not (matches.terms and matches.job_ids):
        return []
    title_job_ids = list_newest_ids(matches.filter_by_level(MatchLevel.TITLE_PREFIXES), SAMPLE_JOB_COUNT)
    job_ids = list_newest_ids(matches.filter_by_level(MatchLevel.SKILL_OR_COMPANY), SAMPLE_JOB_COUNT)
    rows = session.execute(SELECT_JOB_NAMES, {"job_ids": list({*title_job_ids, *job_ids})}).all()

    titles = [title for job_id, title, _name in rows if job_id in title_job_ids]
    skill_names = list_matching_skill_names(session, job_ids, criteria.query)
    company_names = filter_company_names([name for job_id, _title, name in rows if job_id in job_ids], matches.terms)
    return [
        *(SearchSuggestion(text=text, kind="title") for text in select_most_common(titles, MAX_TITLE_COUNT)),
        *(SearchSuggestion(text=text, kind="skill") for text in select_most_common(skill_names, MAX_SKILL_COUNT)),
        *(SearchSuggestion(text=text, kind="company") for text in select_most_common(company_names, MAX_COMPANY_COUNT)),
    ]
