"""Splits text into the words that job search and catalog search compare."""

import re
import unicodedata

MAX_WORD_LENGTH = 30
# Bounds the work of one search.
MAX_QUERY_WORD_COUNT = 32

# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible formatting characters.
IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\u00ad\u200c\u200d]")
# Unicode has no decomposition for these.
REPLACEMENTS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe", "’": "'"})

# Chinese and Japanese put no space between words, so each character counts as one.
UNSPACED_CHARACTERS = r"\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff"
# `\w` omits the vowel signs of Indic scripts and Thai, hence the two ranges.
PLAIN_WORD = rf"(?:[^\W_{UNSPACED_CHARACTERS}]|[\u0900-\u0963\u0966-\u0e4e])+"
JOINER = re.compile(r"[.'&]")
WORD = re.compile(
    rf"[a-z](?:\+\+|#)|\.net\b|[{UNSPACED_CHARACTERS}]|{PLAIN_WORD}(?:{JOINER.pattern}(?![a-z](?:\+\+|#)){PLAIN_WORD})*"
)


def normalize_text(text: str) -> str:
    """Return `text` without case and accents."""
    # Decomposition would turn "Java™" into "JavaTM".
    decomposed = unicodedata.normalize("NFKD", text.replace("™", " ")).casefold()
    return unicodedata.normalize("NFC", IGNORED_CHARACTERS.sub("", decomposed).translate(REPLACEMENTS))


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text` in order. "c++", ".net", "node.js" and "r&d" are one word each."""
    return WORD.findall(normalize_text(text))


def get_joined_form(word: str) -> str:
    """Return the form of `word` that a query looks up: "nodejs" for "node.js"."""
    return (word[0] + JOINER.sub("", word[1:]))[:MAX_WORD_LENGTH]


def extract_word_forms(text: str) -> set[str]:
    """Return every form that finds a word of `text`: "node", "js" and "nodejs" for "Node.js"."""
    forms = set()
    for word in set(split_words(text)):
        forms.add(get_joined_form(word))
        forms.update(part[:MAX_WORD_LENGTH] for part in JOINER.split(word) if part)
        if word.endswith(".net"):
            forms.add(".net")
    return forms
