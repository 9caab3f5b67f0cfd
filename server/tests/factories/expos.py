from datetime import timedelta
from uuid import uuid4

from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.expos import service
from sonnenplatz.expos.schemas import CreateExpoRequest


def build_expo_body(*, day_offset=7, day_count=1, **overrides):
    """Describe an expo in Köln that starts `day_offset` days from today."""
    first_day = get_current_berlin_date() + timedelta(days=day_offset)
    defaults = {
        "clientId": str(uuid4()),
        "name": "Musterbörse",
        "date": first_day.isoformat(),
        "endDate": (first_day + timedelta(days=day_count - 1)).isoformat(),
        "opensAt": "10:00",
        "closesAt": "16:00",
        "venue": "Musterhalle",
        "street": "Musterstraße 1",
        "postcode": "50667",
    }
    return defaults | overrides


async def create_expo(session, **overrides):
    request = CreateExpoRequest.model_validate(build_expo_body(**overrides))
    return await service.create_expo(session, request=request)
