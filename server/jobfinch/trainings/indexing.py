"""A training's keys in the index."""

from enum import StrEnum

from sqlalchemy.orm import Session

from jobfinch.catalog.words import extract_word_forms
from jobfinch.index.keys import build_key, build_key_group
from jobfinch.index.writing import replace_keys
from jobfinch.trainings.models import Training


class TrainingField(StrEnum):
    WORD = "training.word"
    SKILL = "training.skill"
    FORMAT = "training.format"
    START_DATE = "training.start"
    END_DATE = "training.end"


def store_training_keys(session: Session, training: Training, keys: set[str]) -> None:
    """The caller holds the training's row lock."""
    replace_keys(session, training.id, set(training.index_keys.split()), keys)
    training.index_keys = " ".join(sorted(keys))


def index_training(session: Session, training: Training) -> None:
    keys = {
        *build_key_group(TrainingField.WORD, extract_word_forms(f"{training.title} {training.provider}")),
        *build_key_group(TrainingField.SKILL, training.skill_ids),
        build_key(TrainingField.FORMAT, training.format),
        build_key(TrainingField.START_DATE, training.start_date),
        build_key(TrainingField.END_DATE, training.end_date),
    }
    store_training_keys(session, training, keys)


def remove_training_from_index(session: Session, training: Training) -> None:
    store_training_keys(session, training, set())
