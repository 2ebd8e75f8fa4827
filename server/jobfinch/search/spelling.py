"""Corrects one word of a query that finds nothing."""

from collections.abc import Iterator
from itertools import islice

from pyroaring import BitMap
from rapidfuzz.distance import OSA
from sqlalchemy import or_, select, union
from sqlalchemy.orm import Session

from jobfinch.catalog.word_search import QueryWord
from jobfinch.catalog.words import MAX_QUERY_WORD_COUNT, get_joined_form, split_words
from jobfinch.jobs.index_keys import build_term_group
from jobfinch.jobs.indexing import load_open_job_ids
from jobfinch.jobs.models import TitleWord
from jobfinch.search.matches import MatchLevel, QueryMatches, find_matches, load_query_entries, match_query

# Shorter words are mostly abbreviations, which are one edit away from many unrelated words.
MIN_CORRECTED_WORD_LENGTH = 4
MAX_CANDIDATE_COUNT = 12


def list_suspect_terms(matches: QueryMatches, open_ids: BitMap) -> list[str]:
    """Return the terms whose correction alone could make the query match."""
    job_ids_by_term = {term: matches.entries.get_ids(build_term_group(term)) & open_ids for term in matches.terms}
    if unknown_terms := [term for term, job_ids in job_ids_by_term.items() if not job_ids]:
        return unknown_terms if len(unknown_terms) == 1 else []
    # If only the filters or hidden items exclude the matches, the query is spelled correctly.
    return [] if open_ids.intersection(*job_ids_by_term.values()) else matches.terms


def load_nearby_title_words(session: Session, terms: list[str]) -> list[str]:
    """Return a superset of the title words one edit from `terms`: an edit leaves one side of the middle intact."""
    prefixes = [QueryWord(term[: len(term) // 2], is_prefix=True) for term in terms]
    reversed_suffixes = [QueryWord(term[len(term) // 2 + 1 :][::-1], is_prefix=True) for term in terms]
    has_prefix = or_(*(prefix.build_condition(TitleWord.word) for prefix in prefixes))
    has_suffix = or_(*(suffix.build_condition(TitleWord.reversed_word) for suffix in reversed_suffixes))
    words = select(TitleWord.word)
    return sorted(session.scalars(union(words.where(has_prefix), words.where(has_suffix))))


def generate_candidates(query: str, suspect_terms: list[str], title_words: list[str]) -> Iterator[str]:
    words = split_words(query)[:MAX_QUERY_WORD_COUNT]
    # A term that no title has is the likeliest error.
    for term in sorted(suspect_terms, key=lambda term: term in title_words):
        for title_word in title_words:
            if OSA.distance(term, title_word, score_cutoff=1) == 1:
                yield " ".join(title_word if get_joined_form(word) == term else word for word in words)


def list_corrections(session: Session, query: str, suspect_terms: list[str]) -> list[str]:
    terms = [term for term in suspect_terms if sum(map(str.isalpha, term)) >= MIN_CORRECTED_WORD_LENGTH]
    if not terms:
        return []
    return list(islice(generate_candidates(query, terms, load_nearby_title_words(session, terms)), MAX_CANDIDATE_COUNT))


def count_titles_and_jobs(matches: QueryMatches) -> tuple[int, int]:
    return len(matches.filter_by_level(MatchLevel.TITLE_WORDS)), len(matches.job_ids)


def find_corrected_matches(session: Session, query: str, job_ids: BitMap) -> tuple[QueryMatches, str | None]:
    """Return the matches of `query` and None, or, if only a correction has matches, those and that correction."""
    matches = find_matches(session, query, job_ids)
    if matches.job_ids:
        return matches, None
    open_ids = load_open_job_ids(session)
    corrections = list_corrections(session, query, list_suspect_terms(matches, open_ids))
    if not corrections:
        return matches, None
    entries = load_query_entries(session, corrections)
    correction = max(corrections, key=lambda text: count_titles_and_jobs(match_query(entries, text, open_ids)))
    corrected_matches = match_query(entries, correction, job_ids)
    return corrected_matches, correction if corrected_matches.job_ids else None
