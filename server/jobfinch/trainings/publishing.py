"""An employer's writes to its own trainings."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.catalog.models import Region, Skill
from jobfinch.companies.models import Company
from jobfinch.errors import InvalidInputError, NotFoundError
from jobfinch.trainings.models import Training
from jobfinch.trainings.schemas import TrainingInput


def find_training_for_update(session: Session, company: Company, external_id: str) -> Training | None:
    # A training that does not exist yet has no row to lock, so concurrent writes queue on the company's.
    session.execute(select(Company.id).where(Company.id == company.id).with_for_update())
    return session.scalar(select(Training).filter_by(company_id=company.id, external_id=external_id))


def upsert_training(session: Session, company: Company, external_id: str, fields: TrainingInput) -> Training:
    skills = list(session.scalars(select(Skill).where(Skill.id.in_(fields.skill_ids))))
    if unknown_ids := set(fields.skill_ids) - {skill.id for skill in skills}:
        raise InvalidInputError("invalid_input", f"Unknown skillIds {sorted(unknown_ids)}", {"skillIds": "Unknown id"})
    if fields.region_id is not None and session.get(Region, fields.region_id) is None:
        raise InvalidInputError("invalid_input", f"Unknown regionId {fields.region_id!r}", {"regionId": "Unknown id"})

    training = find_training_for_update(session, company, external_id)
    if training is None:
        training = Training(company_id=company.id, external_id=external_id)
    for field_name, value in fields.model_dump(exclude={"skill_ids", "register_url"}, by_alias=False).items():
        setattr(training, field_name, value)
    training.register_url = str(fields.register_url)
    training.skills = skills
    session.add(training)
    session.flush()
    return training


def delete_training(session: Session, company: Company, external_id: str) -> None:
    training = find_training_for_update(session, company, external_id)
    if training is None:
        raise NotFoundError("Training", external_id)
    session.delete(training)
