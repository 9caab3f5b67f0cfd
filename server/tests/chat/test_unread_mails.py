from datetime import timedelta

import pytest
import time_machine

from sonnenplatz.blocks.service import block_user
from sonnenplatz.chat.events import handle_read
from sonnenplatz.chat.schemas import ReadRequest
from sonnenplatz.chat.tasks import send_unread_message_mails
from sonnenplatz.clock import get_current_time

pytestmark = pytest.mark.usefixtures("conversation")


@pytest.fixture
def run_job(session, resources, deliver_mails):
    """`await run_job(after_minutes=10)` runs the job at that time and returns all mails so far."""

    async def run_job(*, after_minutes):
        await session.flush()
        with time_machine.travel(get_current_time() + timedelta(minutes=after_minutes)):
            await send_unread_message_mails(resources)
            return await deliver_mails()

    return run_job


async def test_recipient_is_mailed_after_ten_unread_minutes(run_job):
    [mail] = await run_job(after_minutes=10)

    assert mail.subject == "Neue Nachricht von Lena Hoffmann"
    assert "Pastel het. Clown" in mail.text


async def test_mail_links_to_the_conversation(run_job):
    [mail] = await run_job(after_minutes=10)

    assert "/share/notification?type=chat&conversationId=" in mail.links[0]


async def test_no_mail_is_sent_earlier(run_job):
    assert await run_job(after_minutes=9) == []


async def test_further_unread_messages_cause_no_second_mail(
    run_job, send_message, buyer, conversation
):
    await run_job(after_minutes=10)
    await send_message(buyer, conversation_id=conversation.id)

    assert len(await run_job(after_minutes=30)) == 1


async def test_read_message_causes_no_mail(run_job, run_handler, seller, conversation):
    await run_handler(handle_read, seller, ReadRequest(conversation_id=conversation.id, sequence=1))

    assert await run_job(after_minutes=10) == []


async def test_message_after_reading_causes_another_mail(
    run_job, run_handler, send_message, buyer, seller, conversation
):
    await run_job(after_minutes=10)
    await run_handler(handle_read, seller, ReadRequest(conversation_id=conversation.id, sequence=1))
    await send_message(buyer, conversation_id=conversation.id)

    assert len(await run_job(after_minutes=10)) == 2


async def test_blocked_sender_causes_no_mail(session, run_job, buyer, seller):
    await block_user(session, blocker_id=seller.id, blocked_id=buyer.id)

    assert await run_job(after_minutes=10) == []


async def test_unconfirmed_address_gets_no_mail(run_job, seller):
    seller.email_confirmed_at = None

    assert await run_job(after_minutes=10) == []


async def test_mail_omits_the_title_of_a_removed_listing(run_job, listing):
    listing.status = "removed"

    [mail] = await run_job(after_minutes=10)

    assert "hat dir zu einer Anzeige geschrieben" in mail.text
