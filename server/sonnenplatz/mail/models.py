from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.clock import get_current_time
from sonnenplatz.database import Entity


class OutgoingMail(Entity):
    """A mail that awaits sending. The row is deleted afterwards, because bodies contain tokens."""

    __tablename__ = "outgoing_mails"

    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
