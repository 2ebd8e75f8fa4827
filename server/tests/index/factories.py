from jobfinch.database import begin_transaction
from jobfinch.index.reading import SELECT_RANGE, fetch_ids_by_key
from jobfinch.models import LAST_CHARACTER


def read_index():
    """Return the ids of each key that has any."""
    with begin_transaction() as session:
        ids_by_key = fetch_ids_by_key(session, SELECT_RANGE, start_key="", end_key=LAST_CHARACTER)
    return {key: set(ids) for key, ids in ids_by_key.items() if ids}


def read_indexed_ids():
    return set().union(*read_index().values())
