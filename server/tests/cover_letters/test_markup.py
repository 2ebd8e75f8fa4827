import pytest

from tests.cover_letters.factories import create_letter, post_letter, put_letter

STRUCTURED_BODY = (
    "<p>Dear team,</p><p>I am <strong>very</strong> <em>keen</em>.<br>Truly.</p>"
    "<ul><li><p>SQL</p></li><li><p>Excel</p></li></ul><p></p><p>Maya</p>"
)

WORD_PROCESSOR_BODY = (
    "<html><head><title>Document1</title><style>p.MsoNormal {margin: 0}</style>"
    "<!--[if gte mso 9]><xml><w:View>Normal</w:View></xml><![endif]--></head>"
    '<body><p class="MsoNormal" lang="EN-GB" style="color: red"><b><span style="font-family: Calibri">Dear</span></b>'
    " team<o:p></o:p></p></body></html>"
)


def test_the_structure_survives_two_more_saves(client, seeker):
    letter = create_letter(client, seeker, body=STRUCTURED_BODY)

    for title in ("Second save", "Third save"):
        letter = put_letter(client, seeker, letter, title=title).json()

    assert letter["body"] == STRUCTURED_BODY


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (WORD_PROCESSOR_BODY, "<p><b>Dear</b> team</p>"),
        ('<p onclick="run()">Hi<script>run()</script><img src="x"></p>', "<p>Hi</p>"),
        ('<p>See <a href="https://example.com">my work</a></p>', "<p>See my work</p>"),
        ("<p><strong>Unclosed", "<p><strong>Unclosed</strong></p>"),
    ],
)
def test_foreign_markup_is_removed(client, seeker, body, expected):
    assert create_letter(client, seeker, body=body)["body"] == expected


def test_special_characters_are_unchanged(client, seeker):
    body = '<p>王芳 🎉 R&amp;D, 1 &lt; 2, "quoted"</p>'

    assert create_letter(client, seeker, body=body)["body"] == body


def test_the_excerpt_is_plain_text_on_one_line(client, seeker):
    letter = create_letter(client, seeker, body="<p>Dear R&amp;D,</p><ul><li><p>S<em>Q</em>L</p></li></ul>")

    assert letter["excerpt"] == "Dear R&D, SQL"


@pytest.mark.parametrize("character", ["x", "&amp;", "🎉", "<strong>x</strong>"])
def test_5000_visible_characters_are_accepted(client, seeker, character):
    assert create_letter(client, seeker, body=f"<p>{character * 5000}</p>")["characterCount"] == 5000


def test_5001_visible_characters_are_refused(client, seeker):
    response = post_letter(client, seeker, body=f"<p>{'x' * 5001}</p>")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"body": "Use at most 5,000 characters."}


def test_unclosed_tags_with_distinct_attributes_are_not_repeated_in_every_paragraph(client, seeker):
    unclosed_tags = "".join(f'<b id="{index}">' for index in range(100))

    letter = create_letter(client, seeker, body=f"<p>{unclosed_tags}</p><p>Maya</p>")

    # The HTML standard keeps three of any identical tags.
    assert letter["body"].endswith("<p><b><b><b>Maya</b></b></b></p>")


def test_more_than_12000_tags_are_refused(client, seeker):
    assert post_letter(client, seeker, body="<ul>" * 12_001).status_code == 422
