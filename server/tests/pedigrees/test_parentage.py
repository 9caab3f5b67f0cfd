import asyncio
from datetime import date
from uuid import uuid4

import pytest

from tests.support.responses import get_error

OK = (200, None)


async def test_animal_cannot_be_the_parent_of_its_own_father(create_own_animal, patch_animal):
    father = await create_own_animal()
    animal = await create_own_animal(father_id=father.id)

    response = await patch_animal(father, motherId=animal.id)

    assert response.json()["fields"] == {"motherId": "pedigree_cycle"}


async def test_animal_cannot_be_its_own_parent(create_own_animal, patch_animal):
    animal = await create_own_animal()

    assert get_error(await patch_animal(animal, fatherId=animal.id)) == (422, "pedigree_cycle")


async def test_cycle_is_found_through_forty_generations_of_line_breeding(
    create_own_animal, patch_animal
):
    founder = father = await create_own_animal()
    mother = await create_own_animal()
    for _ in range(40):
        parent_ids = {"father_id": father.id, "mother_id": mother.id}
        father = await create_own_animal(**parent_ids)
        mother = await create_own_animal(**parent_ids)

    assert get_error(await patch_animal(founder, fatherId=father.id)) == (422, "pedigree_cycle")


async def test_same_ancestor_in_two_branches_is_valid(create_own_animal, patch_animal):
    grandfather = await create_own_animal()
    father = await create_own_animal(father_id=grandfather.id)
    mother = await create_own_animal(father_id=grandfather.id)
    animal = await create_own_animal(father_id=father.id)

    assert get_error(await patch_animal(animal, motherId=mother.id)) == OK


@pytest.mark.parametrize(
    ("field", "sex", "expected"),
    [
        ("fatherId", "female", (422, "father_is_female")),
        ("motherId", "male", (422, "mother_is_male")),
        ("fatherId", "male", OK),
        ("motherId", "female", OK),
        ("fatherId", "unknown", OK),
        ("motherId", "unknown", OK),
    ],
)
async def test_sex_must_fit_the_role(create_own_animal, patch_animal, field, sex, expected):
    parent = await create_own_animal(sex=sex)
    animal = await create_own_animal()

    assert get_error(await patch_animal(animal, **{field: parent.id})) == expected


async def test_father_and_mother_must_differ(create_own_animal, patch_animal):
    parent = await create_own_animal()
    animal = await create_own_animal(father_id=parent.id)

    assert get_error(await patch_animal(animal, motherId=parent.id)) == (422, "parents_identical")


def parse_birth_date(text):
    """Convert "2024", "2024-06" or "2024-06-15" to a birth date with that precision."""
    if text is None:
        return {}
    return {
        "birth_date": date.fromisoformat(f"{text}-01-01"[:10]),
        "birth_date_precision": ["year", "month", "day"][text.count("-")],
    }


@pytest.mark.parametrize(
    ("parent_date", "child_date", "is_valid"),
    [
        ("2024-06-14", "2024-06-15", True),
        ("2024-06-15", "2024-06-15", False),
        ("2024-06-16", "2024-06-15", False),
        ("2024-06-15", "2024", True),
        ("2024-12-31", "2024", False),
        ("2024-02-28", "2024-02", True),
        ("2024-02-29", "2024-02", False),
        ("2024", "2024", True),
        ("2024", "2024-01-01", False),
        ("2025", "2024", False),
        (None, "2024-06-15", True),
        ("2024-06-15", None, True),
    ],
)
async def test_parent_must_be_able_to_be_strictly_older(
    create_own_animal, patch_animal, parent_date, child_date, is_valid
):
    parent = await create_own_animal(**parse_birth_date(parent_date))
    child = await create_own_animal(**parse_birth_date(child_date))

    response = await patch_animal(child, motherId=parent.id)

    assert get_error(response) == (OK if is_valid else (422, "parent_not_older"))


async def test_editing_a_birth_date_rechecks_the_parents(create_own_animal, patch_animal):
    father = await create_own_animal(birth_date=date(2020, 6, 1))
    animal = await create_own_animal(father_id=father.id)

    response = await patch_animal(animal, birthDate="2019-06-01")

    assert response.json()["fields"] == {"birthDate": "parent_not_older"}


async def test_editing_a_birth_date_rechecks_the_offspring(create_own_animal, patch_animal):
    mother = await create_own_animal()
    await create_own_animal(mother_id=mother.id, birth_date=date(2020, 6, 1), archived=True)

    response = await patch_animal(mother, birthDate="2021-06-01")

    assert response.json()["fields"] == {"birthDate": "offspring_not_younger"}


@pytest.mark.parametrize(("column", "sex"), [("father_id", "female"), ("mother_id", "male")])
async def test_editing_the_sex_rechecks_the_offspring(create_own_animal, patch_animal, column, sex):
    parent = await create_own_animal()
    await create_own_animal(**{column: parent.id})

    response = await patch_animal(parent, sex=sex)

    assert response.json()["fields"] == {"sex": "sex_conflicts_with_offspring"}


async def test_parents_of_a_new_animal_are_checked(client, auth_headers, create_own_animal):
    female = await create_own_animal(sex="female")
    body = {
        "clientId": str(uuid4()),
        "name": "KP-1",
        "speciesId": str(female.species_id),
        "fatherId": str(female.id),
    }

    response = await client.post("/animals", json=body, headers=auth_headers)

    assert get_error(response) == (422, "father_is_female")


async def test_archived_animal_can_become_a_parent(create_own_animal, patch_animal):
    father = await create_own_animal(archived=True)

    assert get_error(await patch_animal(await create_own_animal(), fatherId=father.id)) == OK


async def test_animal_of_another_user_cannot_be_a_parent(
    create_own_animal, patch_animal, foreign_animal
):
    response = await patch_animal(await create_own_animal(), fatherId=foreign_animal.id)

    assert get_error(response) == (404, "not_found")


async def test_unknown_parent_id_is_reported_at_its_field(create_own_animal, patch_animal):
    response = await patch_animal(await create_own_animal(), fatherId=uuid4())

    assert response.json()["fields"] == {"fatherId": "not_found"}


@pytest.mark.real_commits
async def test_only_one_of_two_parallel_opposite_links_is_stored(
    session, create_own_animal, patch_animal
):
    pairs = [(await create_own_animal(), await create_own_animal()) for _ in range(5)]
    await session.commit()

    for first, second in pairs:
        responses = await asyncio.gather(
            patch_animal(first, fatherId=second.id), patch_animal(second, fatherId=first.id)
        )

        assert {get_error(response) for response in responses} == {OK, (422, "pedigree_cycle")}
