import logging
from copy import deepcopy
from typing import Any

from uvicorn.config import LOGGING_CONFIG

SOCKET_MESSAGE_PREFIXES = ('%s - "WebSocket', "connection ")


class SocketAccessFilter(logging.Filter):
    """Drops uvicorn's lines about each socket, which hold the client's IP address."""

    def filter(self, record: logging.LogRecord) -> bool:
        is_socket_message = str(record.msg).startswith(SOCKET_MESSAGE_PREFIXES)
        return record.levelno > logging.INFO or not is_socket_message


def build_api_log_config() -> dict[str, Any]:
    """Extend uvicorn's configuration to the warnings of all other loggers."""
    config = deepcopy(LOGGING_CONFIG)
    config["handlers"]["default"]["filters"] = [SocketAccessFilter()]
    config["root"] = {"handlers": ["default"], "level": "WARNING"}
    return config
