"""What a user's CV contributes to matching, and the weights that jobs and trainings share."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.catalog.models import Industry, Skill
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.cv.models import CvExperience, CvSkill

MAX_MATCH_COUNT = 20
MIN_SCORE = 2
SKILL_POINTS = 2


def load_cv_skill_ids(session: Session, user: User) -> set[str]:
    return set(session.scalars(select(CvSkill.skill_id).filter_by(user_id=user.id)))


def load_cv_skills(session: Session, user: User) -> list[CatalogItem]:
    statement = select(Skill.id, Skill.name).join(CvSkill).where(CvSkill.user_id == user.id).order_by(Skill.name)
    return [CatalogItem.model_validate(row) for row in session.execute(statement)]


def load_cv_industries(session: Session, user: User) -> list[CatalogItem]:
    statement = select(Industry.id, Industry.name).join(CvExperience).where(CvExperience.user_id == user.id)
    return [CatalogItem.model_validate(row) for row in session.execute(statement).unique()]
