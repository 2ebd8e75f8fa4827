from jobfinch.database import begin_transaction
from jobfinch.index.reading import SELECT_PATTERN, fetch_ids_by_key


def read_index():
    """Return the ids of each key that has any."""
    with begin_transaction() as session:
        return {key: set(ids) for key, ids in fetch_ids_by_key(session, SELECT_PATTERN, pattern="%").items() if ids}


def read_indexed_ids():
    return set().union(*read_index().values())
