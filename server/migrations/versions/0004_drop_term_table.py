"""Drop what the previous revision has converted.

MySQL cannot roll back a change of schema, so each step is skipped if an interrupted run has done it.
"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def has_index(table_name: str, index_name: str) -> bool:
    return sa.inspect(op.get_bind()).has_index(table_name, index_name)


def create_index(table_name: str, *column_names: str) -> None:
    index_name = "_".join(["ix", table_name, *column_names])
    if not has_index(table_name, index_name):
        op.create_index(index_name, table_name, list(column_names))


def drop_index(table_name: str, index_name: str) -> None:
    if has_index(table_name, index_name):
        op.drop_index(index_name, table_name)


def drop_column(table_name: str, column_name: str) -> None:
    if any(column["name"] == column_name for column in sa.inspect(op.get_bind()).get_columns(table_name)):
        op.drop_column(table_name, column_name)


def upgrade() -> None:
    op.drop_table("job_terms", if_exists=True)
    drop_column("indexed_jobs", "terms")
    drop_column("companies", "search_text")
    drop_column("trainings", "search_text")

    # Each foreign key needs its new index before the old one can be dropped.
    create_index("jobs", "industry_id")
    create_index("jobs", "region_id")
    create_index("jobs", "status", "deadline")
    create_index("search_words", "record_id")
    create_index("users", "time_zone")
    for suffix in ("open", "region", "industry", "type", "company_id_status_deadline"):
        drop_index("jobs", f"ix_jobs_{suffix}")
    drop_index("trainings", "ix_trainings_start_date")
    drop_index("trainings", "ix_trainings_end_date")
