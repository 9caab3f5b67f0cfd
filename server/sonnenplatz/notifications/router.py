from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.notifications import inbox, settings
from sonnenplatz.notifications.schemas import (
    NotificationItem,
    NotificationSetting,
    NotificationSettings,
    UnreadNotifications,
)
from sonnenplatz.pagination import Page, PageDependency

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[NotificationItem]:
    return await inbox.list_notifications(session, user_id=user.id, page=page)


@router.get("/notifications/unread")
async def count_unread_notifications(
    session: SessionDependency, user: CurrentUser
) -> UnreadNotifications:
    unread_count = await inbox.count_unread_notifications(session, user_id=user.id)
    return UnreadNotifications(unread_count=unread_count)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: SessionDependency, user: CurrentUser) -> None:
    await inbox.mark_notifications_read(session, user_id=user.id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    session: SessionDependency, user: CurrentUser, notification_id: UUID
) -> None:
    await inbox.mark_notification_read(session, user_id=user.id, notification_id=notification_id)


@router.get("/account/notification-settings")
async def get_notification_settings(
    session: SessionDependency, user: CurrentUser
) -> NotificationSettings:
    return await settings.get_settings(session, user_id=user.id)


@router.patch("/account/notification-settings", status_code=204)
async def update_notification_setting(
    session: SessionDependency, user: CurrentUser, body: NotificationSetting
) -> None:
    await settings.save_setting(session, user_id=user.id, setting=body)
