"""Checks every operation of `openapi.json`, so a new operation is covered as soon as it is generated."""

import json
import re
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from tests.companies.factories import create_employer
from tests.database_dump import dump_tables
from tests.jobs.factories import build_job_body
from tests.privacy.factories import PERSONAL_TEXT, create_populated_account
from tests.trainings.factories import build_training_body, post_training

OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = [f"{method.upper()} {path}" for path, methods in OPENAPI["paths"].items() for method in methods]

PUBLIC_OPERATION = re.compile(
    r"GET /(health|catalog|companies|jobs|trainings|share|auth/providers|auth/google)\b.*"
    r"|POST /(support|auth/(register|code|verify|google))"
)
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if not PUBLIC_OPERATION.fullmatch(operation)]

# These parameters name a public record, or one of the caller's own. Any other names a private record.
SHARED_PARAMETER = re.compile(r"\{(jobId|companyId|externalId)\}")
RECORD_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if "{" in SHARED_PARAMETER.sub("", operation)]
READ_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if operation.startswith("GET")]
TARGETED_WRITE_OPERATIONS = [
    operation for operation in PRIVATE_OPERATIONS if "{" in operation and operation not in READ_OPERATIONS
] + ["POST /applications", "POST /notifications/read"]


@pytest.fixture
def send_as_outsider(client, seeker):
    """Return a function that sends an operation about one account's records with unrelated credentials."""
    account = create_populated_account(client)
    post_training(client, account.employer, "job-1")
    other_employer = create_employer("Outsider Ltd")
    path_values = {
        "application_id": account.application["id"],
        "company_id": account.employer.id,
        "external_id": "job-1",
        "image_id": account.photo_id,
        "job_id": account.job["id"],
        "letter_id": account.letter["id"],
        "notification_id": account.notification["id"],
        "subscription_id": account.subscription["id"],
    }
    bodies_by_path_pattern = {
        r"/applications": {"jobId": account.job["id"], "coverLetterId": account.letter["id"]},
        r".*/note": {"note": "Changed"},
        r".*/status": {"status": "rejected"},
        r".*/messages": {"body": "Changed"},
        r"/cover-letters/.*": {**account.letter, "title": "Changed"},
        r"/hr/jobs/.*": build_job_body(title="Changed"),
        r"/hr/trainings/.*": build_training_body(title="Changed"),
        r"/notifications/read": {"ids": [account.notification["id"]]},
        r"/subscriptions/.*": {**account.subscription, "name": "Changed"},
    }

    def send_operation(operation):
        method, template = operation.split()
        path = re.sub(r"\{(\w+)\}", lambda match: str(path_values[to_snake(match[1])]), template)
        body = next((body for pattern, body in bodies_by_path_pattern.items() if re.fullmatch(pattern, path)), None)
        return client.request(method, path, json=body, headers=seeker.headers | other_employer.headers)

    return send_operation


@pytest.mark.parametrize("operation", [name for name in PRIVATE_OPERATIONS if not name.startswith("GET /images")])
def test_guest_is_refused(client, operation):
    method, template = operation.split()

    assert client.request(method, re.sub(r"\{\w+\}", "1", template)).status_code == 401


def test_guest_is_refused_a_photo(client):
    assert client.get(f"/images/{create_populated_account(client).photo_id}").status_code == 401


def test_record_of_another_owner_is_not_found(send_as_outsider):
    statuses = {operation: send_as_outsider(operation).status_code for operation in RECORD_OPERATIONS}

    assert statuses == dict.fromkeys(RECORD_OPERATIONS, 404)


def test_no_read_returns_data_of_another_owner(send_as_outsider):
    responses = {operation: send_as_outsider(operation).text.lower() for operation in READ_OPERATIONS}

    assert [operation for operation, text in responses.items() if PERSONAL_TEXT.lower() in text] == []


def test_no_write_changes_a_row_of_another_owner(send_as_outsider):
    rows_before = dump_tables()

    for operation in TARGETED_WRITE_OPERATIONS:
        send_as_outsider(operation)

    assert [name for name, rows in dump_tables().items() if not rows >= rows_before[name]] == []
