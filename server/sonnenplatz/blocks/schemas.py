from datetime import datetime

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.schemas import ApiModel


class BlockedUser(ApiModel):
    user: UserSummary
    blocked_at: datetime
