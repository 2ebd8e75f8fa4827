"""Which trainings are listed, and in which order: the upcoming ones by start date, then those in progress."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from pyroaring import BitMap
from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.clock import get_board_date
from jobfinch.companies.models import Company
from jobfinch.index.ranking import RecordId, iterate_by_date
from jobfinch.index.reading import load_ids_before_date, load_ids_by_date
from jobfinch.trainings.indexing import TrainingField
from jobfinch.trainings.models import Training

SELECT_SUSPENDED_IDS = select(Training.id).join(Company).where(Company.is_suspended)


class SortKey(NamedTuple):
    has_started: bool
    start_date: date
    training_id: RecordId


@dataclass(frozen=True)
class TrainingListing:
    training_ids: BitMap
    upcoming_ids_by_date: dict[date, BitMap]
    started_ids_by_date: dict[date, BitMap]

    @property
    def upcoming_ids(self) -> BitMap:
        return self.training_ids.difference(*self.started_ids_by_date.values())

    def iterate_in_order(self, training_ids: BitMap, after: SortKey | None = None) -> Iterator[SortKey]:
        for has_started, ids_by_date in [(False, self.upcoming_ids_by_date), (True, self.started_ids_by_date)]:
            if after and has_started < after.has_started:
                continue
            position = (after.start_date, after.training_id) if after and has_started == after.has_started else None
            for start_date, training_id in iterate_by_date(training_ids, ids_by_date, position):
                yield SortKey(has_started, start_date, training_id)


def load_ended_ids(session: Session) -> BitMap:
    return load_ids_before_date(session, TrainingField.END_DATE, get_board_date())


def load_listing(session: Session) -> TrainingListing:
    today = get_board_date()
    ids_by_date = load_ids_by_date(session, TrainingField.START_DATE)
    suspended_ids = BitMap(session.scalars(SELECT_SUSPENDED_IDS))
    return TrainingListing(
        training_ids=BitMap().union(*ids_by_date.values()) - load_ended_ids(session) - suspended_ids,
        upcoming_ids_by_date={start_date: ids for start_date, ids in ids_by_date.items() if start_date >= today},
        started_ids_by_date={start_date: ids for start_date, ids in ids_by_date.items() if start_date < today},
    )
