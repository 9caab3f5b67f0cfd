from datetime import datetime

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.realtime.server import ServerEvent
from sonnenplatz.schemas import ApiModel


class BlockedUser(ApiModel):
    user: UserSummary
    blocked_at: datetime


class BlockChangedEvent(ServerEvent):
    """Another user has blocked or unblocked the recipient."""

    event_name = "block:changed"
