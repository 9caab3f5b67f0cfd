import json
from datetime import timedelta

from sonnenplatz.database import open_transaction
from sonnenplatz.mail.tasks import send_due_mails
from sonnenplatz.worker import create_worker, enqueue_task

TASK_NAME = "sonnenplatz.mail.tasks.send_due_mails"


def test_worker_registers_the_tasks_of_the_domains(settings):
    assert "sonnenplatz.accounts.tasks.delete_expired_tokens" in create_worker(settings).tasks


def test_declared_period_becomes_a_schedule_entry(settings):
    schedule = create_worker(settings).conf.beat_schedule

    assert schedule[TASK_NAME]["schedule"] == timedelta(minutes=1)


async def test_task_reaches_the_prefixed_queue_only_after_the_commit(resources, settings):
    queue_key = f"{settings.redis_key_prefix}:celery:celery"
    await resources.redis.delete(queue_key)

    async with open_transaction(resources) as session:
        enqueue_task(session, send_due_mails)
        assert await resources.redis.llen(queue_key) == 0

    message = json.loads(await resources.redis.lpop(queue_key))
    assert message["headers"]["task"] == TASK_NAME
