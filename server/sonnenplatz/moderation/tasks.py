from celery.schedules import crontab

from sonnenplatz.database import open_transaction
from sonnenplatz.moderation.retention import delete_expired_records
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task


@register_task(period=crontab(hour=4, minute=40))
async def delete_expired_moderation_records(resources: Resources) -> None:
    async with open_transaction(resources) as session:
        await delete_expired_records(session)
