from uuid import uuid4

import pytest

from sonnenplatz.mail.service import MailContent
from sonnenplatz.notifications.payloads import ChatPayload, NotificationCategory
from sonnenplatz.notifications.service import send_notification_mail

SETTINGS_PATH = "/account/notification-settings"
CONTENT = MailContent(subject="Neue Nachricht", heading="Neue Nachricht", paragraphs=[])


@pytest.fixture
def save_setting(client, auth_headers):
    async def save_setting(category, channel, *, is_enabled):
        body = {"category": category, "channel": channel, "isEnabled": is_enabled}
        return await client.patch(SETTINGS_PATH, json=body, headers=auth_headers)

    return save_setting


@pytest.fixture
def list_disabled_settings(client, auth_headers):
    async def list_disabled_settings():
        items = (await client.get(SETTINGS_PATH, headers=auth_headers)).json()["items"]
        return [(item["category"], item["channel"]) for item in items if not item["isEnabled"]]

    return list_disabled_settings


async def test_every_setting_starts_enabled(list_disabled_settings):
    assert await list_disabled_settings() == []


async def test_setting_is_switched_off_alone(save_setting, list_disabled_settings):
    await save_setting("chat", "mail", is_enabled=False)

    assert await list_disabled_settings() == [("chat", "mail")]


@pytest.mark.parametrize("category", sorted(set(NotificationCategory) - {"moderation", "account"}))
async def test_optional_category_can_be_switched_off(save_setting, category):
    response = await save_setting(category, "push", is_enabled=False)

    assert response.status_code == 204


async def test_switching_off_twice_succeeds(save_setting):
    await save_setting("chat", "mail", is_enabled=False)

    response = await save_setting("chat", "mail", is_enabled=False)

    assert response.status_code == 204


async def test_setting_is_switched_on_again(save_setting, list_disabled_settings):
    await save_setting("chat", "mail", is_enabled=False)

    await save_setting("chat", "mail", is_enabled=True)

    assert await list_disabled_settings() == []


@pytest.mark.parametrize("channel", ["push", "mail"])
async def test_moderation_notices_cannot_be_switched_off(save_setting, channel):
    response = await save_setting("moderation", channel, is_enabled=False)

    assert response.json()["fields"] == {"category": "invalid_value"}


@pytest.mark.parametrize(
    ("category", "channel", "is_push_expected"),
    [("chat", "push", False), ("chat", "mail", True), ("community", "push", True)],
)
async def test_chat_push_follows_only_its_own_setting(
    save_setting, send_notification, emitted_events, category, channel, is_push_expected
):
    await save_setting(category, channel, is_enabled=False)

    await send_notification()

    assert emitted_events[0].data["isPushEnabled"] is is_push_expected


async def test_inbox_is_filled_while_push_is_off(save_setting, send_notification, count_unread):
    await save_setting("chat", "push", is_enabled=False)

    await send_notification()

    assert await count_unread() == 1


@pytest.mark.parametrize(
    ("category", "channel", "expected_mail_count"),
    [("chat", "mail", 0), ("chat", "push", 1), ("ratings", "mail", 1)],
)
async def test_chat_mail_follows_only_its_own_setting(
    session, save_setting, deliver_mails, user, category, channel, expected_mail_count
):
    await save_setting(category, channel, is_enabled=False)

    await send_notification_mail(
        session, user=user, payload=ChatPayload(conversation_id=uuid4()), content=CONTENT
    )
    await session.flush()

    assert len(await deliver_mails()) == expected_mail_count
