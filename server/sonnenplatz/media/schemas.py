from enum import StrEnum
from uuid import UUID

from fastapi import UploadFile

from sonnenplatz.schemas import ApiModel


class UploadPurpose(StrEnum):
    """The purposes that a user can upload. The server creates the files of the others."""

    LISTING = "listing"
    ANIMAL = "animal"
    POST = "post"
    EVENT = "event"
    AVATAR = "avatar"
    MESSAGE = "message"
    VERIFICATION = "verification"


class MediaUpload(ApiModel):
    file: UploadFile
    purpose: UploadPurpose
    client_id: UUID


class UploadedMedia(ApiModel):
    id: UUID
    content_type: str
