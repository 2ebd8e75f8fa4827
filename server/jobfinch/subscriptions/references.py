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


# The records of each ids field, by id.
References = dict[str, dict[Any, Any]]


def load_references(session: Session, subscriptions: Sequence[Subscription | SubscriptionCriteria]) -> References:
    references: References = {}
    for ids_field, _records_field, model in REFERENCE_FIELDS:
        ids = [record_id for subscription in subscriptions for record_id in getattr(subscription, ids_field)]
        references[ids_field] = (
            dict(session.execute(select(model.id, model).where(model.id.in_(ids))).all()) if ids else {}
        )
    return references


def validate_references(criteria: SubscriptionCriteria, references: References) -> None:
    for ids_field, records in references.items():
        if unknown_ids := sorted(getattr(criteria, ids_field) - records.keys()):
            raise InvalidInputError(
                "unknown_id",
                f"{to_camel(ids_field)} holds unknown ids: {unknown_ids}",
                {to_camel(ids_field): "One of your choices is no longer available."},
            )


def build_subscription_detail(subscription: Subscription, references: References) -> SubscriptionDetail:
    detail = dict(SubscriptionRecord.model_validate(subscription))
    for ids_field, records_field, _model in REFERENCE_FIELDS:
        detail[records_field] = [references[ids_field][record_id] for record_id in detail[ids_field]]
    return SubscriptionDetail.model_validate(detail)


def describe_subscriptions(session: Session, subscriptions: Sequence[Subscription]) -> list[SubscriptionDetail]:
    references = load_references(session, subscriptions)
    return [build_subscription_detail(subscription, references) for subscription in subscriptions]
