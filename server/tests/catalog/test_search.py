import pytest

from tests.support.catalog import create_package
from tests.support.responses import get_refusal, list_items


@pytest.fixture(autouse=True)
async def create_catalog(session):
    await create_package(session, name="Full Body Checkup", tests=["HbA1c", "Fasting Blood Sugar"], sort_order=1)
    await create_package(session, name="HbA1c", tests=["HbA1c"], sort_order=2)
    await create_package(session, name="Thyroid Profile", tests=["TSH"], aliases=["TFT"], sort_order=3)


async def search_names(client, query):
    return [package["name"] for package in await list_items(client, "/packages", q=query)]


@pytest.mark.parametrize("query", ["HbA1c", "hba1c", " Hb A1c ", "hb-a1c", "H.B.A.1.C"])
async def test_name_match_ranks_first_whatever_the_case_spacing_or_punctuation(client, query):
    assert await search_names(client, query) == ["HbA1c", "Full Body Checkup"]


async def test_alias_matches(client):
    assert await search_names(client, "tft") == ["Thyroid Profile"]


async def test_hindi_aliases_that_differ_in_a_vowel_sign_are_distinct(client, session):
    await create_package(session, name="Heart Care", aliases=["दिल"])
    await create_package(session, name="Lentil Allergy", aliases=["दाल"])

    assert await search_names(client, "दिल") == ["Heart Care"]


async def test_words_match_in_any_order(client):
    assert await search_names(client, "sugar fasting") == ["Full Body Checkup"]


async def test_one_typo_is_tolerated(client):
    assert await search_names(client, "thyriod") == ["Thyroid Profile"]


@pytest.mark.parametrize("query", ["xylophone", "'; DROP TABLE packages; --", "z%z"])
async def test_unrelated_query_matches_nothing(client, query):
    assert await search_names(client, query) == []


async def test_nul_character_is_refused(client):
    response = await client.get("/packages", params={"q": "a\0b"})

    assert get_refusal(response) == (422, "invalid_input")
