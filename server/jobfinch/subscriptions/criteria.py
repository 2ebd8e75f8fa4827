"""The one matching rule: a job matches criteria if it has one value of each of their groups.

`list_criterion_groups` defines the groups. `build_job_condition` finds the jobs of one subscription, and
`find_matching_subscription_ids` the subscriptions of one job. Neither checks that the job is open or not hidden.
"""

from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, and_, false, func, select, union_all
from sqlalchemy.orm import InstrumentedAttribute, Session

from jobfinch.clock import get_now
from jobfinch.jobs.indexing import get_job_terms
from jobfinch.jobs.models import Job, JobSkill
from jobfinch.jobs.terms import build_term_condition, parse_query_terms
from jobfinch.subscriptions.models import CriterionKind, IndexedCriterion, Subscription
from jobfinch.subscriptions.schemas import SubscriptionCriteria

JOB_COLUMN_BY_KIND: dict[CriterionKind, InstrumentedAttribute[Any]] = {
    CriterionKind.COMPANY: Job.company_id,
    CriterionKind.CATEGORY: Job.category_id,
    CriterionKind.INDUSTRY: Job.industry_id,
    CriterionKind.REGION: Job.region_id,
    CriterionKind.TYPE: Job.type,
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


def build_group_condition(group: CriterionGroup) -> ColumnElement[bool]:
    if group.kind is CriterionKind.KEYWORD:
        return build_term_condition(str(group.values[0]))
    if group.kind is CriterionKind.SKILL:
        return Job.id.in_(select(JobSkill.job_id).where(JobSkill.skill_id.in_(group.values)).correlate(None))
    return JOB_COLUMN_BY_KIND[group.kind].in_(group.values)


def build_job_condition(criteria: Subscription | SubscriptionCriteria) -> ColumnElement[bool]:
    """Return the condition on `Job` that it matches `criteria`. Empty criteria match no job."""
    groups = list_criterion_groups(criteria)
    return and_(*map(build_group_condition, groups)) if groups else false()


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
    value_conditions: dict[CriterionKind, ColumnElement[bool]] = {
        CriterionKind.KEYWORD: IndexedCriterion.value.in_(get_job_terms(session, job.id)),
        CriterionKind.SKILL: IndexedCriterion.value.in_(job.skill_ids),
    }
    for kind, column in JOB_COLUMN_BY_KIND.items():
        if (value := getattr(job, column.key)) is not None:
            value_conditions[kind] = IndexedCriterion.value == str(value)

    entries = select(IndexedCriterion.subscription_id, IndexedCriterion.group_index, IndexedCriterion.group_count)
    matched_entries = union_all(
        *(entries.where(IndexedCriterion.kind == kind, condition) for kind, condition in value_conditions.items())
    ).subquery()
    subscription_id, group_index, group_count = matched_entries.c
    has_all_groups = func.count(group_index.distinct()) == func.max(group_count)
    return list(session.scalars(select(subscription_id).group_by(subscription_id).having(has_all_groups)))
