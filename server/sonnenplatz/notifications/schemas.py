from datetime import datetime
from uuid import UUID

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.notifications.models import NotificationChannel
from sonnenplatz.notifications.payloads import NotificationCategory, NotificationPayload
from sonnenplatz.realtime.server import ServerEvent
from sonnenplatz.schemas import ApiModel


class NotificationItem(ApiModel):
    id: UUID
    payload: NotificationPayload
    actor: UserSummary | None
    excerpt: str
    created_at: datetime
    read_at: datetime | None


class UnreadNotifications(ApiModel):
    unread_count: int


class NotificationSetting(ApiModel):
    category: NotificationCategory
    channel: NotificationChannel
    is_enabled: bool


class NotificationSettings(ApiModel):
    items: list[NotificationSetting]


class NotificationNewEvent(ServerEvent):
    event_name = "notification:new"

    notification: NotificationItem
    is_push_enabled: bool


class NotificationsClearedEvent(ServerEvent):
    """These notifications were read or withdrawn."""

    event_name = "notification:cleared"

    notification_ids: list[UUID]
