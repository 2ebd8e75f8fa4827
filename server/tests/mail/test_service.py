from jobfinch.mail.service import build_message, send_email
from jobfinch.settings import get_settings

EMAIL = {"recipient": "maya@example.com", "subject": "Hello", "paragraphs": ['R&D <b> "李娜" 🎉']}


def test_plain_part_keeps_the_text_unchanged():
    assert 'R&D <b> "李娜" 🎉' in build_message(EMAIL, "key").get_body("plain").get_content()


def test_html_part_escapes_markup():
    assert "R&amp;D &lt;b&gt;" in build_message(EMAIL, "key").get_body("html").get_content()


def test_line_break_in_the_subject_becomes_a_space():
    message = build_message({**EMAIL, "subject": "Nurse\r\nBcc: other@example.com"}, "key")

    assert message["Subject"] == "Nurse Bcc: other@example.com"


def test_starttls_precedes_the_login(monkeypatch, smtp_connection):
    monkeypatch.setattr(get_settings(), "smtp_security", "starttls")
    monkeypatch.setattr(get_settings(), "smtp_username", "jobfinch")

    send_email(EMAIL, "key")

    assert [name for name, _args, _kwargs in smtp_connection.method_calls] == ["starttls", "login", "send_message"]
