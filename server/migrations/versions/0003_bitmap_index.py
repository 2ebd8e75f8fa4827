"""Build an index of bitmaps over jobs and trainings, and a table of the words of catalogs and companies.

This only adds data, so it can run again after an interruption. The next revision drops its sources.
"""

import json
from collections import defaultdict
from collections.abc import Iterable, Mapping
from itertools import islice

import sqlalchemy as sa
from alembic import op
from pyroaring import BitMap
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"

BATCH_SIZE = 1000
RANK_COUNT = 4

# The table, id column and value column of each field.
INDEXED_JOBS = "indexed_jobs JOIN jobs ON jobs.id = job_id"
JOB_FIELDS = {
    "company": (INDEXED_JOBS, "job_id", "company_id"),
    "skill": ("indexed_jobs JOIN job_skills USING (job_id)", "job_id", "skill_id"),
    "category": (INDEXED_JOBS, "job_id", "category_id"),
    "industry": (INDEXED_JOBS, "job_id", "industry_id"),
    "region": (INDEXED_JOBS, "job_id", "region_id"),
    "type": (INDEXED_JOBS, "job_id", "type"),
    "status": (INDEXED_JOBS, "job_id", "status"),
    "deadline": (INDEXED_JOBS, "job_id", "deadline"),
}
TRAINING_FIELDS = {
    "training.skill": ("training_skills", "training_id", "skill_id"),
    "training.format": ("trainings", "id", "format"),
    "training.start": ("trainings", "id", "start_date"),
    "training.end": ("trainings", "id", "end_date"),
}

IdsByKey = dict[str, BitMap]


def create_exact_string_type(length: int) -> mysql.VARCHAR:
    return mysql.VARCHAR(length, charset="utf8mb4", collation="utf8mb4_bin")


def create_index_tables() -> None:
    op.create_table(
        "search_words",
        sa.Column("table_name", create_exact_string_type(32), primary_key=True),
        sa.Column("word", create_exact_string_type(30), primary_key=True),
        sa.Column("record_id", create_exact_string_type(36), primary_key=True),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        if_not_exists=True,
    )
    op.create_table(
        "index_entries",
        sa.Column("key", create_exact_string_type(64), primary_key=True),
        sa.Column("record_ids", mysql.MEDIUMBLOB(), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        if_not_exists=True,
    )
    op.create_table(
        "index_changes",
        sa.Column("key", create_exact_string_type(64), primary_key=True),
        sa.Column("record_id", sa.Integer(), primary_key=True),
        sa.Column("is_added", sa.Boolean(), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        if_not_exists=True,
    )


def add_keys_column(table_name: str, column_type: sa.String) -> None:
    if all(column["name"] != "index_keys" for column in sa.inspect(op.get_bind()).get_columns(table_name)):
        op.add_column(table_name, sa.Column("index_keys", column_type, nullable=False))


def read_ids_by_value(table: str, id_column: str, value_column: str, condition: str = "TRUE") -> dict[str, BitMap]:
    statement = sa.text(
        f"SELECT {value_column}, JSON_ARRAYAGG({id_column}) FROM {table}"
        f" WHERE {value_column} IS NOT NULL AND {condition} GROUP BY {value_column}"
    )
    rows = op.get_bind().execute(statement.execution_options(stream_results=True))
    return {str(value): BitMap(json.loads(ids)) for value, ids in rows}


def read_field_entries(fields: Mapping[str, tuple[str, str, str]]) -> IdsByKey:
    return {
        f"{field}={value}": ids for field, source in fields.items() for value, ids in read_ids_by_value(*source).items()
    }


def read_job_term_entries() -> IdsByKey:
    entries = {}
    for rank in range(RANK_COUNT):
        ids_by_term = read_ids_by_value("job_terms", "job_id", "term", f"tier = {rank} AND match_rank = {rank}")
        entries.update({f"{term}/{rank}": ids for term, ids in ids_by_term.items()})
    return entries


def read_training_word_entries() -> IdsByKey:
    entries: IdsByKey = defaultdict(BitMap)
    for training_id, words in op.get_bind().execute(sa.text("SELECT id, search_text FROM trainings")):
        for word in words.split():
            entries[f"training.word={word}"].add(training_id)
    return entries


def execute_in_batches(statement: str, rows: Iterable[Mapping[str, object]]) -> None:
    row_iterator = iter(rows)
    while batch := list(islice(row_iterator, BATCH_SIZE)):
        op.get_bind().execute(sa.text(statement), batch)


def write_entries(entries: IdsByKey) -> None:
    op.execute("DELETE FROM index_entries")
    rows = ({"key": key, "ids": entries[key].serialize()} for key in sorted(entries))
    execute_in_batches("INSERT INTO index_entries (`key`, record_ids) VALUES (:key, :ids)", rows)


def write_record_keys(update_statement: str, entries: IdsByKey) -> None:
    keys_by_id = defaultdict(list)
    for key in sorted(entries):
        for record_id in entries[key]:
            keys_by_id[record_id].append(key)
    rows = ({"id": record_id, "keys": " ".join(keys_by_id[record_id])} for record_id in sorted(keys_by_id))
    execute_in_batches(update_statement, rows)


def write_search_words() -> None:
    op.execute("DELETE FROM search_words")
    for table_name in ("categories", "companies", "industries", "regions", "skills"):
        records = op.get_bind().execute(sa.text(f"SELECT id, search_text FROM {table_name}")).all()
        rows = (
            {"table_name": table_name, "word": word, "id": str(record_id)}
            for record_id, search_text in records
            for word in set(search_text.split()) - {"|"}
        )
        execute_in_batches(
            "INSERT INTO search_words (table_name, word, record_id) VALUES (:table_name, :word, :id)", rows
        )


def upgrade() -> None:
    # MariaDB would cut JSON_ARRAYAGG off at 1 MB.
    op.execute("SET SESSION group_concat_max_len = 1 << 30")
    create_index_tables()
    add_keys_column("indexed_jobs", mysql.MEDIUMTEXT())
    add_keys_column("trainings", sa.Text())

    write_search_words()
    job_entries = read_field_entries(JOB_FIELDS) | read_job_term_entries()
    training_entries = read_field_entries(TRAINING_FIELDS) | read_training_word_entries()
    write_entries(job_entries | training_entries)
    write_record_keys("UPDATE indexed_jobs SET index_keys = :keys WHERE job_id = :id", job_entries)
    write_record_keys("UPDATE trainings SET index_keys = :keys WHERE id = :id", training_entries)
