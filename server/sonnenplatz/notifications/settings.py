from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.errors import InvalidValueError
from sonnenplatz.notifications.models import NotificationChannel, NotificationOptOut
from sonnenplatz.notifications.payloads import NotificationCategory
from sonnenplatz.notifications.schemas import NotificationSetting, NotificationSettings

# Moderation notices are a legal duty (DSA Articles 16 and 17) and account notices answer the
# user's own request, so neither has a setting.
CONFIGURABLE_CHANNELS = {
    NotificationCategory.CHAT: [NotificationChannel.PUSH, NotificationChannel.MAIL],
    NotificationCategory.RATINGS: [NotificationChannel.PUSH, NotificationChannel.MAIL],
    NotificationCategory.TRANSFERS: [NotificationChannel.PUSH, NotificationChannel.MAIL],
    NotificationCategory.SAVED_SEARCHES: [NotificationChannel.PUSH],
    NotificationCategory.COMMUNITY: [NotificationChannel.PUSH],
    NotificationCategory.BREEDING: [NotificationChannel.PUSH, NotificationChannel.MAIL],
    NotificationCategory.SUBSCRIPTION: [NotificationChannel.PUSH, NotificationChannel.MAIL],
}


async def get_settings(session: AsyncSession, *, user_id: UUID) -> NotificationSettings:
    opt_outs = await session.scalars(select(NotificationOptOut).filter_by(user_id=user_id))
    disabled_pairs = {(opt_out.category, opt_out.channel) for opt_out in opt_outs}
    return NotificationSettings(
        items=[
            NotificationSetting(
                category=category,
                channel=channel,
                is_enabled=(category, channel) not in disabled_pairs,
            )
            for category, channels in CONFIGURABLE_CHANNELS.items()
            for channel in channels
        ]
    )


async def save_setting(
    session: AsyncSession, *, user_id: UUID, setting: NotificationSetting
) -> None:
    if setting.channel not in CONFIGURABLE_CHANNELS.get(setting.category, []):
        raise InvalidValueError(
            f"Category {setting.category} has no setting for {setting.channel}", field="category"
        )
    key = {"user_id": user_id, "category": setting.category, "channel": setting.channel}
    if setting.is_enabled:
        await session.execute(delete(NotificationOptOut).filter_by(**key))
    else:
        await session.execute(insert(NotificationOptOut).values(key).on_conflict_do_nothing())
