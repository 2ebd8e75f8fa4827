"""Word search for companies and trainings, which are few enough to scan and so have no term table."""

from collections.abc import Callable

from sqlalchemy import ColumnElement, and_, false, true

from jobfinch.catalog.words import extract_word_forms, get_joined_form, split_words

# Each word adds a subquery.
MAX_QUERY_WORD_COUNT = 32


def build_word_list(*texts: str) -> str:
    """Return a `search_text` value: the normalized words of `texts`, each between two spaces."""
    return f" {' '.join(sorted(extract_word_forms(' '.join(texts))))} "


def build_word_patterns(query: str) -> list[str]:
    """Return a LIKE pattern for each word of `query`. Normalized words contain no wildcard."""
    words = [get_joined_form(word) for word in split_words(query)][:MAX_QUERY_WORD_COUNT]
    patterns = []
    for index, word in enumerate(words):
        # "R basics" must not find "Retail basics", but the last letter of "first a" is still being typed.
        is_prefix = len(word) > 1 or 0 < index == len(words) - 1
        patterns.append(f"% {word}%" if is_prefix else f"% {word} %")
    return patterns


def build_search_condition(
    query: str, build_word_condition: Callable[[str], ColumnElement[bool]]
) -> ColumnElement[bool]:
    """Return the condition that `build_word_condition` holds for the LIKE pattern of every word of `query`."""
    if not query.strip():
        return true()
    patterns = build_word_patterns(query)
    return and_(*map(build_word_condition, patterns)) if patterns else false()
