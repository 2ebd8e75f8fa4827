from sqlalchemy import func, select

from jobfinch.database import begin_transaction
from jobfinch.index.merging import merge_changes
from jobfinch.index.models import IndexChange
from jobfinch.task_queue import celery_app

CHECK_INTERVAL_SECONDS = 60
# About 250 postings. Fewer would rewrite the large entries more often, and more would slow every read.
MERGE_THRESHOLD = 100_000


@celery_app.task
def merge_index(first_key: str = "") -> None:
    """Merge one batch and enqueue the next, so that other tasks run in between."""
    with begin_transaction() as session:
        next_key = merge_changes(session, first_key)
    if next_key:
        merge_index.delay(next_key)


@celery_app.task
def start_due_merge() -> None:
    with begin_transaction() as session:
        change_count = session.execute(select(func.count()).select_from(IndexChange)).scalar_one()
    if change_count >= MERGE_THRESHOLD:
        merge_index()


celery_app.add_periodic_task(CHECK_INTERVAL_SECONDS, start_due_merge.s(), expires=CHECK_INTERVAL_SECONDS)
