"""Corrects one word of a query that finds nothing."""

from collections.abc import Iterator
from itertools import islice

from rapidfuzz.distance import OSA
from sqlalchemy import or_, select, union
from sqlalchemy.orm import Session

from jobfinch.catalog.words import get_joined_form, split_words
from jobfinch.jobs.models import TitleWord
from jobfinch.jobs.terms import MAX_QUERY_WORD_COUNT
from jobfinch.search.criteria import SearchCriteria
from jobfinch.search.planning import MatchLevel, SearchPlan

# Shorter words are mostly abbreviations, which are one edit away from many unrelated words.
MIN_CORRECTED_WORD_LENGTH = 4
MAX_CANDIDATE_COUNT = 12
MAX_COMPARED_MATCH_COUNT = 50


def count_matches(session: Session, query: str, level: MatchLevel, limit: int) -> int:
    return len(SearchPlan(session, SearchCriteria(query)).fetch_newest_ids(level, limit))


def find_suspect_terms(session: Session, plan: SearchPlan) -> list[str]:
    """Return the terms whose correction alone could make the query match."""
    if plan.unknown_terms:
        return plan.unknown_terms if len(plan.unknown_terms) == 1 else []
    # If only the filters or hidden items exclude the matches, the query is spelled correctly.
    if plan.criteria.job_conditions and count_matches(session, plan.criteria.query, MatchLevel.DESCRIPTION, 1):
        return []
    return plan.criteria.terms


def load_nearby_title_words(session: Session, terms: list[str]) -> list[str]:
    """Return a superset of the title words one edit from `terms`: an edit leaves one side of the middle intact."""
    has_prefix = or_(*(TitleWord.word.like(f"{term[: len(term) // 2]}%") for term in terms))
    has_suffix = or_(*(TitleWord.reversed_word.like(f"{term[len(term) // 2 + 1 :][::-1]}%") for term in terms))
    words = select(TitleWord.word)
    return sorted(session.scalars(union(words.where(has_prefix), words.where(has_suffix))))


def generate_candidates(query: str, suspect_terms: list[str], title_words: list[str]) -> Iterator[str]:
    words = split_words(query)[:MAX_QUERY_WORD_COUNT]
    # A term that no title has is the likeliest error.
    for term in sorted(suspect_terms, key=lambda term: term in title_words):
        for title_word in title_words:
            if OSA.distance(term, title_word, score_cutoff=1) == 1:
                yield " ".join(title_word if get_joined_form(word) == term else word for word in words)


def correct_query(session: Session, plan: SearchPlan) -> str | None:
    """Return the correction that most titles match, or else that most jobs match. `plan` must match no job."""
    terms = find_suspect_terms(session, plan)
    terms = [term for term in terms if sum(map(str.isalpha, term)) >= MIN_CORRECTED_WORD_LENGTH]
    if not terms:
        return None
    title_words = load_nearby_title_words(session, terms)
    candidates = list(islice(generate_candidates(plan.criteria.query, terms, title_words), MAX_CANDIDATE_COUNT))
    # The caller's own search shows whether a sole candidate matches.
    if len(candidates) == 1:
        return candidates[0]
    for level in (MatchLevel.TITLE_WORDS, MatchLevel.DESCRIPTION):
        match_counts = [count_matches(session, query, level, MAX_COMPARED_MATCH_COUNT) for query in candidates]
        if any(match_counts):
            return candidates[match_counts.index(max(match_counts))]
    return None
