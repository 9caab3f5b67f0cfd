"""Runs the release worker and scheduler with short delays, at the time in the first argument."""

import sys
from datetime import datetime, timedelta

import time_machine

from sonnenplatz.config import Settings
from sonnenplatz.mail import tasks as mail_tasks
from sonnenplatz.worker import create_worker

DELAY = timedelta(seconds=0.5)
SCHEDULER_OPTIONS = ["--beat", "--scheduler=celery.beat:Scheduler"]


def run_worker(start_time, *scheduled_task_names):
    mail_tasks.FIRST_RETRY_DELAY = DELAY
    celery = create_worker(Settings())
    schedule = celery.conf.beat_schedule
    celery.conf.beat_schedule = {
        name: schedule[name] | {"schedule": DELAY} for name in scheduled_task_names
    }
    with time_machine.travel(datetime.fromisoformat(start_time)):
        celery.start(["worker", "--concurrency=2", "--loglevel=INFO", *SCHEDULER_OPTIONS])


if __name__ == "__main__":
    run_worker(*sys.argv[1:])
