"""A job's keys in the index: its fields' values, and "java/0" for a term and its best rank."""

from collections.abc import Iterable, Mapping, Sequence
from enum import StrEnum, auto

from jobfinch.index.keys import KeyGroup, build_key_group
from jobfinch.jobs.models import Job
from jobfinch.jobs.terms import MatchRank

RANK_SEPARATOR = "/"


class JobField(StrEnum):
    COMPANY = auto()
    SKILL = auto()
    CATEGORY = auto()
    INDUSTRY = auto()
    REGION = auto()
    TYPE = auto()
    STATUS = auto()
    DEADLINE = auto()


def build_term_key(term: str, rank: MatchRank) -> str:
    return f"{term}{RANK_SEPARATOR}{rank}"


def build_term_group(term: str, max_rank: MatchRank = MatchRank.DESCRIPTION) -> KeyGroup:
    return [build_term_key(term, rank) for rank in MatchRank if rank <= max_rank]


def extract_key_terms(keys: Iterable[str]) -> list[str]:
    return [key.partition(RANK_SEPARATOR)[0] for key in keys if RANK_SEPARATOR in key]


def get_field_values(job: Job) -> dict[JobField, Sequence[object]]:
    return {
        JobField.COMPANY: [job.company_id],
        JobField.SKILL: job.skill_ids,
        JobField.CATEGORY: [job.category_id] if job.category_id else [],
        JobField.INDUSTRY: [job.industry_id],
        JobField.REGION: [job.region_id],
        JobField.TYPE: [job.type],
        JobField.STATUS: [job.status],
        JobField.DEADLINE: [job.deadline],
    }


def build_job_keys(job: Job, term_ranks: Mapping[str, MatchRank]) -> set[str]:
    field_keys = {key for field, values in get_field_values(job).items() for key in build_key_group(field, values)}
    return field_keys | {build_term_key(term, rank) for term, rank in term_ranks.items()}
