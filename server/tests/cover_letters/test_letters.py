import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.auth.factories import create_seeker
from tests.cover_letters.factories import create_letter, list_letters, post_letter, put_letter


def test_a_created_letter_is_readable(client, seeker):
    letter = create_letter(client, seeker, title='Résumé & "notes" <2> 🎉')

    response = client.get(f"/cover-letters/{letter['id']}", headers=seeker.headers)

    assert response.json() == letter
    assert letter["title"] == 'Résumé & "notes" <2> 🎉'


def test_the_list_is_paged_newest_first(client, seeker):
    for title in ("A", "B", "C"):
        create_letter(client, seeker, title=title)

    first_page = client.get("/cover-letters", params={"pageSize": 2}, headers=seeker.headers).json()
    second_page = client.get("/cover-letters", params={"page": first_page["nextPage"]}, headers=seeker.headers).json()

    assert [letter["title"] for letter in first_page["items"] + second_page["items"]] == ["C", "B", "A"]


@pytest.mark.parametrize("title", ["", "   ", "x" * 61])
def test_an_invalid_title_is_refused(client, seeker, title):
    response = post_letter(client, seeker, title=title)

    assert response.status_code == 422
    assert "title" in response.json()["fieldErrors"]


def test_an_edit_increments_the_version(client, seeker):
    edited = put_letter(client, seeker, create_letter(client, seeker), title="Renamed").json()

    assert (edited["title"], edited["version"]) == ("Renamed", 2)


def test_a_stale_version_returns_the_current_letter(client, seeker):
    letter = create_letter(client, seeker)
    current = put_letter(client, seeker, letter, body="<p>From phone B</p>").json()

    response = put_letter(client, seeker, letter, body="<p>From phone A</p>")

    assert response.status_code == 409
    assert response.json()["coverLetter"] == current


def test_a_repeated_edit_is_not_a_conflict(client, seeker):
    letter = create_letter(client, seeker)
    first_response = put_letter(client, seeker, letter, body="<p>Edited</p>")

    assert put_letter(client, seeker, letter, body="<p>Edited</p>").json() == first_response.json()


def test_one_of_several_concurrent_edits_succeeds(client, seeker):
    letter = create_letter(client, seeker)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda title: put_letter(client, seeker, letter, title=title), "ABCD")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_concurrent_requests_with_one_client_id_create_one_letter(client, seeker):
    with ThreadPoolExecutor(4) as executor:
        letters = executor.map(lambda key: create_letter(client, seeker, clientId=key), [str(uuid.uuid4())] * 4)

    assert len({letter["id"] for letter in letters}) == 1


def test_a_repeated_creation_does_not_overwrite_a_later_edit(client, seeker):
    client_id = str(uuid.uuid4())
    put_letter(client, seeker, create_letter(client, seeker, clientId=client_id), body="<p>From phone B</p>")

    assert post_letter(client, seeker, clientId=client_id).status_code == 409


def test_a_deleted_letter_leaves_the_list(client, seeker):
    letter = create_letter(client, seeker)

    response = client.delete(f"/cover-letters/{letter['id']}", headers=seeker.headers)

    assert response.status_code == 204
    assert list_letters(client, seeker) == []


def test_the_list_omits_the_letters_of_other_users(client, seeker):
    create_letter(client, create_seeker())

    assert list_letters(client, seeker) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_the_letter_of_another_user_is_not_found(client, seeker, method):
    letter = create_letter(client, create_seeker())

    response = client.request(method, f"/cover-letters/{letter['id']}", json=letter, headers=seeker.headers)

    assert response.status_code == 404
