"""Reads the trainings that job seekers see."""

from itertools import islice

from pydantic import TypeAdapter
from pyroaring import BitMap
from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, undefer_group

from jobfinch.catalog.models import SearchWord, Skill
from jobfinch.catalog.word_search import QueryWord, parse_query_words, select_word_rows
from jobfinch.companies.models import Company
from jobfinch.errors import NotFoundError
from jobfinch.index.reading import load_field, load_ids, load_ids_by_value
from jobfinch.pagination import Page, PageRequest
from jobfinch.trainings.indexing import TrainingField
from jobfinch.trainings.listing import SortKey, load_listing
from jobfinch.trainings.models import Training, TrainingFormat
from jobfinch.trainings.schemas import TrainingSummary

TRAINING_CURSOR = TypeAdapter(SortKey)

SELECT_SUMMARIES = select(Training).options(joinedload(Training.region))


def load_ids_with_word(session: Session, word: QueryWord) -> BitMap:
    if word.is_prefix:
        return BitMap().union(*load_field(session, TrainingField.WORD, word.text).values())
    return load_ids(session, TrainingField.WORD, [word.text])


def filter_by_query(session: Session, training_ids: BitMap, query: str) -> BitMap:
    """Keep the trainings that have each word of `query` in the title, the provider or a skill."""
    words = parse_query_words(query)
    if not words:
        return BitMap() if query.strip() else training_ids
    word_flags = [word.build_condition(SearchWord.word).label(None) for word in words]
    skill_rows = session.execute(
        select_word_rows(Skill, words).with_only_columns(SearchWord.record_id, *word_flags)
    ).all()
    ids_by_skill = load_ids_by_value(session, TrainingField.SKILL, [row.record_id for row in skill_rows])
    for word_index, word in enumerate(words):
        skill_id_sets = [ids_by_skill[skill_id] for skill_id, *flags in skill_rows if flags[word_index]]
        training_ids = training_ids & load_ids_with_word(session, word).union(*skill_id_sets)
    return training_ids


def list_trainings(
    session: Session, query: str, formats: list[TrainingFormat], page: PageRequest
) -> Page[TrainingSummary]:
    listing = load_listing(session)
    training_ids = filter_by_query(session, listing.training_ids, query)
    if formats:
        training_ids &= load_ids(session, TrainingField.FORMAT, formats)
    sort_keys = listing.iterate_in_order(training_ids, page.decode_cursor(TRAINING_CURSOR))
    page_keys, next_page = page.split_rows(list(islice(sort_keys, page.row_limit)), tuple)
    summaries = load_training_summaries(session, [sort_key.training_id for sort_key in page_keys])
    return Page(items=list(summaries.values()), next_page=next_page)


def load_training_summaries(session: Session, training_ids: list[int]) -> dict[int, TrainingSummary]:
    """Return the summaries by id, in the same order. A training that a concurrent request deleted is absent."""
    trainings = session.scalars(SELECT_SUMMARIES.where(Training.id.in_(training_ids)))
    ordered_trainings = sorted(trainings, key=lambda training: training_ids.index(training.id))
    return {training.id: TrainingSummary.model_validate(training) for training in ordered_trainings}


def get_training(session: Session, training_id: int) -> Training:
    """Return an ended training too, so that an old link can say that it has ended."""
    statement = SELECT_SUMMARIES.options(undefer_group("detail")).join(Company)
    training = session.scalar(statement.where(Training.id == training_id, ~Company.is_suspended))
    if training is None:
        raise NotFoundError("Training", training_id)
    return training
