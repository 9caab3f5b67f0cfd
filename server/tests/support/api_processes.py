"""Runs the release API as separate processes on loopback, for tests marked `real_commits`."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

START_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: asyncio.subprocess.Process

    async def kill(self):
        """End the process without a shutdown, as a crash does."""
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()


def build_environment(settings):
    values = settings.model_dump(exclude_defaults=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


@asynccontextmanager
async def run_api_process(settings):
    """Yield an `ApiProcess` on a free port once it answers requests."""
    # The process inherits the bound socket, so no parallel test can take its port.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "sonnenplatz.main:create_app_from_environment"),
            *("--factory", "--fd", str(listener.fileno())),
            *("--ws", "websockets-sansio", "--log-level", "warning"),
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
        )
    api_process = ApiProcess(f"http://{host}:{port}", process)
    try:
        async with httpx.AsyncClient(timeout=START_TIMEOUT_SECONDS, trust_env=False) as client:
            (await client.get(f"{api_process.url}/health")).raise_for_status()
        yield api_process
    finally:
        await api_process.kill()
