"""What a user's CV contributes to matching, and the weights that jobs and trainings share."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.cv.models import CvExperience, CvSkill

MAX_MATCH_COUNT = 20
SKILL_POINTS = 2


def load_cv_skill_ids(session: Session, user: User) -> set[str]:
    return set(session.scalars(select(CvSkill.skill_id).filter_by(user_id=user.id)))


def load_cv_industry_ids(session: Session, user: User) -> set[str]:
    industry_ids = session.scalars(select(CvExperience.industry_id).filter_by(user_id=user.id))
    return {industry_id for industry_id in industry_ids if industry_id}
