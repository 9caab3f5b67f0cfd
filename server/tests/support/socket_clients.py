import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager

import socketio

EVENT_TIMEOUT_SECONDS = 30


class SocketClient:
    """A Socket.IO client that queues the server's events by name."""

    def __init__(self):
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.queues_by_event_name = defaultdict(asyncio.Queue)
        self.socket.on("*", lambda name, data: self.queues_by_event_name[name].put_nowait(data))

    async def send_event(self, name, payload):
        """Return the acknowledgement."""
        return await self.socket.call(name, payload, timeout=EVENT_TIMEOUT_SECONDS)

    async def receive_event(self, name):
        return await asyncio.wait_for(self.queues_by_event_name[name].get(), EVENT_TIMEOUT_SECONDS)


@asynccontextmanager
async def connect_socket(url, access_token):
    client = SocketClient()
    await client.socket.connect(
        url,
        auth={"token": access_token},
        transports=["websocket"],
        wait_timeout=EVENT_TIMEOUT_SECONDS,
    )
    try:
        yield client
    finally:
        await client.socket.disconnect()
