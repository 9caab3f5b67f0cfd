from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.notifications.models import Notification
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task

NOTIFICATION_LIFETIME = timedelta(days=180)


@register_task(period=crontab(hour=4, minute=20))
async def delete_expired_notifications(resources: Resources) -> None:
    cutoff_time = get_current_time() - NOTIFICATION_LIFETIME
    async with open_transaction(resources) as session:
        await session.execute(delete(Notification).where(Notification.created_at < cutoff_time))
