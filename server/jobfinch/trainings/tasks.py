from celery.schedules import crontab

from jobfinch.database import begin_transaction
from jobfinch.task_queue import celery_app
from jobfinch.trainings.indexing import remove_training_from_index
from jobfinch.trainings.listing import load_ended_ids
from jobfinch.trainings.models import Training


@celery_app.task
def remove_ended_trainings_from_index() -> None:
    """Lists exclude these trainings already. Removing them keeps reads from growing with the board's history."""
    with begin_transaction() as session:
        training_ids = load_ended_ids(session)
    for training_id in training_ids:
        with begin_transaction() as session:
            training = session.get(Training, training_id, with_for_update=True)
            if training and training.has_ended:
                remove_training_from_index(session, training)


celery_app.add_periodic_task(crontab(minute=20), remove_ended_trainings_from_index.s())
