"""Finds the lists and headings in a posting's plain text."""

import re
from itertools import groupby
from typing import Literal

LIST_MARKER = re.compile(r"^(?:[-–*]\s+|•\s*)")
MAX_HEADING_LENGTH = 60

BlockKind = Literal["list", "heading", "paragraph"]


def classify_line(line: str) -> BlockKind:
    if LIST_MARKER.match(line):
        return "list"
    return "heading" if line.endswith(":") and len(line) <= MAX_HEADING_LENGTH else "paragraph"


def split_text_blocks(text: str) -> list[tuple[BlockKind, list[str]]]:
    """Return each run of non-blank lines of one kind, without list markers."""
    lines = filter(None, map(str.strip, text.splitlines()))
    return [(kind, [LIST_MARKER.sub("", line) for line in run]) for kind, run in groupby(lines, classify_line)]
