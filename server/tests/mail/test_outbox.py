import asyncio
from contextlib import suppress
from datetime import timedelta
from email import message_from_bytes
from unittest.mock import AsyncMock, patch

import pytest
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.clock import get_current_time
from sonnenplatz.languages import Language
from sonnenplatz.mail.models import OutgoingMail
from sonnenplatz.mail.service import MailContent, queue_mail
from sonnenplatz.mail.tasks import MAX_ATTEMPT_COUNT, send_due_mails
from tests.settings import override_settings


@pytest.fixture
def smtp_outage_resources(resources, unused_tcp_port):
    return override_settings(resources, smtp_url=f"smtp://127.0.0.1:{unused_tcp_port}")


async def create_mail(session, *, recipient="lena@example.com", subject="Hallo", paragraph="Text"):
    content = MailContent(subject=subject, heading="Hallo", paragraphs=[paragraph])
    queue_mail(session, recipient=recipient, language=Language.GERMAN, content=content)
    await session.commit()


async def count_queued_mails(session):
    return await session.scalar(select(func.count(OutgoingMail.id)))


async def test_mail_is_sent_once(session, deliver_mails):
    await create_mail(session)

    await deliver_mails()

    assert len(await deliver_mails()) == 1


@pytest.mark.real_commits
async def test_parallel_workers_send_each_mail_once(session, mail_sink, deliver_mails):
    for subject in "abc":
        await create_mail(session, subject=subject)

    await asyncio.gather(*(deliver_mails() for _ in range(4)))

    assert sorted(mail.subject for mail in mail_sink.list_mails()) == ["a", "b", "c"]


async def test_unsendable_mail_does_not_block_the_next(session, deliver_mails):
    session.add(OutgoingMail(recipient="a\nb", subject="", text_body="", html_body=""))
    await session.flush()
    await create_mail(session)

    assert [mail.to for mail in await deliver_mails()] == ["lena@example.com"]


async def test_both_bodies_link_to_the_imprint(session, deliver_mails):
    await create_mail(session)

    [mail] = await deliver_mails()

    assert "Impressum: https://sonnenplatz.example/legal/imprint" in mail.text
    assert 'href="https://sonnenplatz.example/legal/imprint"' in mail.html


async def test_user_text_stays_text_in_both_bodies(session, deliver_mails):
    await create_mail(session, paragraph="Işık & Łąka <GbR>")

    [mail] = await deliver_mails()

    assert "Işık & Łąka <GbR>" in mail.text
    assert "Işık &amp; Łąka &lt;GbR&gt;" in mail.html


async def test_line_break_in_the_subject_adds_no_header(session, deliver_mails):
    await create_mail(session, subject="Hallo\r\nBcc: other@example.com")

    [mail] = await deliver_mails()

    assert mail.subject == "Hallo Bcc: other@example.com"


async def test_domain_with_an_umlaut_is_sent_in_ascii(session, deliver_mails):
    await create_mail(session, recipient="lena@müller.example")

    [mail] = await deliver_mails()

    assert mail.to == "lena@xn--mller-kva.example"


@pytest.mark.parametrize(("seconds", "expected_count"), [(30, 0), (61, 1)])
async def test_mail_is_retried_a_minute_after_an_outage(
    session, smtp_outage_resources, deliver_mails, time_machine, seconds, expected_count
):
    await create_mail(session)
    await send_due_mails(smtp_outage_resources)

    time_machine.move_to(timedelta(seconds=seconds))

    assert len(await deliver_mails()) == expected_count


async def test_mail_is_discarded_after_the_last_attempt(
    session, smtp_outage_resources, time_machine
):
    await create_mail(session)

    for _ in range(MAX_ATTEMPT_COUNT):
        await send_due_mails(smtp_outage_resources)
        time_machine.move_to(get_current_time() + timedelta(days=2))

    assert await count_queued_mails(session) == 0


@pytest.mark.parametrize(("reply", "expected_count"), [("550 Unknown user", 0), ("450 Busy", 1)])
async def test_only_a_permanent_rejection_discards_the_mail(
    session, mail_sink, deliver_mails, reply, expected_count
):
    mail_sink.handle_RCPT = AsyncMock(return_value=reply)
    await create_mail(session)

    await deliver_mails()

    assert await count_queued_mails(session) == expected_count


async def test_credentials_are_not_sent_without_tls(session, resources, mail_sink, caplog):
    await create_mail(session)

    async with await mail_sink.start_server(port=0) as server:
        host, port = server.sockets[0].getsockname()
        await send_due_mails(override_settings(resources, smtp_url=f"smtp://me:pw@{host}:{port}"))

    assert "STARTTLS extension not supported" in caplog.text


async def test_repeat_after_a_failed_commit_has_the_same_message_id(
    session, mail_sink, deliver_mails
):
    mail_sink.handle_DATA = AsyncMock(return_value="250 OK")
    await create_mail(session)
    with patch.object(AsyncSession, "delete", side_effect=OSError), suppress(OSError):
        await deliver_mails()

    await deliver_mails()

    first_id, second_id = (
        message_from_bytes(call.args[-1].content)["Message-ID"]
        for call in mail_sink.handle_DATA.await_args_list
    )
    assert first_id.endswith("@sonnenplatz.example>")
    assert second_id == first_id


async def test_mail_carries_its_own_picture(session, deliver_mails):
    await create_mail(session)

    [mail] = await deliver_mails()

    assert '<img src="data:image/png;base64,' in mail.html
