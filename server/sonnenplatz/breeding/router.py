from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.breeding import clutches, hatchlings, lists, matings
from sonnenplatz.breeding.dependencies import LockedOwnClutch, LockedOwnMating, OwnClutch, OwnMating
from sonnenplatz.breeding.responses import build_clutch_detail
from sonnenplatz.breeding.schemas import (
    ClutchContent,
    ClutchDetail,
    ClutchItem,
    ClutchStage,
    CreateClutchRequest,
    CreateHatchlingsRequest,
    CreateMatingRequest,
    MatingContent,
    MatingDetail,
    MatingItem,
    RecordHatchRequest,
)
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency

router = APIRouter(tags=["breeding"])


@router.get("/matings")
async def list_matings(
    session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[MatingItem]:
    return await lists.list_matings(session, owner_id=user.id, page=page)


@router.post("/matings", status_code=201)
async def create_mating(
    body: CreateMatingRequest, session: SessionDependency, user: CurrentUser
) -> MatingDetail:
    mating = await matings.create_mating(session, owner_id=user.id, request=body)
    return MatingDetail.model_validate(mating)


@router.get("/matings/{mating_id}")
async def get_mating(mating: OwnMating) -> MatingDetail:
    return MatingDetail.model_validate(mating)


@router.put("/matings/{mating_id}")
async def update_mating(
    mating: LockedOwnMating, body: MatingContent, session: SessionDependency
) -> MatingDetail:
    await matings.update_mating(session, mating=mating, content=body)
    return MatingDetail.model_validate(mating)


@router.delete("/matings/{mating_id}", status_code=204)
async def delete_mating(mating: LockedOwnMating, session: SessionDependency) -> None:
    await matings.delete_mating(session, mating=mating)


@router.get("/matings/{mating_id}/clutches")
async def list_mating_clutches(
    mating: OwnMating, session: SessionDependency, page: PageDependency
) -> Page[ClutchItem]:
    return await lists.list_mating_clutches(session, mating=mating, page=page)


@router.get("/clutches")
async def list_clutches(
    session: SessionDependency,
    user: CurrentUser,
    page: PageDependency,
    stage: ClutchStage = ClutchStage.INCUBATING,
) -> Page[ClutchItem]:
    if stage == ClutchStage.FINISHED:
        return await lists.list_finished_clutches(session, owner_id=user.id, page=page)
    return await lists.list_incubating_clutches(session, owner_id=user.id, page=page)


@router.post("/clutches", status_code=201)
async def create_clutch(
    body: CreateClutchRequest, session: SessionDependency, user: CurrentUser
) -> ClutchDetail:
    clutch = await clutches.create_clutch(session, owner_id=user.id, request=body)
    return await build_clutch_detail(session, clutch=clutch)


@router.get("/clutches/{clutch_id}")
async def get_clutch(clutch: OwnClutch, session: SessionDependency) -> ClutchDetail:
    return await build_clutch_detail(session, clutch=clutch)


@router.put("/clutches/{clutch_id}")
async def update_clutch(
    clutch: LockedOwnClutch, body: ClutchContent, session: SessionDependency
) -> ClutchDetail:
    await clutches.update_clutch(session, clutch=clutch, content=body)
    return await build_clutch_detail(session, clutch=clutch)


@router.delete("/clutches/{clutch_id}", status_code=204)
async def delete_clutch(clutch: LockedOwnClutch, session: SessionDependency) -> None:
    await clutches.delete_clutch(session, clutch=clutch)


@router.put("/clutches/{clutch_id}/hatch")
async def record_hatch(
    clutch: LockedOwnClutch, body: RecordHatchRequest, session: SessionDependency
) -> ClutchDetail:
    await clutches.record_hatch(session, clutch=clutch, request=body)
    return await build_clutch_detail(session, clutch=clutch)


@router.post("/clutches/{clutch_id}/fail")
async def fail_clutch(clutch: LockedOwnClutch, session: SessionDependency) -> ClutchDetail:
    clutches.fail_clutch(clutch)
    return await build_clutch_detail(session, clutch=clutch)


@router.post("/clutches/{clutch_id}/reopen")
async def reopen_clutch(clutch: LockedOwnClutch, session: SessionDependency) -> ClutchDetail:
    await clutches.reopen_clutch(session, clutch=clutch)
    return await build_clutch_detail(session, clutch=clutch)


@router.post("/clutches/{clutch_id}/hatchlings")
async def create_hatchlings(
    clutch: LockedOwnClutch,
    body: CreateHatchlingsRequest,
    session: SessionDependency,
    user: CurrentUser,
) -> ClutchDetail:
    await hatchlings.create_hatchlings(session, owner=user, clutch=clutch, request=body)
    return await build_clutch_detail(session, clutch=clutch)
