"""Orders a set of ids by age, date or score, without visiting each id."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from datetime import date
from typing import Annotated

from pydantic import Field
from pyroaring import BitMap

# The type of an id in a client's cursor. A bitmap holds only 32-bit values.
RecordId = Annotated[int, Field(gt=0, lt=2**31)]
IdsByScore = dict[int, BitMap]


def list_newest_ids(ids: BitMap, limit: int, before_id: int | None = None) -> list[int]:
    """Return the highest ids below `before_id`, in descending order. Ids follow the order of posting."""
    older_count = ids.range_cardinality(0, before_id) if before_id else len(ids)
    return [ids[older_count - 1 - offset] for offset in range(min(limit, older_count))]


def iterate_by_date(
    ids: BitMap, ids_by_date: Mapping[date, BitMap], after: tuple[date, int] | None = None
) -> Iterator[tuple[date, int]]:
    """Yield each of `ids` with its date, in ascending order of the pairs that follow `after`."""
    last_date, last_id = after or (date.min, 0)
    for current_date in sorted(ids_by_date):
        if current_date >= last_date:
            first_id = last_id + 1 if current_date == last_date else 0
            for record_id in (ids & ids_by_date[current_date]).iter_equal_or_larger(first_id):
                yield current_date, record_id


def add_points(ids_by_score: IdsByScore, awards: Iterable[tuple[BitMap, int]]) -> IdsByScore:
    """Each of `awards` is a set of ids, and the points that each of those ids gains."""
    for awarded_ids, points in awards:
        updated: IdsByScore = defaultdict(BitMap)
        for score, ids in ids_by_score.items():
            updated[score] |= ids - awarded_ids
            updated[score + points] |= ids & awarded_ids
        ids_by_score = {score: ids for score, ids in updated.items() if ids}
    return ids_by_score


def remove_low_scores(ids_by_score: IdsByScore, min_score: int) -> IdsByScore:
    return {score: ids for score, ids in ids_by_score.items() if score >= min_score}


def select_top_scores(ids_by_score: IdsByScore, limit: int) -> dict[int, int]:
    """Return the best `limit` ids with their scores: highest first, and newer first on ties."""
    scores: dict[int, int] = {}
    for score in sorted(ids_by_score, reverse=True):
        scores |= dict.fromkeys(list_newest_ids(ids_by_score[score], limit - len(scores)), score)
    return scores
