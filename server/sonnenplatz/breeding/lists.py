from datetime import date
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.breeding.access import select_own_clutches, select_own_matings
from sonnenplatz.breeding.hatch_windows import select_window_start
from sonnenplatz.breeding.models import Clutch, ClutchStatus, Mating
from sonnenplatz.breeding.responses import build_clutch_item
from sonnenplatz.breeding.schemas import ClutchItem, MatingDetail, MatingItem
from sonnenplatz.pagination import DateCursor, Page, PageRequest, fetch_page_by_key


async def list_matings(
    session: AsyncSession, *, owner_id: UUID, page: PageRequest
) -> Page[MatingItem]:
    statement = select_own_matings(owner_id=owner_id)
    matings, next_cursor = await fetch_page_by_key(
        session,
        statement,
        sort_key=(Mating.date, Mating.id),
        cursor_class=DateCursor,
        page=page,
        is_descending=True,
    )
    count_rows = await session.execute(
        select(Clutch.mating_id, func.count())
        .where(Clutch.mating_id.in_([mating.id for mating in matings]))
        .group_by(Clutch.mating_id)
    )
    clutch_counts = dict(count_rows.all())
    items = [
        MatingItem(
            **dict(MatingDetail.model_validate(mating)),
            clutch_count=clutch_counts.get(mating.id, 0),
        )
        for mating in matings
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_incubating_clutches(
    session: AsyncSession, *, owner_id: UUID, page: PageRequest
) -> Page[ClutchItem]:
    """List the earliest hatch window first, and clutches without a prediction last."""
    clutches, next_cursor = await fetch_page_by_key(
        session,
        select_own_clutches(owner_id=owner_id).where(Clutch.status == ClutchStatus.INCUBATING),
        sort_key=(func.coalesce(select_window_start(), date.max), Clutch.id),
        cursor_class=DateCursor,
        page=page,
    )
    return Page(items=[build_clutch_item(clutch) for clutch in clutches], next_cursor=next_cursor)


async def list_finished_clutches(
    session: AsyncSession, *, owner_id: UUID, page: PageRequest
) -> Page[ClutchItem]:
    is_finished = Clutch.status != ClutchStatus.INCUBATING
    statement = select_own_clutches(owner_id=owner_id).where(is_finished)
    return await _list_by_laid_date(session, statement, page)


async def list_mating_clutches(
    session: AsyncSession, *, mating: Mating, page: PageRequest
) -> Page[ClutchItem]:
    statement = select_own_clutches(owner_id=mating.owner_id).where(Clutch.mating_id == mating.id)
    return await _list_by_laid_date(session, statement, page)


async def _list_by_laid_date(
    session: AsyncSession, statement: Select[Clutch], page: PageRequest
) -> Page[ClutchItem]:
    clutches, next_cursor = await fetch_page_by_key(
        session,
        statement,
        sort_key=(Clutch.laid_date, Clutch.id),
        cursor_class=DateCursor,
        page=page,
        is_descending=True,
    )
    return Page(items=[build_clutch_item(clutch) for clutch in clutches], next_cursor=next_cursor)
