from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.errors import NotFoundError
from sonnenplatz.expos.errors import ExpoClosesBeforeOpeningError, ExpoEndsBeforeStartError
from sonnenplatz.expos.models import Expo
from sonnenplatz.expos.schemas import CreateExpoRequest, ExpoAttributes, ExpoContent, ExpoDetail
from sonnenplatz.geo.service import get_postcode
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.listings.origin import calculate_rounded_distance_km, get_origin
from sonnenplatz.pagination import (
    DateCursor,
    Page,
    PageRequest,
    fetch_page_by_key,
)


def select_upcoming_expos() -> Select[Expo]:
    """Select the expos that users see, which includes an expo's last day."""
    return select(Expo).where(Expo.end_date >= get_current_berlin_date())


def select_past_expos() -> Select[Expo]:
    return select(Expo).where(Expo.end_date < get_current_berlin_date())


async def get_upcoming_expo(session: AsyncSession, *, expo_id: UUID) -> Expo:
    return await _get_expo(session, select_upcoming_expos(), expo_id)


async def get_any_expo(session: AsyncSession, *, expo_id: UUID) -> Expo:
    return await _get_expo(session, select(Expo), expo_id)


async def fetch_expo_page(
    session: AsyncSession,
    statement: Select[Expo],
    *,
    viewer: User,
    page: PageRequest,
    is_descending: bool = False,
) -> Page[ExpoDetail]:
    """Return one page of the expos of `statement`, ordered by their first day."""
    expos, next_cursor = await fetch_page_by_key(
        session,
        statement,
        sort_key=(Expo.date, Expo.id),
        cursor_class=DateCursor,
        page=page,
        is_descending=is_descending,
    )
    items = [build_expo_detail(expo, viewer=viewer) for expo in expos]
    return Page[ExpoDetail](items=items, next_cursor=next_cursor)


def build_expo_detail(expo: Expo, *, viewer: User) -> ExpoDetail:
    return ExpoDetail(
        **dict(ExpoAttributes.model_validate(expo)),
        distance_km=calculate_rounded_distance_km(get_origin(viewer, postcode=None), expo),
    )


async def create_expo(session: AsyncSession, *, request: CreateExpoRequest) -> Expo:
    expo = await find_replayed_row(session, select(Expo), client_id=request.client_id)
    if expo is None:
        expo = Expo(client_id=request.client_id)
        await update_expo(session, expo=expo, content=request)
        session.add(expo)
        await session.flush()
    return expo


async def update_expo(session: AsyncSession, *, expo: Expo, content: ExpoContent) -> None:
    _check_schedule(content)
    postcode = await get_postcode(session, code=content.postcode)
    for field_name in ExpoContent.model_fields:
        setattr(expo, field_name, getattr(content, field_name))
    expo.city, expo.lat, expo.lng = postcode.city, postcode.lat, postcode.lng


def _check_schedule(content: ExpoContent) -> None:
    if content.end_date < content.date:
        raise ExpoEndsBeforeStartError(
            f"endDate {content.end_date} is before date {content.date}", field="endDate"
        )
    if content.closes_at <= content.opens_at:
        raise ExpoClosesBeforeOpeningError(
            f"closesAt {content.closes_at} is not after opensAt {content.opens_at}",
            field="closesAt",
        )


async def _get_expo(session: AsyncSession, statement: Select[Expo], expo_id: UUID) -> Expo:
    expo = await session.scalar(statement.where(Expo.id == expo_id))
    if expo is None:
        raise NotFoundError(f"Expo {expo_id} does not exist")
    return expo
