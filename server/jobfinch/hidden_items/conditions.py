"""Query conditions that apply a user's hidden items. Each id is a value or a column of the enclosing query."""

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from jobfinch.hidden_items.models import HiddenItem
from jobfinch.jobs.models import Job

UserId = str | SQLColumnExpression[str]
ItemId = int | SQLColumnExpression[int]


def build_hidden_job_condition(user_id: UserId, job_id: ItemId = Job.id) -> ColumnElement[bool]:
    return exists().where(HiddenItem.user_id == user_id, HiddenItem.job_id == job_id).correlate_except(HiddenItem)


def build_hidden_company_condition(user_id: UserId, company_id: ItemId = Job.company_id) -> ColumnElement[bool]:
    is_hidden = exists().where(HiddenItem.user_id == user_id, HiddenItem.company_id == company_id)
    return is_hidden.correlate_except(HiddenItem)


def build_visible_condition(
    user_id: UserId, job_id: ItemId = Job.id, company_id: ItemId = Job.company_id
) -> ColumnElement[bool]:
    """Return the condition that the user has hidden neither the job nor its company."""
    return ~build_hidden_job_condition(user_id, job_id) & ~build_hidden_company_condition(user_id, company_id)
