from uuid import uuid4

import pytest
from sqlalchemy import select

from sonnenplatz.reports.models import SnapshotItem
from tests.factories.accounts import create_user
from tests.factories.listings import create_listing


@pytest.fixture
async def author(session):
    return await create_user(session, display_name="Schnäppchen-Zoo", bio="Alles muss raus.")


@pytest.fixture
async def listing(session, author):
    return await create_listing(session, seller=author)


@pytest.fixture
def send_report(client, auth_headers):
    """Report `target` as `user`."""

    async def send_report(target_type, target, **overrides):
        body = {
            "clientId": str(uuid4()),
            "targetType": target_type,
            "targetId": str(target.id),
            "reason": "fraud",
        }
        return await client.post("/reports", json=body | overrides, headers=auth_headers)

    return send_report


@pytest.fixture
def list_snapshot_items(session):
    async def list_snapshot_items():
        return (await session.scalars(select(SnapshotItem).order_by(SnapshotItem.position))).all()

    return list_snapshot_items
