from datetime import date
from io import BytesIO

import pytest
from PIL import Image

from dev.pdf_reader import extract_page_texts
from tests.factories.animals import create_animals
from tests.support.rows import update_row


@pytest.fixture
def read_label_sheets(client, auth_headers):
    async def read_label_sheets(animals):
        animal_ids = [str(animal.id) for animal in animals]
        await client.put("/pedigree-shares", json={"animalIds": animal_ids}, headers=auth_headers)
        response = await client.get(
            "/pedigree-shares/labels", params={"animalId": animal_ids}, headers=auth_headers
        )
        return extract_page_texts(response.raise_for_status().content)

    return read_label_sheets


async def test_label_shows_morph_sex_and_birth_year(create_own_animal, read_label_sheets):
    animal = await create_own_animal(
        morph="Clown", sex="female", birth_date=date(2024, 6, 1), birth_date_precision="day"
    )

    [text] = await read_label_sheets([animal])

    assert text.endswith("Clown 0.1 · 2024")


async def test_name_stays_text(create_own_animal, read_label_sheets):
    [text] = await read_label_sheets([await create_own_animal(name="Işık & <b>")])

    assert text.startswith("Işık & <b>")


async def test_long_word_is_not_split(create_own_animal, read_label_sheets):
    [text] = await read_label_sheets([await create_own_animal(name="Rumpelstilzchen")])

    assert text.startswith("Rumpelstilzchen")


async def test_22nd_label_starts_a_new_sheet(session, user, create_own_animal, read_label_sheets):
    last_animal = await create_own_animal(name="Odin")
    animals = await create_animals(session, owner=user, count=21)

    _, second_sheet = await read_label_sheets([*animals, last_animal])

    assert second_sheet.startswith("Odin")


async def test_sharing_several_pedigrees_keeps_a_printed_code_valid(
    client, create_own_animal, read_label_sheets
):
    await read_label_sheets([await create_own_animal(share_token="token")])

    assert (await client.get("/public/pedigree/token")).status_code == 200


async def test_label_picture_prints_at_the_size_of_a_label(client, auth_headers, create_own_animal):
    animal = await create_own_animal(share_token="token")

    response = await client.get(f"/animals/{animal.id}/share/label", headers=auth_headers)

    picture = Image.open(BytesIO(response.content))
    assert picture.width / picture.info["dpi"][0] * 25.4 == pytest.approx(63.5, abs=0.1)


async def test_unshared_pedigree_has_no_label(client, auth_headers, create_own_animal):
    animal = await create_own_animal()

    response = await client.get(f"/animals/{animal.id}/share/label", headers=auth_headers)

    assert response.status_code == 404


async def test_label_of_another_user_is_not_found(client, session, auth_headers, foreign_animal):
    await update_row(session, foreign_animal, share_token="token")

    response = await client.get(
        f"/pedigree-shares/labels?animalId={foreign_animal.id}", headers=auth_headers
    )

    assert response.status_code == 404
