from datetime import date, timedelta
from graphlib import TopologicalSorter

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

ANIMAL_COUNT = 4
PERIOD_FORMATS = {"day": "%Y-%m-%d", "month": "%Y-%m", "year": "%Y"}
BOUNDARY_DATES = ["2023-12-31", "2024-01-01", "2024-01-31", "2024-02-01", "2024-12-31"]

indexes = st.integers(0, ANIMAL_COUNT - 1)
parent_changes = st.dictionaries(st.sampled_from(["fatherId", "motherId"]), indexes, min_size=1)
sex_changes = st.fixed_dictionaries({"sex": st.sampled_from(["male", "female", "unknown"])})
birth_date_changes = st.fixed_dictionaries(
    {
        "birthDate": st.sampled_from([*BOUNDARY_DATES, None]),
        "birthDatePrecision": st.sampled_from(list(PERIOD_FORMATS)),
    }
)
edit_sequences = st.lists(
    st.tuples(indexes, parent_changes | sex_changes | birth_date_changes), min_size=10, max_size=20
)


def can_be_born_after(child, parent_birth_date: date):
    period_format = PERIOD_FORMATS[child.birth_date_precision]
    next_day = parent_birth_date + timedelta(days=1)
    return next_day.strftime(period_format) <= child.birth_date.strftime(period_format)


def assert_valid_pedigrees(animals):
    animals_by_id = {animal.id: animal for animal in animals}
    graph = {animal.id: {animal.father_id, animal.mother_id} - {None} for animal in animals}
    # Raises CycleError.
    TopologicalSorter(graph).prepare()
    for child in animals:
        for parent_id, impossible_sex in [(child.father_id, "female"), (child.mother_id, "male")]:
            if parent := animals_by_id.get(parent_id):
                assert child.father_id != child.mother_id
                assert parent.sex != impossible_sex
                if parent.birth_date and child.birth_date:
                    assert can_be_born_after(child, parent.birth_date)


# Each example creates its own animals, so the examples can share the fixtures.
@settings(
    max_examples=20, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(edits=edit_sequences)
async def test_no_sequence_of_edits_yields_a_cycle_or_an_invalid_parent(
    session, user, create_own_animal, patch_animal, edits
):
    user.tier = "pro"
    animals = [await create_own_animal() for _ in range(ANIMAL_COUNT)]

    for index, changes in edits:
        fields = {
            name: animals[value].id if name.endswith("Id") else value
            for name, value in changes.items()
        }
        response = await patch_animal(animals[index], **fields)

        assert response.status_code in {200, 422}
        await session.refresh(animals[index])
        assert_valid_pedigrees(animals)
