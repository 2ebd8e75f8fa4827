from importlib import import_module
from pathlib import Path
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

import jobfinch
from jobfinch.database import engine
from jobfinch.models import Base, UtcDateTime


def render_item(_item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `UtcDateTime` as its storage type, so that migrations import no application code."""
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


for models_path in Path(jobfinch.__file__).parent.glob("*/models.py"):
    import_module(f"jobfinch.{models_path.parent.name}.models")

# A caller of Alembic's Python API can pass the engine of another database.
with context.config.attributes.get("engine", engine).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
