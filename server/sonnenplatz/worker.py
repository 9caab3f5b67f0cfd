"""Runs the async functions of every `<domain>/tasks.py` as Celery tasks."""

import asyncio
from collections.abc import Callable, Coroutine
from datetime import timedelta
from functools import cache
from typing import Any, Concatenate, ParamSpec, TypeAlias

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.config import Settings
from sonnenplatz.database import register_after_commit_callback
from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.resources import Resources, create_celery, create_resources

P = ParamSpec("P")
TaskFunction: TypeAlias = Callable[Concatenate[Resources, P], Coroutine[Any, Any, None]]

periods_by_task: dict[TaskFunction[...], timedelta | crontab | None] = {}


def register_task(
    *, period: timedelta | crontab | None = None
) -> Callable[[TaskFunction[P]], TaskFunction[P]]:
    """Declare `async def task(resources, ...)` as a task, which the scheduler runs every `period`.

    The function is returned unchanged, so a test awaits it directly. A crontab is in Berlin time.
    """

    def add_to_registry(function: TaskFunction[P]) -> TaskFunction[P]:
        periods_by_task[function] = period
        return function

    return add_to_registry


def enqueue_task(
    session: AsyncSession, function: TaskFunction[P], *args: P.args, **kwargs: P.kwargs
) -> None:
    """Send the task to the worker after `session` commits. Arguments are JSON values or UUIDs.

    A Redis outage loses the message, so work that must happen also needs a periodic scan.
    """

    async def send_task(resources: Resources) -> None:
        await asyncio.to_thread(resources.celery.send_task, get_task_name(function), args, kwargs)

    register_after_commit_callback(session, send_task)


def create_worker(settings: Settings) -> Celery:
    import_domain_modules("models")
    import_domain_modules("tasks")
    celery = create_celery(settings)
    for function, period in periods_by_task.items():
        name = get_task_name(function)
        celery.task(name=name, shared=False)(wrap_async_task(function, settings))
        if period:
            celery.conf.beat_schedule[name] = {"task": name, "schedule": period}
    return celery


def get_task_name(function: TaskFunction[...]) -> str:
    return f"{function.__module__}.{function.__name__}"


def wrap_async_task(function: TaskFunction[...], settings: Settings) -> Callable[..., None]:
    def run_task(*args: object, **kwargs: object) -> None:
        event_loop, resources = get_process_state(settings)
        event_loop.run_until_complete(function(resources, *args, **kwargs))

    return run_task


@cache
def get_process_state(settings: Settings) -> tuple[asyncio.AbstractEventLoop, Resources]:
    """Create the event loop and its pools on a process's first task, which is after the fork."""
    return asyncio.new_event_loop(), create_resources(settings)
