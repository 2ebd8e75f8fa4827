"""The HTML subset of a cover letter: paragraphs, line breaks, bold, italic and lists."""

import html
import re

import nh3

ALLOWED_TAGS = {"p", "br", "strong", "b", "em", "i", "ul", "ol", "li"}
# Word processors put text that is not part of the document in these elements.
DISCARDED_TAGS = {"script", "style", "title", "xml"}
LINE_BOUNDARY = re.compile(r"</?(?:p|br|li)>")
TAG = re.compile(r"<[^>]+>")
FORMATTING_TAG_WITH_ATTRIBUTES = re.compile(
    r"<(a|b|big|code|em|font|i|nobr|s|small|strike|strong|tt|u)[\s/][^>]*", re.IGNORECASE
)

cleaner = nh3.Cleaner(tags=ALLOWED_TAGS, clean_content_tags=DISCARDED_TAGS, attributes={"*": set()})


def sanitize_html(markup: str) -> str:
    # An HTML parser reopens every distinct unclosed formatting tag in each later paragraph, so attributes
    # would let 200 KB of markup expand to gigabytes.
    return cleaner.clean(FORMATTING_TAG_WITH_ATTRIBUTES.sub(r"<\1", markup)).strip()


def count_visible_characters(sanitized_html: str) -> int:
    """Count code points, without markup and line breaks."""
    return len(html.unescape(TAG.sub("", sanitized_html)).replace("\n", ""))


def extract_text(sanitized_html: str) -> str:
    """Return the visible text on one line."""
    return " ".join(html.unescape(TAG.sub("", LINE_BOUNDARY.sub(" ", sanitized_html))).split())
