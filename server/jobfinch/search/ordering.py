"""Lists the next matches of a search in each sort order."""

from datetime import date
from itertools import islice
from typing import NamedTuple

from pyroaring import BitMap
from sqlalchemy.orm import Session

from jobfinch.index.ranking import RecordId, iterate_by_date, list_newest_ids
from jobfinch.index.reading import load_ids_by_date
from jobfinch.jobs.index_keys import JobField
from jobfinch.search.matches import MatchLevel, QueryMatches
from jobfinch.search.schemas import JobSort


class SortKey(NamedTuple):
    """A job's position in the results. A field that the sort order does not use keeps its default."""

    job_id: RecordId
    level: MatchLevel = MatchLevel.TITLE_WORDS
    deadline: date = date.min


def list_best_matches(matches: QueryMatches, after: SortKey | None, limit: int) -> list[SortKey]:
    sort_keys: list[SortKey] = []
    better_ids = BitMap()
    for level in MatchLevel:
        level_ids = matches.filter_by_level(level) - better_ids
        better_ids |= level_ids
        if after and level < after.level:
            continue
        before_id = after.job_id if after and level == after.level else None
        sort_keys += [
            SortKey(job_id, level) for job_id in list_newest_ids(level_ids, limit - len(sort_keys), before_id)
        ]
        if len(sort_keys) == limit:
            break
    return sort_keys


def list_newest(job_ids: BitMap, after: SortKey | None, limit: int) -> list[SortKey]:
    return [SortKey(job_id) for job_id in list_newest_ids(job_ids, limit, after.job_id if after else None)]


def list_closing_soon(session: Session, job_ids: BitMap, after: SortKey | None, limit: int) -> list[SortKey]:
    position = (after.deadline, after.job_id) if after else None
    pairs = iterate_by_date(job_ids, load_ids_by_date(session, JobField.DEADLINE), position)
    return [SortKey(job_id, deadline=deadline) for deadline, job_id in islice(pairs, limit)]


def list_sort_keys(
    session: Session, matches: QueryMatches, sort: JobSort, after: SortKey | None, limit: int
) -> list[SortKey]:
    match sort:
        case JobSort.BEST_MATCH:
            return list_best_matches(matches, after, limit)
        case JobSort.NEWEST:
            return list_newest(matches.job_ids, after, limit)
        case JobSort.CLOSING_SOON:
            return list_closing_soon(session, matches.job_ids, after, limit)
