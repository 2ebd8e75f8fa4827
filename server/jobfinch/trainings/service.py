"""Reads the trainings that job seekers see."""

from collections.abc import Iterable
from datetime import date

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, select, tuple_
from sqlalchemy.orm import Session, joinedload, undefer_group

from jobfinch.catalog.models import Skill
from jobfinch.companies.models import Company
from jobfinch.companies.word_search import build_search_condition
from jobfinch.errors import NotFoundError
from jobfinch.pagination import Page, PageRequest
from jobfinch.trainings.models import Training, TrainingFormat, TrainingSkill
from jobfinch.trainings.schemas import TrainingSummary

LIST_ORDER = (Training.has_started, Training.start_date, Training.id)
TRAINING_CURSOR = TypeAdapter(tuple[bool, date, int])

HAS_ACTIVE_PUBLISHER = Training.company_id.not_in(select(Company.id).where(Company.is_suspended))
IS_LISTED = ~Training.has_ended & HAS_ACTIVE_PUBLISHER
IS_UPCOMING = ~Training.has_started & HAS_ACTIVE_PUBLISHER

SELECT_SUMMARIES = select(Training).options(joinedload(Training.region))


def build_word_condition(pattern: str) -> ColumnElement[bool]:
    ids_with_skill = select(TrainingSkill.training_id).join(Skill).where(Skill.search_text.like(pattern))
    return Training.search_text.like(pattern) | Training.id.in_(ids_with_skill)


def fetch_upcoming_keys(
    session: Session, statement: Select[bool, date, int], last_key: tuple[bool, date, int] | None, limit: int
) -> list[Row[bool, date, int]]:
    """Read only the upcoming trainings, whose order is that of an index. `LIST_ORDER` sorts every training."""
    has_started, start_date, _id = last_key or (False, date.min, 0)
    if has_started:
        return []
    statement = statement.where(~Training.has_started, Training.start_date >= start_date)
    return list(session.execute(statement.order_by(Training.start_date, Training.id).limit(limit)))


def list_trainings(
    session: Session, query: str, formats: list[TrainingFormat], page: PageRequest
) -> Page[TrainingSummary]:
    statement = select(*LIST_ORDER).where(IS_LISTED, build_search_condition(query, build_word_condition))
    if formats:
        statement = statement.where(Training.format.in_(formats))
    if last_key := page.decode_cursor(TRAINING_CURSOR):
        statement = statement.where(tuple_(*LIST_ORDER) > last_key)
    # A search is faster as a table scan, since a rare word would make the index lead to every row.
    rows = [] if query.strip() else fetch_upcoming_keys(session, statement, last_key, page.row_limit)
    if len(rows) < page.row_limit:
        rows = list(session.execute(statement.order_by(*LIST_ORDER).limit(page.row_limit)))
    rows, next_page = page.split_rows(rows, tuple)
    summaries = load_training_summaries(session, [row.id for row in rows])
    return Page(items=[summaries[row.id] for row in rows if row.id in summaries], next_page=next_page)


def load_training_summaries(session: Session, training_ids: Iterable[int]) -> dict[int, TrainingSummary]:
    """Return the summaries by id. A training that a concurrent request deleted is absent."""
    trainings = session.scalars(SELECT_SUMMARIES.where(Training.id.in_(training_ids)))
    return {training.id: TrainingSummary.model_validate(training) for training in trainings}


def get_training(session: Session, training_id: int) -> Training:
    """Return an ended training too, so that an old link can say that it has ended."""
    statement = SELECT_SUMMARIES.options(undefer_group("detail")).where(
        Training.id == training_id, HAS_ACTIVE_PUBLISHER
    )
    training = session.scalar(statement)
    if training is None:
        raise NotFoundError("Training", training_id)
    return training
