"""What a real SMTP server receives for non-ASCII addresses."""

import asyncio
import smtplib
from functools import partial
from types import SimpleNamespace
from unittest.mock import AsyncMock

import pytest
from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal

from jobfinch.mail.service import send_email

EMAIL = {"recipient": "maya@example.com", "subject": "Hello", "paragraphs": ["Hello"]}


@pytest.fixture
def receive_email(monkeypatch):
    """Return a function that sends an email to a new server on loopback, and returns the received envelope."""

    def send_and_receive(has_smtputf8, **fields):
        handler = SimpleNamespace(handle_DATA=AsyncMock(return_value="250 OK"))

        async def start_server():
            create_protocol = partial(SMTP, handler, hostname="localhost", enable_SMTPUTF8=has_smtputf8)
            return await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0)

        with start_blocking_portal() as portal, portal.wrap_async_context_manager(portal.call(start_server)) as server:
            host, port = server.sockets[0].getsockname()
            monkeypatch.setattr("jobfinch.mail.service.connect_smtp", lambda: smtplib.SMTP(host, port, "localhost"))
            send_email(EMAIL | fields, "key")
        _server, _session, envelope = handler.handle_DATA.call_args.args
        return envelope

    return send_and_receive


@pytest.mark.parametrize(("field_name", "header_name"), [("recipient", "To"), ("reply_to", "Reply-To")])
def test_non_ascii_domain_is_sent_in_punycode(receive_email, field_name, header_name):
    envelope = receive_email(has_smtputf8=False, **{field_name: "hr@straße.example"})

    assert f"{header_name}: hr@xn--strae-oqa.example" in envelope.content.decode().splitlines()


@pytest.mark.parametrize("recipient", ["maya@example.com", "zoë@example.com"])
def test_non_ascii_reply_mailbox_is_sent_with_smtputf8(receive_email, recipient):
    envelope = receive_email(has_smtputf8=True, recipient=recipient, reply_to="josé@example.com")

    assert envelope.smtp_utf8
    assert "Reply-To: josé@example.com" in envelope.content.decode().splitlines()


def test_non_ascii_reply_mailbox_is_omitted_without_smtputf8(receive_email):
    assert b"Reply-To" not in receive_email(has_smtputf8=False, reply_to="josé@example.com").content
