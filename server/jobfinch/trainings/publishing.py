"""An employer's writes to its own trainings."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.catalog.models import Region, Skill
from jobfinch.catalog.service import lock_skills, validate_catalog_ids
from jobfinch.companies.models import Company
from jobfinch.companies.service import lock_company
from jobfinch.errors import NotFoundError
from jobfinch.trainings.indexing import index_training, remove_training_from_index
from jobfinch.trainings.models import Training
from jobfinch.trainings.schemas import TrainingInput


def find_training_for_update(session: Session, company: Company, external_id: str) -> Training | None:
    # A training that does not exist yet has no row to lock, so concurrent writes queue on the company's.
    lock_company(session, company)
    return session.scalar(select(Training).filter_by(company_id=company.id, external_id=external_id).with_for_update())


def upsert_training(session: Session, company: Company, external_id: str, fields: TrainingInput) -> Training:
    validate_catalog_ids(session, {"regionId": (Region, [fields.region_id]), "skillIds": (Skill, fields.skill_ids)})
    training = find_training_for_update(session, company, external_id)
    skills = lock_skills(session, fields.skill_ids)
    if training is None:
        training = Training(company_id=company.id, external_id=external_id)
    for field_name, value in fields.model_dump(exclude={"skill_ids", "register_url"}, by_alias=False).items():
        setattr(training, field_name, value)
    training.register_url = str(fields.register_url)
    training.skills = skills
    session.add(training)
    session.flush()
    index_training(session, training)
    return training


def delete_training(session: Session, company: Company, external_id: str) -> None:
    training = find_training_for_update(session, company, external_id)
    if training is None:
        raise NotFoundError("Training", external_id)
    remove_training_from_index(session, training)
    session.delete(training)
