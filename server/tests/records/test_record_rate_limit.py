from uuid import uuid4

import limits
import pytest

from sonnenplatz.records.router import RECORD_WRITE_RATE
from tests.records.helpers import post_record

pytestmark = pytest.mark.usefixtures("release_rate_limits")

WRITE_LIMIT = limits.parse(RECORD_WRITE_RATE)


async def consume_writes(resources, user, count):
    await resources.rate_limiter.hit(WRITE_LIMIT, "record", str(user.id), cost=count)


async def test_last_feeding_of_a_round_of_1000_animals_is_stored(client, resources, user, animal):
    await consume_writes(resources, user, 999)

    response = await post_record(client, animal, "feedings", food="Maus")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "feedings"),
        ("POST", "weights"),
        ("POST", "sheddings"),
        ("POST", "diary-entries"),
        ("PUT", "records/{record_id}"),
        ("DELETE", "records/{record_id}"),
    ],
)
async def test_write_above_the_limit_is_refused(client, resources, user, animal, method, path):
    await consume_writes(resources, user, WRITE_LIMIT.amount)

    url = f"/animals/{animal.id}/{path.format(record_id=uuid4())}"
    response = await client.request(method, url, json={})

    assert response.status_code == 429
