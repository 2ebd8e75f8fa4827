"""Builds and sends email. Only workers call `send_email`; requests enqueue a task."""

import smtplib
import ssl
from email.message import EmailMessage
from email.policy import SMTPUTF8
from email.utils import formatdate, parseaddr
from typing import NotRequired, TypedDict

import idna

from jobfinch.hashing import compute_keyed_hash
from jobfinch.settings import get_settings
from jobfinch.templating import render_template

SMTP_TIMEOUT_SECONDS = 15
MESSAGE_ID_LENGTH = 24


class Email(TypedDict):
    """All values are plain text. `code` is displayed prominently after the first paragraph."""

    recipient: str
    subject: str
    paragraphs: list[str]
    code: NotRequired[str]
    reply_to: NotRequired[str | None]


def encode_domain(address: str) -> str:
    """Return `address` with its domain in Punycode, which every mail server accepts."""
    if address.isascii():
        return address
    local_part, _, domain = parseaddr(address)[1].rpartition("@")
    return f"{local_part}@{idna.encode(domain, uts46=True).decode()}"


def build_message(email: Email, deduplication_key: str) -> EmailMessage:
    sender = get_settings().mail_from
    sender_domain = encode_domain(parseaddr(sender)[1]).partition("@")[2]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = encode_domain(email["recipient"])
    # A subject can quote users' text, and a line break would end the header.
    message["Subject"] = " ".join(email["subject"].split())
    message["Date"] = formatdate()
    message["Message-ID"] = f"<{compute_keyed_hash(deduplication_key)[:MESSAGE_ID_LENGTH]}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if reply_to := email.get("reply_to"):
        message["Reply-To"] = encode_domain(reply_to)
    message.set_content(render_template("mail/email.txt", **email), cte="quoted-printable")
    message.add_alternative(render_template("mail/email.html", **email), subtype="html", cte="quoted-printable")
    return message


def connect_smtp() -> smtplib.SMTP:
    settings = get_settings()
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def transmit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    mail_options = []
    # A non-ASCII local part has no ASCII encoding. smtplib requests SMTPUTF8 for such a recipient, but not Reply-To.
    if message["To"].isascii() and not message.get("Reply-To", "").isascii():
        connection.ehlo_or_helo_if_needed()
        if connection.has_extn("SMTPUTF8"):
            message.policy = SMTPUTF8
            mail_options = ["SMTPUTF8", "BODY=8BITMIME"]
        else:
            del message["Reply-To"]
    connection.send_message(message, mail_options=mail_options)


def send_email(email: Email, deduplication_key: str) -> None:
    """Raise `OSError`, which includes `smtplib.SMTPException`, if the server does not accept `email`.

    `deduplication_key` decides the Message-ID, by which a mail system can drop a copy that is sent after a crash.
    """
    settings = get_settings()
    with connect_smtp() as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        transmit_message(connection, build_message(email, deduplication_key))
