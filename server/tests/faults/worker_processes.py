import asyncio
import os
import re
import signal
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from sonnenplatz.clock import get_current_time
from sonnenplatz.worker import get_task_name
from tests.support.api_processes import build_environment
from tests.support.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


@dataclass(frozen=True)
class WorkerProcess:
    log_file: Path

    async def wait_for_log(self, text):
        await wait_until(lambda: text in self.log_file.read_text())

    def count_runs(self, task):
        return len(re.findall(rf"{task.__name__}\[.+\] succeeded", self.log_file.read_text()))

    async def wait_for_further_runs(self, task, *, run_count):
        expected_count = self.count_runs(task) + run_count
        await wait_until(lambda: self.count_runs(task) >= expected_count)


@asynccontextmanager
async def run_worker_process(settings, *, scheduled_tasks, log_file):
    """Run a worker and a scheduler of `scheduled_tasks`. Their clock starts at the test's time."""
    with log_file.open("w") as log:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "tests.faults.fast_worker", get_current_time().isoformat()),
            *map(get_task_name, scheduled_tasks),
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            stdout=log,
            stderr=log,
            start_new_session=True,
        )
    try:
        yield WorkerProcess(log_file)
    finally:
        # A crashed worker has already exited, and its log must still be shown.
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()
        sys.stderr.write(log_file.read_text())
