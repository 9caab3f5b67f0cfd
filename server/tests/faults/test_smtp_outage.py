import pytest

from tests.faults.helpers import wait_for_mails
from tests.faults.services import interrupt_server


@pytest.fixture
async def recipients(resources, smtp_server, client, user, worker, mail_sink):
    """The recipients of all mails, after a password reset was requested during an outage."""
    async with interrupt_server(smtp_server):
        (await client.post("/auth/password-reset", json={"email": user.email})).raise_for_status()
        await worker.wait_for_log("is retried")
    return await wait_for_mails(resources, mail_sink)


async def test_mail_arrives_once_after_the_outage(user, recipients):
    assert recipients == [user.email]


@pytest.mark.usefixtures("recipients")
async def test_worker_log_holds_no_mail_token(worker, mail_sink):
    [mail] = mail_sink.list_mails()
    token = mail.links[0].rpartition("/")[2]

    assert token not in worker.log_file.read_text()
