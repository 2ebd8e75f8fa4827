"""Resolves the company and catalog ids that subscriptions store."""

from collections.abc import Sequence
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.catalog.models import CatalogEntry, Category, Industry, Region, Skill
from jobfinch.companies.models import Company
from jobfinch.errors import InvalidInputError
from jobfinch.subscriptions.models import Subscription
from jobfinch.subscriptions.schemas import SubscriptionCriteria, SubscriptionDetail, SubscriptionRecord

# The field that holds the ids, the field of SubscriptionDetail that holds their records, and the records' model.
REFERENCE_FIELDS: list[tuple[str, str, type[Company] | type[CatalogEntry]]] = [
    ("company_ids", "companies", Company),
    ("skill_ids", "skills", Skill),
    ("category_ids", "categories", Category),
    ("industry_ids", "industries", Industry),
    ("region_ids", "regions", Region),
]


def load_records(session: Session, model: type[Company] | type[CatalogEntry], ids: list[Any]) -> dict[Any, Any]:
    return dict(session.execute(select(model.id, model).where(model.id.in_(ids))).all()) if ids else {}


def validate_references(session: Session, criteria: SubscriptionCriteria) -> None:
    for ids_field, _records_field, model in REFERENCE_FIELDS:
        ids = getattr(criteria, ids_field)
        if unknown_ids := sorted(ids - load_records(session, model, ids).keys()):
            raise InvalidInputError(
                "unknown_id",
                f"{to_camel(ids_field)} holds unknown ids: {unknown_ids}",
                {to_camel(ids_field): "One of your choices is no longer available."},
            )


def describe_subscriptions(session: Session, subscriptions: Sequence[Subscription]) -> list[SubscriptionDetail]:
    details = [dict(SubscriptionRecord.model_validate(subscription)) for subscription in subscriptions]
    for ids_field, records_field, model in REFERENCE_FIELDS:
        records = load_records(session, model, [record_id for detail in details for record_id in detail[ids_field]])
        for detail in details:
            detail[records_field] = [records[record_id] for record_id in detail[ids_field]]
    return [SubscriptionDetail.model_validate(detail) for detail in details]


def describe_subscription(session: Session, subscription: Subscription) -> SubscriptionDetail:
    return describe_subscriptions(session, [subscription])[0]
