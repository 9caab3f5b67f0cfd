"""These routes open their own short transactions.

`SessionDependency` and `CurrentUser` would hold a database connection while a file is converted,
written or read.
"""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response

from sonnenplatz.accounts.dependencies import BearerCredentials, get_current_user
from sonnenplatz.database import open_read_session
from sonnenplatz.errors import NotFoundError
from sonnenplatz.media import service
from sonnenplatz.media.access import can_read_media
from sonnenplatz.media.models import MediaPurpose, MediaSize
from sonnenplatz.media.schemas import MediaUpload, UploadedMedia
from sonnenplatz.media.uploads import store_upload
from sonnenplatz.rate_limits import check_rate_limit
from sonnenplatz.resources import ResourcesDependency

UPLOAD_RATE = "200/10 minutes"
PUBLIC_CACHE_CONTROL = "public, max-age=31536000, immutable"
PRIVATE_CACHE_CONTROL = "private, no-store"
BINARY_CONTENT = {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201)
async def upload_media(
    resources: ResourcesDependency,
    bearer: BearerCredentials,
    upload: Annotated[MediaUpload, File()],
) -> UploadedMedia:
    """Store a JPEG, PNG or WebP photo. The purpose `verification` also takes a PDF."""
    async with open_read_session(resources) as session:
        user = await get_current_user(session, resources, bearer)
    await check_rate_limit(resources, action="upload", rate=UPLOAD_RATE, key=str(user.id))
    media = await store_upload(
        resources,
        owner_id=user.id,
        client_id=upload.client_id,
        purpose=MediaPurpose(upload.purpose),
        file=upload.file.file,
    )
    return UploadedMedia.model_validate(media)


@router.get(
    "/{media_id}/{size}", response_class=Response, responses={200: {"content": BINARY_CONTENT}}
)
async def download_media(
    resources: ResourcesDependency, bearer: BearerCredentials, media_id: UUID, size: MediaSize
) -> Response:
    """Public media needs no token. Private media is not found unless its reader sends one."""
    async with open_read_session(resources) as session:
        reader = await get_current_user(session, resources, bearer) if bearer else None
        media = await service.get_media(session, media_id=media_id)
        if not await can_read_media(session, media=media, reader=reader):
            raise NotFoundError(f"Media {media_id} does not exist")
    return Response(
        await service.read_media_file(resources, media=media, size=size),
        media_type=media.content_type,
        headers={
            "Cache-Control": PUBLIC_CACHE_CONTROL if media.is_public else PRIVATE_CACHE_CONTROL,
            "Content-Disposition": "inline" if media.is_photo else "attachment",
            "X-Content-Type-Options": "nosniff",
        },
    )
