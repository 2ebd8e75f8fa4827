import uuid

from sqlalchemy import select

from jobfinch.database import begin_transaction


def get_catalog_id(model, name):
    """Return the id of the `model` entry called `name`, creating the entry if needed."""
    with begin_transaction() as session:
        entry = session.scalar(select(model).where(model.name == name))
        if entry is None:
            entry = model(id=uuid.uuid4().hex, name=name)
            session.add(entry)
    return entry.id
