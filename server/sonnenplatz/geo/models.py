from sqlalchemy import Double, Index
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.database import Base


class Postcode(Base):
    """A German postcode and the coordinates of its center."""

    __tablename__ = "postcodes"
    __table_args__ = (Index(None, "lat", "lng"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
