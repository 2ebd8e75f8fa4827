"""The one matching rule: a job matches criteria if it has one value of each of their groups.

`list_criterion_groups` defines the groups. `list_matching_job_ids` finds the jobs of each subscription, and
`find_matching_subscription_ids` the subscriptions of one job. Neither checks that the job is open or not hidden.
"""

from collections.abc import Sequence
from typing import NamedTuple

from pyroaring import BitMap
from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from jobfinch.clock import get_now
from jobfinch.index.keys import KeyGroup, build_key_group
from jobfinch.index.reading import load_entries
from jobfinch.jobs.index_keys import JobField, build_term_group, extract_key_terms, get_field_values
from jobfinch.jobs.indexing import load_job_keys
from jobfinch.jobs.models import Job
from jobfinch.jobs.terms import parse_query_terms
from jobfinch.subscriptions.models import CriterionKind, IndexedCriterion, Subscription
from jobfinch.subscriptions.schemas import SubscriptionCriteria

JOB_FIELD_BY_KIND = {
    CriterionKind.COMPANY: JobField.COMPANY,
    CriterionKind.SKILL: JobField.SKILL,
    CriterionKind.CATEGORY: JobField.CATEGORY,
    CriterionKind.INDUSTRY: JobField.INDUSTRY,
    CriterionKind.REGION: JobField.REGION,
    CriterionKind.TYPE: JobField.TYPE,
}


class CriterionGroup(NamedTuple):
    kind: CriterionKind
    values: Sequence[str | int]


def list_criterion_groups(criteria: Subscription | SubscriptionCriteria) -> list[CriterionGroup]:
    """Return the non-empty groups. Each keyword is a group of its own, because a search requires every word."""
    groups = [
        CriterionGroup(CriterionKind.COMPANY, criteria.company_ids),
        CriterionGroup(CriterionKind.SKILL, criteria.skill_ids),
        CriterionGroup(CriterionKind.CATEGORY, criteria.category_ids),
        CriterionGroup(CriterionKind.INDUSTRY, criteria.industry_ids),
        CriterionGroup(CriterionKind.REGION, criteria.region_ids),
        CriterionGroup(CriterionKind.TYPE, criteria.types),
        *(CriterionGroup(CriterionKind.KEYWORD, [term]) for term in parse_query_terms(criteria.keywords)),
    ]
    return [group for group in groups if group.values]


def convert_to_key_group(group: CriterionGroup) -> KeyGroup:
    if group.kind is CriterionKind.KEYWORD:
        return build_term_group(str(group.values[0]))
    return build_key_group(JOB_FIELD_BY_KIND[group.kind], group.values)


def list_matching_job_ids(
    session: Session, subscriptions: Sequence[Subscription | SubscriptionCriteria], job_ids: BitMap
) -> list[BitMap]:
    """Return, for each of `subscriptions`, those of `job_ids` that match it. Empty criteria match no job."""
    group_lists = [list(map(convert_to_key_group, list_criterion_groups(criteria))) for criteria in subscriptions]
    entries = load_entries(session, [group for groups in group_lists for group in groups])
    return [entries.filter_ids(job_ids, groups) if groups else BitMap() for groups in group_lists]


def index_criteria(subscription: Subscription) -> None:
    """Update the inverted index. Call it after every change to the criteria of `subscription`."""
    groups = list_criterion_groups(subscription)
    subscription.criteria_updated_at = get_now()
    subscription.indexed_criteria = [
        IndexedCriterion(kind=group.kind, value=str(value), group_index=group_index, group_count=len(groups))
        for group_index, group in enumerate(groups)
        for value in group.values
    ]


def find_matching_subscription_ids(session: Session, job: Job) -> list[int]:
    field_values = get_field_values(job)
    values_by_kind = {kind: list(map(str, field_values[field])) for kind, field in JOB_FIELD_BY_KIND.items()}
    values_by_kind[CriterionKind.KEYWORD] = extract_key_terms(load_job_keys(session, job.id))

    entries = select(IndexedCriterion.subscription_id, IndexedCriterion.group_index, IndexedCriterion.group_count)
    matched_entries = union_all(
        *(
            entries.where(IndexedCriterion.kind == kind, IndexedCriterion.value.in_(values))
            for kind, values in values_by_kind.items()
        )
    ).subquery()
    subscription_id, group_index, group_count = matched_entries.c
    has_all_groups = func.count(group_index.distinct()) == func.max(group_count)
    return list(session.scalars(select(subscription_id).group_by(subscription_id).having(has_all_groups)))
