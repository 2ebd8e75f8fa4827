from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.index.models import IndexChange

INSERT_CHANGE = insert(IndexChange)
UPSERT_CHANGE = INSERT_CHANGE.on_duplicate_key_update(is_added=INSERT_CHANGE.inserted.is_added)


def replace_keys(session: Session, record_id: int, old_keys: set[str], new_keys: set[str]) -> None:
    """Write only the difference, because employers' systems resend unchanged records."""
    if changed_keys := sorted(old_keys ^ new_keys):
        rows = [{"key": key, "record_id": record_id, "is_added": key in new_keys} for key in changed_keys]
        session.connection().execute(UPSERT_CHANGE, rows)
