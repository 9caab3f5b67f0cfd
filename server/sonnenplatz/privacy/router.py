from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from sonnenplatz.accounts.credentials import reauthenticate_user
from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.accounts.settings_router import REAUTHENTICATION_LIMIT
from sonnenplatz.database import SessionDependency
from sonnenplatz.errors import NotFoundError
from sonnenplatz.media import storage
from sonnenplatz.media.models import MediaSize
from sonnenplatz.media.router import BINARY_CONTENT, PRIVATE_CACHE_CONTROL
from sonnenplatz.privacy import deletion, exports
from sonnenplatz.privacy.archive import ARCHIVE_CONTENT_TYPE
from sonnenplatz.privacy.schemas import (
    CreateExportRequest,
    DeleteAccountRequest,
    ExportDetail,
    ExportOverview,
)
from sonnenplatz.privacy.tasks import build_due_exports
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.worker import enqueue_task

router = APIRouter(prefix="/account", tags=["privacy"])


@router.get("/export")
async def get_account_export(user: CurrentUser, session: SessionDependency) -> ExportOverview:
    export = await exports.find_export(session, user_id=user.id)
    return ExportOverview(latest_export=ExportDetail.model_validate(export) if export else None)


@router.post("/export", status_code=202, dependencies=[limit_by_user("export", "10/hour")])
async def request_account_export(
    body: CreateExportRequest, user: CurrentUser, session: SessionDependency
) -> ExportOverview:
    export = await exports.request_export(session, user_id=user.id, client_id=body.client_id)
    enqueue_task(session, build_due_exports)
    return ExportOverview(latest_export=ExportDetail.model_validate(export))


@router.get(
    "/export/archive",
    response_class=StreamingResponse,
    responses={200: {"content": BINARY_CONTENT}},
)
async def download_account_export(
    user: CurrentUser, session: SessionDependency, resources: ResourcesDependency
) -> StreamingResponse:
    export = await exports.find_export(session, user_id=user.id)
    if export is None or export.archive_id is None:
        raise NotFoundError(f"User {user.id} has no ready export")
    return StreamingResponse(
        await storage.stream_file(resources.media_store, export.archive_id, MediaSize.ORIGINAL),
        media_type=ARCHIVE_CONTENT_TYPE,
        headers={
            "Cache-Control": PRIVATE_CACHE_CONTROL,
            "Content-Disposition": f'attachment; filename="{export.file_name}"',
            "Content-Length": str(export.size_bytes),
        },
    )


@router.delete("", status_code=204, dependencies=[REAUTHENTICATION_LIMIT])
async def delete_account(
    body: DeleteAccountRequest,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    await reauthenticate_user(session, resources.settings, user=user, password=body.password)
    await deletion.delete_account(session, user=user)
