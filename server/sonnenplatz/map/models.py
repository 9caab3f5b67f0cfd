from sqlalchemy import BigInteger, Double, Identity, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Base

IS_BREEDER_ON_MAP = and_(User.verified, User.is_shown_on_map)

Index(
    "ix_users_on_map",
    User.postcode,
    postgresql_include=["id", "suspended_at", "deleted_at"],
    postgresql_where=IS_BREEDER_ON_MAP,
)
Index("ix_users_suspended", User.id, postgresql_where=User.suspended_at.is_not(None))


class ListingCountDelta(Base):
    """The deltas of a postcode center add up to its number of active listings.

    The trigger `record_listing_count_delta` on `listings` inserts the rows, and a periodic task
    merges them. Updating one counter row instead would let two sellers' transactions deadlock.
    """

    __tablename__ = "listing_count_deltas"
    __table_args__ = (Index(None, "lat", "lng"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    delta: Mapped[int]
