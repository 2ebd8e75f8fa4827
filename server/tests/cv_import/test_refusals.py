import random
from zipfile import ZIP_BZIP2

import pytest

from tests.cv_import.factories import LINKEDIN_FILES, build_zip, post_file

MEGABYTE = 1024 * 1024


def build_encrypted_zip():
    content = bytearray(build_zip({"Skills.csv": "Name\nSQL\n"}))
    flags_offset = content.index(b"PK\x01\x02") + 8
    content[flags_offset] |= 1
    return bytes(content)


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_cause"),
    [
        (lambda: b"", 422, "is empty"),
        (lambda: b"%PDF-1.7", 422, "is a PDF"),
        (lambda: b"\xff\xd8\xff\xe0", 422, "neither a ZIP nor JSON"),
        (lambda: build_zip({"word/document.xml": "<document/>"}), 422, "Word document"),
        (lambda: build_zip({"holiday.jpg": "x"}), 422, "isn’t a LinkedIn export"),
        (lambda: build_zip(LINKEDIN_FILES)[:200], 422, "ZIP is damaged"),
        (build_encrypted_zip, 422, "has a password"),
        (lambda: build_zip(LINKEDIN_FILES, ZIP_BZIP2), 422, "compressed in a way"),
        (lambda: build_zip({"Skills.csv": "Name\nCafé".encode("cp1252")}), 422, "text in Skills.csv"),
        (lambda: build_zip({"Skills.csv": "Name\n" + "SQL\n" * 5001}), 422, "more than 5,000"),
        (lambda: b'{"basics":\n{"name": }', 422, "line 2"),
        (lambda: b"[" * 100_000, 422, "JSON file is damaged"),
        (lambda: b"[1, 2]", 422, "isn’t a JSON Resume"),
        (lambda: b'{"dependencies": {}}', 422, "isn’t a JSON Resume"),
        (lambda: b'{"work": [{"position": []}]}', 422, "work.0.position"),
        (lambda: b"x" * (20 * MEGABYTE + 1), 413, "20 MB"),
        (lambda: b"{" + b" " * 2 * MEGABYTE, 413, "2 MB"),
        (lambda: build_zip({**LINKEDIN_FILES, "messages.csv": b"0" * 50 * MEGABYTE}), 413, "Unpacked"),
        (lambda: build_zip({"Skills.csv": b"0" * (MEGABYTE + 1)}), 413, "Skills.csv is over the 1 MB"),
    ],
)
def test_refusal_names_the_cause(client, seeker, build_content, expected_status, expected_cause):
    response = post_file(client, seeker, build_content())

    assert response.status_code == expected_status
    assert expected_cause in response.json()["fieldErrors"]["file"]


def test_corrupted_archive_never_causes_a_server_error(client, seeker):
    generator = random.Random(7)
    status_codes = set()
    for _ in range(200):
        content = bytearray(build_zip(LINKEDIN_FILES))
        for index in generator.sample(range(len(content)), 3):
            content[index] = generator.randrange(256)
        status_codes.add(post_file(client, seeker, bytes(content)).status_code)

    assert status_codes <= {200, 413, 422}


def test_guest_gets_401(client):
    assert client.post("/cv/import", files={"file": ("resume.json", b"{}")}).status_code == 401
