"""The skills that jobs request and the CV lacks, each with a training that teaches it."""

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.catalog.models import Skill
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.hidden_items.conditions import build_visible_condition
from jobfinch.jobs.models import Job, JobSkill
from jobfinch.jobs.service import get_job
from jobfinch.matching.profile import load_cv_skill_ids
from jobfinch.matching.schemas import MissingSkill, SkillGap, SkillSuggestion
from jobfinch.trainings.models import Training, TrainingSkill
from jobfinch.trainings.schemas import TrainingSummary
from jobfinch.trainings.service import IS_UPCOMING, SELECT_SUMMARIES

MAX_SUGGESTION_COUNT = 5
# A common skill relates a CV to much of the board. Counting only the newest jobs bounds the work.
MAX_RELATED_JOB_COUNT = 1000


def find_next_trainings(session: Session, skill_ids: list[str]) -> dict[str, TrainingSummary]:
    """Map each of `skill_ids` that has an upcoming training to the one that starts first."""
    position = func.row_number().over(partition_by=TrainingSkill.skill_id, order_by=(Training.start_date, Training.id))
    offers = (
        select(TrainingSkill, position.label("position"))
        .join(Training)
        .where(TrainingSkill.skill_id.in_(skill_ids), IS_UPCOMING)
        .subquery()
    )
    statement = SELECT_SUMMARIES.add_columns(offers.c.skill_id).join(offers).where(offers.c.position == 1)
    return {skill_id: TrainingSummary.model_validate(training) for training, skill_id in session.execute(statement)}


def find_skill_gap(session: Session, user: User, job_id: int) -> SkillGap:
    cv_skill_ids = load_cv_skill_ids(session, user)
    skills = [CatalogItem.model_validate(skill) for skill in get_job(session, job_id).skills]
    missing_skills = [skill for skill in skills if skill.id not in cv_skill_ids]
    trainings = find_next_trainings(session, [skill.id for skill in missing_skills])
    return SkillGap(
        shared_skills=[skill for skill in skills if skill.id in cv_skill_ids],
        missing_skills=[MissingSkill(skill=skill, training=trainings.get(skill.id)) for skill in missing_skills],
    )


def select_skill_demand(user: User, cv_skill_ids: set[str]) -> Select[str, int]:
    """Return each skill id with the number of open jobs that request it and share a skill with the CV."""
    related_jobs = (
        select(JobSkill.job_id)
        .distinct()
        .where(JobSkill.skill_id.in_(cv_skill_ids))
        .order_by(JobSkill.job_id.desc())
        .limit(MAX_RELATED_JOB_COUNT)
        .subquery()
    )
    return (
        select(JobSkill.skill_id, func.count().label("job_count"))
        .join_from(related_jobs, Job)
        .join(JobSkill)
        .where(Job.is_open, build_visible_condition(user.id))
        .group_by(JobSkill.skill_id)
    )


def suggest_skills(session: Session, user: User) -> list[SkillSuggestion]:
    cv_skill_ids = load_cv_skill_ids(session, user)
    demand = select_skill_demand(user, cv_skill_ids).subquery()
    is_taught = exists().where(
        TrainingSkill.skill_id == Skill.id, TrainingSkill.training_id == Training.id, IS_UPCOMING
    )
    rows = session.execute(
        select(Skill.id, Skill.name, demand.c.job_count)
        # With the sorted counts as the outer table, trainings are looked up only until the limit is reached.
        .prefix_with("STRAIGHT_JOIN")
        .join_from(demand, Skill)
        .where(Skill.id.not_in(cv_skill_ids), is_taught)
        .order_by(demand.c.job_count.desc(), demand.c.skill_id)
        .limit(MAX_SUGGESTION_COUNT)
    ).all()
    trainings = find_next_trainings(session, [row.id for row in rows])
    return [
        SkillSuggestion(skill=CatalogItem.model_validate(row), job_count=row.job_count, training=trainings[row.id])
        for row in rows
        if row.id in trainings
    ]
