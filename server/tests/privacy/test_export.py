import io
import json
from zipfile import ZipFile

import pytest

from tests.database_dump import dump_tables
from tests.privacy.factories import PERSONAL_TEXT, create_populated_account


@pytest.fixture
def account(client):
    return create_populated_account(client)


def download_archive(client, seeker):
    return ZipFile(io.BytesIO(client.get("/me/export", headers=seeker.headers).raise_for_status().content))


def test_archive_holds_every_row_that_mentions_the_user(client, account):
    expected_row_counts = {
        f"{name}.json": len(rows)
        for name, rows in dump_tables().items()
        if name != "images" and (account.seeker.id in str(rows) or PERSONAL_TEXT in str(rows))
    }

    archive = download_archive(client, account.seeker)

    assert {name: len(json.loads(archive.read(name))) for name in expected_row_counts} == expected_row_counts


def test_archive_holds_the_photo(client, account):
    expected_photo = client.get(f"/images/{account.photo_id}", headers=account.seeker.headers).content

    assert download_archive(client, account.seeker).read(f"photos/{account.photo_id}.jpg") == expected_photo


def test_references_carry_readable_names(client, account):
    [application] = json.loads(download_archive(client, account.seeker).read("applications.json"))

    assert (application["job_title"], application["company_name"]) == ("Data Analyst", "Northwave")


def test_archive_holds_nothing_of_another_user(client, account, seeker):
    assert download_archive(client, seeker).namelist() == ["README.txt", "access_tokens.json", "users.json"]
