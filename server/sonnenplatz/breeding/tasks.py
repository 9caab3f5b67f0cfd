from celery.schedules import crontab

from sonnenplatz.breeding import reminders
from sonnenplatz.database import open_transaction
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task


@register_task(period=crontab(minute="0,30"))
async def send_hatch_reminders(resources: Resources) -> None:
    # Checked here instead of in the crontab, because a queued task can run hours late.
    if not reminders.is_berlin_morning():
        return
    async with open_transaction(resources) as session:
        owner_ids = await reminders.list_owner_ids_to_remind(session)
    for owner_id in owner_ids:
        async with open_transaction(resources) as session:
            await reminders.send_due_reminders(session, owner_id=owner_id)
