"""Package search that ignores case, spacing and punctuation, and falls back to trigram similarity."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import ColumnElement, Integer, and_, case, cast, func, literal, or_

from kushal.catalog.models import Package

TERM_SEPARATOR = "|"
# The range holds the Indian scripts, whose vowel signs \w does not match.
WORD_PATTERN = re.compile(r"(?:[^\W_]|[\u0900-\u0d7f])+")


class PackageMatch(NamedTuple):
    condition: ColumnElement[bool]
    # Lower ranks sort first.
    rank: ColumnElement[int]


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.casefold())


def build_search_columns(*, name: str, tests: Sequence[str], aliases: Sequence[str]) -> dict[str, str]:
    words_by_term = [split_words(term) for term in (name, *aliases, *tests)]
    compact_terms = ["".join(words) for words in words_by_term]
    return {
        "compact_name": compact_terms[0],
        "compact_terms": TERM_SEPARATOR.join(["", *compact_terms, ""]),
        "search_words": "".join(f" {word}" for words in words_by_term for word in words),
    }


def build_literal_match(words: Sequence[str]) -> PackageMatch:
    """Match a name, alias or test that contains `words` with any spacing, or a package with all of them as prefixes."""
    compact_query = "".join(words)
    is_whole_term = Package.compact_terms.contains(f"{TERM_SEPARATOR}{compact_query}{TERM_SEPARATOR}")
    is_in_name = Package.compact_name.contains(compact_query)
    return PackageMatch(
        condition=or_(
            Package.compact_terms.contains(compact_query),
            and_(*(Package.search_words.contains(f" {word}") for word in words)),
        ),
        rank=case(
            (Package.compact_name == compact_query, 0),
            (is_in_name & is_whole_term, 1),
            (Package.compact_name.startswith(compact_query), 2),
            (is_in_name, 3),
            (is_whole_term & (func.cardinality(Package.tests) == 1), 4),
            (is_whole_term, 5),
            else_=6,
        ),
    )


def build_fuzzy_match(words: Sequence[str]) -> PackageMatch:
    query = " ".join(words)
    similarity = func.word_similarity(query, Package.name) + func.word_similarity(query, Package.search_words)
    return PackageMatch(
        condition=literal(query).bool_op("<%")(Package.search_words), rank=cast(similarity * -100, Integer)
    )
