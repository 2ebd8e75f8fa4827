"""Builds and sends email. Only workers call `send_email`; requests enqueue a task."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import NotRequired, TypedDict

from jobfinch.settings import get_settings
from jobfinch.templating import render_template

SMTP_TIMEOUT_SECONDS = 15


class Email(TypedDict):
    """All values are plain text. `code` is displayed prominently after the first paragraph."""

    recipient: str
    subject: str
    paragraphs: list[str]
    code: NotRequired[str]
    reply_to: NotRequired[str | None]


def build_message(email: Email) -> EmailMessage:
    sender = get_settings().mail_from
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email["recipient"]
    # A subject can quote users' text, and a line break would end the header.
    message["Subject"] = " ".join(email["subject"].split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].partition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    if reply_to := email.get("reply_to"):
        message["Reply-To"] = reply_to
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


def send_email(email: Email) -> None:
    """Raise `OSError`, which includes `smtplib.SMTPException`, if the server does not accept `email`."""
    settings = get_settings()
    with connect_smtp() as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(build_message(email))
