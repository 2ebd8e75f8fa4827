from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from jobfinch.database import begin_transaction
from jobfinch.index.models import IndexChange, IndexEntry
from jobfinch.index.tasks import merge_index, start_due_merge
from jobfinch.index.writing import replace_keys
from tests.database_dump import dump_tables
from tests.index.factories import read_index
from tests.jobs.factories import post_job
from tests.search.factories import search_titles

KEYS = ["a", "A", "é", "𠮷"]
EDITS = st.tuples(st.sampled_from([1, 2, 70_000]), st.sets(st.sampled_from(KEYS)))


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    monkeypatch.setattr("jobfinch.index.merging.CHANGES_PER_TRANSACTION", 3)


def commit_keys(record_id, old_keys, new_keys):
    with begin_transaction() as session:
        replace_keys(session, record_id, old_keys, new_keys)


@settings(max_examples=30, deadline=None, derandomize=True)
@given(steps=st.lists(EDITS | st.just("merge"), min_size=4, max_size=12))
def test_index_holds_the_latest_keys_after_any_edits_and_merges(steps):
    with begin_transaction() as session:
        session.execute(delete(IndexEntry))
        session.execute(delete(IndexChange))
    keys_by_id = {}

    for step in steps:
        if step == "merge":
            merge_index()
        else:
            record_id, keys = step
            commit_keys(record_id, keys_by_id.get(record_id, set()), keys)
            keys_by_id[record_id] = keys

    pairs = {(key, record_id) for key, ids in read_index().items() for record_id in ids}
    assert pairs == {(key, record_id) for record_id, keys in keys_by_id.items() for key in keys}


def test_merge_leaves_no_change_behind():
    for record_id in range(1, 6):
        commit_keys(record_id, set(), {"a", "b"})

    merge_index()

    assert dump_tables()["index_changes"] == set()


def test_entry_without_ids_is_deleted():
    commit_keys(1, set(), {"a"})
    merge_index()
    commit_keys(1, {"a"}, set())

    merge_index()

    assert dump_tables()["index_entries"] == set()


@pytest.mark.parametrize(("keys", "expected_change_count"), [({"a"}, 1), ({"a", "b"}, 0)])
def test_merge_starts_at_the_threshold(monkeypatch, keys, expected_change_count):
    monkeypatch.setattr("jobfinch.index.tasks.MERGE_THRESHOLD", 2)
    commit_keys(1, set(), keys)

    start_due_merge()

    assert len(dump_tables()["index_changes"]) == expected_change_count


def test_merge_skips_the_changes_of_an_open_transaction():
    commit_keys(1, set(), {"a", "b", "c"})

    with begin_transaction() as session:
        replace_keys(session, 1, {"b"}, {"b2", "d"})
        merge_index()

    assert read_index() == {"a": {1}, "b2": {1}, "c": {1}, "d": {1}}


def test_concurrent_merges_lose_no_id():
    for record_id in range(1, 31):
        commit_keys(record_id, set(), {"a", "b"})
    expected_index = read_index()

    with ThreadPoolExecutor() as pool:
        list(pool.map(merge_index, [""] * 3))

    assert read_index() == expected_index


def test_search_combines_merged_and_unmerged_jobs(client, employer, monkeypatch):
    monkeypatch.setattr("jobfinch.index.merging.CHANGES_PER_TRANSACTION", 1000)
    post_job(client, employer, title="Nurse")
    post_job(client, employer, "edited", title="Night Nurse")
    merge_index()

    post_job(client, employer, "edited", title="Baker")
    post_job(client, employer, title="School Nurse")

    assert search_titles(client, q="nurse") == ["School Nurse", "Nurse"]
