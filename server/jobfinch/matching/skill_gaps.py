"""The skills that jobs request and the CV lacks, each with a training that teaches it."""

from collections.abc import Iterator
from itertools import islice

from pyroaring import BitMap
from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.catalog.models import Skill
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.hidden_items.service import load_visible_job_ids
from jobfinch.index.reading import load_field, load_ids_by_value
from jobfinch.jobs.index_keys import JobField
from jobfinch.jobs.service import get_job
from jobfinch.matching.profile import load_cv_skill_ids
from jobfinch.matching.schemas import MissingSkill, SkillGap, SkillSuggestion
from jobfinch.trainings.indexing import TrainingField
from jobfinch.trainings.listing import TrainingListing, load_listing
from jobfinch.trainings.schemas import TrainingSummary
from jobfinch.trainings.service import load_training_summaries

MAX_SUGGESTION_COUNT = 5
SKILLS_PER_BATCH = 100


def find_next_trainings(session: Session, listing: TrainingListing, skill_ids: list[str]) -> dict[str, TrainingSummary]:
    """Map each of `skill_ids` that has an upcoming training to the one that starts first."""
    upcoming_ids = listing.upcoming_ids
    next_ids = {
        skill_id: next(listing.iterate_in_order(training_ids & upcoming_ids)).training_id
        for skill_id, training_ids in load_ids_by_value(session, TrainingField.SKILL, skill_ids).items()
        if training_ids.intersect(upcoming_ids)
    }
    summaries = load_training_summaries(session, list(next_ids.values()))
    return {skill_id: summaries[training_id] for skill_id, training_id in next_ids.items() if training_id in summaries}


def find_skill_gap(session: Session, user: User, job_id: int) -> SkillGap:
    cv_skill_ids = load_cv_skill_ids(session, user)
    skills = [CatalogItem.model_validate(skill) for skill in get_job(session, job_id).skills]
    missing_skills = [skill for skill in skills if skill.id not in cv_skill_ids]
    trainings = find_next_trainings(session, load_listing(session), [skill.id for skill in missing_skills])
    return SkillGap(
        shared_skills=[skill for skill in skills if skill.id in cv_skill_ids],
        missing_skills=[MissingSkill(skill=skill, training=trainings.get(skill.id)) for skill in missing_skills],
    )


def count_related_jobs(session: Session, user: User) -> dict[str, int]:
    """Return, for each skill that the CV lacks, the number of its open jobs that share another skill with the CV."""
    cv_skill_ids = load_cv_skill_ids(session, user)
    job_ids_by_skill = load_field(session, JobField.SKILL)
    related_ids = BitMap().union(*(job_ids_by_skill.pop(skill_id, BitMap()) for skill_id in cv_skill_ids))
    related_ids &= load_visible_job_ids(session, user)
    return {
        skill_id: related_ids.intersection_cardinality(job_ids)
        for skill_id, job_ids in job_ids_by_skill.items()
        if related_ids.intersect(job_ids)
    }


def iterate_taught_skills(session: Session, skill_ids: list[str], training_ids: BitMap) -> Iterator[str]:
    """Yield those of `skill_ids` that one of `training_ids` teaches. The first batch usually suffices."""
    for start_index in range(0, len(skill_ids), SKILLS_PER_BATCH):
        batch = load_ids_by_value(session, TrainingField.SKILL, skill_ids[start_index : start_index + SKILLS_PER_BATCH])
        yield from (skill_id for skill_id, ids in batch.items() if ids.intersect(training_ids))


def suggest_skills(session: Session, user: User) -> list[SkillSuggestion]:
    job_counts = count_related_jobs(session, user)
    ranked_ids = sorted(job_counts, key=lambda skill_id: (-job_counts[skill_id], skill_id))
    listing = load_listing(session)
    skill_ids = list(islice(iterate_taught_skills(session, ranked_ids, listing.upcoming_ids), MAX_SUGGESTION_COUNT))
    names = dict(session.execute(select(Skill.id, Skill.name).where(Skill.id.in_(skill_ids))).all())
    return [
        SkillSuggestion(
            skill=CatalogItem(id=skill_id, name=names[skill_id]), job_count=job_counts[skill_id], training=training
        )
        for skill_id, training in find_next_trainings(session, listing, skill_ids).items()
    ]
