"""Completes a partly typed query with the titles, skills and companies of the jobs that it matches."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.catalog.models import Skill
from jobfinch.catalog.service import build_match_condition, normalize_name
from jobfinch.companies.models import Company
from jobfinch.jobs.models import Job, JobSkill
from jobfinch.jobs.terms import extract_job_terms
from jobfinch.search.criteria import SearchCriteria
from jobfinch.search.planning import MatchLevel, SearchPlan
from jobfinch.search.schemas import SearchSuggestion

SAMPLE_JOB_COUNT = 60
MAX_TITLE_COUNT = 5
MAX_SKILL_COUNT = 2
MAX_COMPANY_COUNT = 2


def select_most_common(texts: Iterable[str], limit: int) -> list[str]:
    """Return the most frequent of `texts`, shorter first on ties. Texts with the same words count as one."""
    spellings: dict[str, Counter[str]] = {}
    for text, count in Counter(texts).items():
        spellings.setdefault(normalize_name(text), Counter())[text] = count
    keys = sorted(spellings, key=lambda key: (-spellings[key].total(), len(key), key))
    return [spellings[key].most_common(1)[0][0] for key in keys[:limit]]


def suggest_queries(session: Session, criteria: SearchCriteria) -> list[SearchSuggestion]:
    if not criteria.terms:
        return []
    plan = SearchPlan(session, criteria)
    title_job_ids = plan.fetch_newest_ids(MatchLevel.TITLE_PREFIXES, SAMPLE_JOB_COUNT)
    titles = session.scalars(select(Job.title).where(Job.id.in_(title_job_ids))).all()

    job_ids = plan.fetch_newest_ids(MatchLevel.SKILL_OR_COMPANY, SAMPLE_JOB_COUNT)
    skills = select(Skill.name).join_from(JobSkill, Skill).prefix_with("STRAIGHT_JOIN")
    skill_names = session.scalars(
        skills.where(JobSkill.job_id.in_(job_ids), build_match_condition(Skill, criteria.query))
    ).all()
    company_names = session.scalars(select(Company.name).join(Job).where(Job.id.in_(job_ids))).all()
    matching_names = {
        name for name in set(company_names) if extract_job_terms(name, [], "").keys() >= set(criteria.terms)
    }
    company_names = [name for name in company_names if name in matching_names]

    return [
        *(SearchSuggestion(text=text, kind="title") for text in select_most_common(titles, MAX_TITLE_COUNT)),
        *(SearchSuggestion(text=text, kind="skill") for text in select_most_common(skill_names, MAX_SKILL_COUNT)),
        *(SearchSuggestion(text=text, kind="company") for text in select_most_common(company_names, MAX_COMPANY_COUNT)),
    ]
