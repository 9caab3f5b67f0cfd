from sqlalchemy import func, select

from sonnenplatz.notifications.models import Notification


async def update_row(session, row, **values):
    for column, value in values.items():
        setattr(row, column, value)
    await session.flush()


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def list_notification_payloads(session, user):
    statement = select(Notification.payload).where(Notification.user_id == user.id)
    return list(await session.scalars(statement))
