from datetime import datetime
from typing import Literal
from uuid import UUID

from sonnenplatz.accounts.schemas import LoginRequest, Password
from sonnenplatz.privacy.models import ExportStatus
from sonnenplatz.schemas import ApiModel


class CreateExportRequest(ApiModel):
    client_id: UUID


class ExportDetail(ApiModel):
    """Only a ready export has `sizeBytes` and `expiresAt`."""

    status: ExportStatus
    created_at: datetime
    file_name: str
    size_bytes: int | None
    expires_at: datetime | None
    can_renew: bool
    renewable_at: datetime


class ExportOverview(ApiModel):
    """`latestExport` is null before the first request and after its archive has expired."""

    latest_export: ExportDetail | None


class DeleteAccountRequest(ApiModel):
    password: Password


class WebDeletionForm(LoginRequest):
    confirmation: Literal["on"]
