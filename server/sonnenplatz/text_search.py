"""Substring search that ignores case, accents, plural endings and the spelling of umlauts.

PostgreSQL's German full-text search finds "Königspython" with neither "python" nor
"Koenigspython". A searchable row stores `build_search_text` in a column with a trigram index,
and a query filters that column with `build_search_conditions`.
"""

import re
import unicodedata

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, all_, bindparam

UMLAUT_DIGRAPHS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
DIGRAPH_PATTERN = re.compile(r"([aou])e+")
LIKE_METACHARACTER_PATTERN = re.compile(r"[%_\\]")
# NUL is a separator because PostgreSQL rejects it in text values.
TOKEN_PATTERN = re.compile(r"[^\s\x00,;:!?/()\"'\-\u2010-\u201f]+")
DIMENSION_SEPARATOR_PATTERN = re.compile(r"(?<=\d)\s*[xX*\u00d7]\s*(?=\d)")
# Without its last letter, a plural with one of these endings is part of its singular.
PLURAL_ENDINGS = ("en", "eln", "ern", "os", "oas", "ons", "ane", "che", "ere", "nke", "one")
MIN_PLURAL_LENGTH = 4

# For `column.like(…)` in a cached statement, which is executed with `build_search_patterns`.
ALL_QUERY_PATTERNS = all_(bindparam("query_patterns", type_=ARRAY(Text)))


def build_search_text(*parts: str | None) -> str:
    """Return the distinct tokens of `parts`, each in both spellings ("oe" and "o" for "ö")."""
    tokens = split_search_tokens(" ".join(part for part in parts if part))
    spellings = (spelling for token in tokens for spelling in _list_spellings(token))
    return " ".join(dict.fromkeys(spellings))


def build_search_conditions(
    column: SQLColumnExpression[str], query: str | None
) -> list[ColumnElement[bool]]:
    """Return one condition per token of `query`, for `statement.where(*conditions)`."""
    return [column.like(pattern) for pattern in build_search_patterns(query or "")]


def build_search_patterns(query: str) -> list[str]:
    """Return the LIKE patterns that a search text must all match."""
    return [build_like_pattern(term) for term in list_search_terms(query)]


def list_search_terms(query: str) -> list[str]:
    """Return the distinct substrings that a search text must all contain."""
    tokens = split_search_tokens(DIMENSION_SEPARATOR_PATTERN.sub(" ", query))
    return list(dict.fromkeys(_strip_plural(_build_search_term(token)) for token in tokens))


def build_like_pattern(term: str) -> str:
    escaped_term = LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", term)
    return f"%{escaped_term}%"


def split_search_tokens(text: str) -> list[str]:
    """Split `text` into case-folded, composed tokens at whitespace and punctuation."""
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    tokens = (token.strip(".") for token in TOKEN_PATTERN.findall(folded_text))
    return [token for token in tokens if token]


def normalize_text(text: str) -> str:
    """Return one form for all spellings of `text`, to compare two strings in Python."""
    return _collapse_digraphs(_strip_accents(" ".join(split_search_tokens(text))))


def _build_search_term(token: str) -> str:
    """Return the spelling of `token` without digraphs, which every search text stores."""
    spellings = _list_spellings(token)
    # In a compound such as "Geckoeierlöffel", that spelling also loses the "e" after the "o".
    return spellings[1].lstrip("e") if len(spellings) > 1 else spellings[0]


def _strip_plural(term: str) -> str:
    """Return "gecko" for "geckos". Terms are substrings, so a shortened one loses no match."""
    is_plural = len(term) >= MIN_PLURAL_LENGTH and term.endswith(PLURAL_ENDINGS)
    return term[:-1] if is_plural else term


def _list_spellings(token: str) -> list[str]:
    """Return `token` with "oe" for "ö" and, if that differs, with "o" for both "ö" and "oe"."""
    with_digraphs = _strip_accents(token.translate(UMLAUT_DIGRAPHS))
    return list(dict.fromkeys([with_digraphs, _collapse_digraphs(with_digraphs)]))


def _collapse_digraphs(text: str) -> str:
    return DIGRAPH_PATTERN.sub(r"\1", text)


def _strip_accents(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFD", text)
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))
