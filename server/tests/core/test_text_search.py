import unicodedata

import pytest
from sqlalchemy import literal, select

from sonnenplatz.text_search import build_search_conditions, build_search_text, normalize_text

SPELLINGS = [
    "Königspython",
    "Koenigspython",
    "Konigspython",
    "KÖNIGSPYTHON",
    unicodedata.normalize("NFD", "Königspython"),
]
DIMENSIONS = ["100x50x60", "100 x 50 x 60", "100 \u00d7 50 \u00d7 60"]


async def is_match(session, *, text, query):
    conditions = build_search_conditions(literal(build_search_text(text)), query)
    return await session.scalar(select(1).where(*conditions)) is not None


@pytest.mark.parametrize("text", SPELLINGS)
@pytest.mark.parametrize("query", SPELLINGS)
async def test_umlaut_spellings_match_each_other(session, text, query):
    assert await is_match(session, text=text, query=query)


@pytest.mark.parametrize(("text", "query"), [("Weißlippe", "weiss"), ("Weisslippe", "weiß")])
async def test_sharp_s_matches_double_s(session, text, query):
    assert await is_match(session, text=text, query=query)


async def test_accents_are_ignored(session):
    assert await is_match(session, text="Nuevo León", query="leon")


async def test_query_matches_inside_a_compound(session):
    assert await is_match(session, text="Königspython", query="python")


async def test_letters_that_only_resemble_an_umlaut_stay_searchable(session):
    assert await is_match(session, text="Geckoeier", query="eier")


async def test_query_with_an_umlaut_matches_after_a_vowel_in_a_compound(session):
    assert await is_match(session, text="Geckoeierlöffel", query="Eierlöffel")


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Kornnatter", "Kornnattern"),
        ("Vogelspinne", "Vogelspinnen"),
        ("Leopardgecko", "Geckos"),
        ("Kaiserboa", "Boas"),
        ("Königspython", "Pythons"),
        ("Steppenwaran", "Warane"),
        ("Laubfrosch", "Frösche"),
        ("Jungtier", "Jungtiere"),
    ],
)
async def test_plural_matches_its_singular(session, text, query):
    assert await is_match(session, text=text, query=query)


async def test_singular_is_not_shortened_to_another_word(session):
    assert not await is_match(session, text="Lampropeltis", query="Lampe")


@pytest.mark.parametrize("text", DIMENSIONS)
@pytest.mark.parametrize("query", DIMENSIONS)
async def test_dimension_spellings_match_each_other(session, text, query):
    assert await is_match(session, text=text, query=query)


async def test_tokens_match_in_any_order(session):
    assert await is_match(session, text="Königspython Pastel", query=" pastel,  python ")


async def test_every_token_must_match(session):
    assert not await is_match(session, text="Königspython Pastel", query="python albino")


async def test_hyphenated_query_matches_a_compound(session):
    assert await is_match(session, text="Leopardgecko", query="Leopard-Gecko")


async def test_typographic_apostrophe_matches_a_plain_one(session):
    assert await is_match(session, text="Hermann's tortoise", query="Hermann’s")


async def test_sex_ratio_notation_is_one_token(session):
    assert not await is_match(session, text="0.1 Kornnatter", query="1.0")


@pytest.mark.parametrize("query", ["%", "_", "k%n", "k_rn", "\\"])
async def test_like_metacharacters_are_not_wildcards(session, query):
    assert not await is_match(session, text="Kornnatter", query=query)


@pytest.mark.parametrize("query", ["66%", "het_albino"])
async def test_like_metacharacters_match_themselves(session, query):
    assert await is_match(session, text="66% het_albino", query=query)


async def test_nul_character_separates_tokens(session):
    assert await is_match(session, text="Kornnatter", query="korn\x00natter")


@pytest.mark.parametrize("query", [None, "", "  "])
def test_blank_query_has_no_conditions(query):
    assert build_search_conditions(literal("text"), query) == []


def test_search_text_omits_missing_parts_and_repeated_tokens():
    assert build_search_text("Python regius", None, "Ball python") == "python regius ball"


def test_all_spellings_have_one_normalized_form():
    assert {normalize_text(spelling) for spelling in SPELLINGS} == {"konigspython"}
