import unicodedata
from uuid import uuid4

import pytest

from sonnenplatz.accounts.passwords import get_crypt_context, hash_password, verify_password
from tests.factories.accounts import PASSWORD
from tests.factories.animals import create_animal


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        ("title", "Ko\u0308nigspython", "Königspython"),
        ("title", "Königs\u00adpython", "Königspython"),
        ("title", "\ufeffPastel\u00a0 Clown\r\nNZ\t26\u200b", "Pastel Clown NZ 26"),
        ("title", "o\u0308" * 100, "ö" * 100),
        ("description", "Frisst.\r\n\r\nZahm.\u2028Gesund.", "Frisst.\n\nZahm.\nGesund."),
        ("description", "120\u00a0cm  ½ m² 👩\u200d🔬", "120\u00a0cm  ½ m² 👩\u200d🔬"),
        ("postcode", "\u202a01067\u202c\u00a0", "01067"),
    ],
    ids=["umlaut", "soft hyphen", "spaces", "length", "line breaks", "typography", "postcode"],
)
async def test_pasted_text_is_stored_as_if_typed(client, auth_headers, field, text, expected):
    body = {"clientId": str(uuid4()), field: text}

    response = await client.post("/listings", json=body, headers=auth_headers)

    assert response.json()[field] == expected


async def test_pasted_query_finds_the_species(client, auth_headers):
    parameters = {"query": "\u200bKönigs\u00adpython"}

    response = await client.get("/species", params=parameters, headers=auth_headers)

    assert response.json()["items"][0]["scientificName"] == "Python regius"


@pytest.mark.parametrize("template", ["{}\r\n", "\u202a{}\u202c", "Lena <{}>"], ids=ascii)
async def test_pasted_address_signs_in(client, user, template):
    body = {"email": template.format(user.email), "password": PASSWORD}

    assert (await client.post("/auth/login", json=body)).status_code == 200


@pytest.mark.parametrize(("stored_form", "typed_form"), [("NFC", "NFD"), ("NFD", "NFC")])
async def test_password_matches_in_either_unicode_form(settings, stored_form, typed_form):
    password_hash = await hash_password(settings, unicodedata.normalize(stored_form, "Schildkröte"))

    typed_password = unicodedata.normalize(typed_form, "Schildkröte")

    assert await verify_password(settings, typed_password, password_hash)


async def test_stored_hash_of_a_decomposed_password_still_matches(settings):
    password = "Schildkro\u0308te"

    assert await verify_password(settings, password, get_crypt_context(settings).hash(password))


async def test_stored_name_of_invisible_characters_stays_editable(
    client, session, user, auth_headers
):
    animal = await create_animal(session, owner=user, name="\u200b")

    response = await client.patch(
        f"/animals/{animal.id}", json={"morph": "Clown"}, headers=auth_headers
    )

    assert response.status_code == 200


async def test_cleaning_a_stored_parent_name_keeps_its_snapshot(
    client, session, user, auth_headers
):
    father = {"name": "KP  01", "sex": "male"}
    animal = await create_animal(
        session, owner=user, external_father=father["name"], father_snapshot=father
    )

    response = await client.patch(
        f"/animals/{animal.id}", json={"morph": "Clown"}, headers=auth_headers
    )

    assert response.json()["fatherSnapshot"] is not None
