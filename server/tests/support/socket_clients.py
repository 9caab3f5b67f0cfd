import asyncio
from contextlib import asynccontextmanager

import socketio

# Shorter than the periodic revocation check, which would otherwise hide a missing disconnect.
TIMEOUT_SECONDS = 20


class SocketClient(socketio.AsyncClient):
    def __init__(self, *, origin=None):
        super().__init__(
            reconnection=False, handle_sigint=False, websocket_extra_options={"origin": origin}
        )
        self.events = asyncio.Queue()
        self.refusals = []
        self.disconnection = asyncio.Event()
        self.on("*", lambda name, data: self.events.put_nowait((name, data)))
        self.on("connect_error", self.refusals.append)
        self.on("disconnect", lambda _reason: self.disconnection.set())

    async def receive_event(self):
        return await asyncio.wait_for(self.events.get(), TIMEOUT_SECONDS)

    async def receive_payload(self, event_name):
        """Skip events until one is named `event_name`, and return its payload."""
        while True:
            name, payload = await self.receive_event()
            if name == event_name:
                return payload

    async def wait_until_disconnected(self):
        return await asyncio.wait_for(self.disconnection.wait(), TIMEOUT_SECONDS)


@asynccontextmanager
async def open_socket(url, access_token):
    client = SocketClient()
    await client.connect(
        url, auth={"token": access_token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
    )
    try:
        yield client
    finally:
        await client.disconnect()
