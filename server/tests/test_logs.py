import logging
import smtplib
from unittest.mock import Mock

import pymysql
import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from jobfinch.logs import RedactingFormatter
from jobfinch.mail.tasks import deliver_email
from jobfinch.task_queue import celery_app
from tests.notifications.sockets import open_stream
from tests.processes import start_api_process

EMAIL_ADDRESS = "maya@example.com"


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO)
    return lambda: "\n".join(map(RedactingFormatter().format, caplog.records))


def test_default_access_log_omits_the_client_address_and_the_query(seeker, tmp_path):
    with start_api_process(tmp_path / "api.log") as (process, api):
        process.wait_until_ready()
        api.get("/jobs?q=nurse")
        with open_stream(api, seeker):
            lines = process.log_path.read_text().splitlines()

    assert [line.partition(": ")[2] for line in lines if '"' in line] == [
        '"GET /jobs HTTP/1.1" 200',
        '"WebSocket /notifications/stream" [accepted]',
    ]


def test_mysql_error_is_logged_as_its_number(client, monkeypatch, caplog):
    error = OperationalError("COMMIT", None, pymysql.OperationalError(1292, f"Incorrect value: '{EMAIL_ADDRESS}'"))
    monkeypatch.setattr(Session, "commit", Mock(side_effect=error))

    client.get("/jobs")

    assert caplog.messages == ["MySQL failed: OperationalError 1292"]


def test_retries_and_failure_of_a_task_omit_the_refused_recipient(smtp_connection, read_log):
    celery_app.conf.task_eager_propagates = False
    smtp_connection.send_message.side_effect = smtplib.SMTPRecipientsRefused({EMAIL_ADDRESS: (550, b"Unknown")})

    deliver_email.delay({"recipient": EMAIL_ADDRESS, "subject": "Hello", "paragraphs": ["Hello"]})

    assert "raised unexpected: SMTPRecipientsRefused" in read_log()
    assert EMAIL_ADDRESS not in read_log()


def test_traceback_keeps_the_frames_and_omits_the_message(read_log):
    try:
        int(EMAIL_ADDRESS)
    except ValueError:
        logging.getLogger(__name__).exception("Failed")

    assert "int(EMAIL_ADDRESS)" in read_log()
    assert read_log().endswith("\nValueError")
