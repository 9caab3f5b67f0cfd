import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.database import Entity


class Expo(Entity):
    """A reptile expo from `date` to `end_date` inclusive. Its opening hours are local times."""

    __tablename__ = "expos"
    __table_args__ = (
        CheckConstraint("end_date >= date", name="date_order"),
        CheckConstraint("closes_at > opens_at", name="time_order"),
        Index(None, "date", "id"),
    )

    client_id: Mapped[UUID] = mapped_column(unique=True)
    name: Mapped[str]
    description: Mapped[str]
    website_url: Mapped[str | None]

    date: Mapped[datetime.date]
    end_date: Mapped[datetime.date] = mapped_column(index=True)
    opens_at: Mapped[datetime.time]
    closes_at: Mapped[datetime.time]

    venue: Mapped[str]
    street: Mapped[str]
    postcode: Mapped[str] = mapped_column(ForeignKey("postcodes.code"))
    # Copied from the postcode.
    city: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
