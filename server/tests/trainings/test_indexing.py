from datetime import timedelta

import time_machine

from jobfinch.clock import get_now
from jobfinch.trainings.tasks import remove_ended_trainings_from_index
from tests.index.factories import read_indexed_ids
from tests.search.factories import search_titles
from tests.trainings.factories import post_training


def test_ended_training_leaves_the_index(client, employer):
    post_training(client, employer, start_in_days=1, duration_days=0)
    running_training = post_training(client, employer, start_in_days=1, duration_days=30)

    with time_machine.travel(get_now() + timedelta(days=3)):
        remove_ended_trainings_from_index()

    assert read_indexed_ids() == {running_training["id"]}


def test_new_dates_make_an_ended_training_searchable_again(client, employer):
    post_training(client, employer, "first-aid", title="First Aid", start_in_days=-9)
    remove_ended_trainings_from_index()

    post_training(client, employer, "first-aid", title="First Aid")

    assert search_titles(client, path="/trainings", q="aid") == ["First Aid"]


def test_renamed_training_is_not_found_by_its_old_title(client, employer):
    post_training(client, employer, "course", title="First Aid")

    post_training(client, employer, "course", title="Fire Safety")

    assert search_titles(client, path="/trainings", q="aid") == []


def test_deleted_training_leaves_the_index(client, employer):
    post_training(client, employer, "course")

    client.delete("/hr/trainings/course", headers=employer.headers).raise_for_status()

    assert read_indexed_ids() == set()


def test_prefix_finds_a_word_of_characters_above_u_ffff(client, employer):
    post_training(client, employer, title="𞤀𞤣𞤤𞤢𞤥")

    assert search_titles(client, path="/trainings", q="𞤀𞤣𞤤") == ["𞤀𞤣𞤤𞤢𞤥"]
