from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ValidationInfo, field_validator

from sonnenplatz.accounts.schemas import EmailAddress
from sonnenplatz.reports.models import ReportReason, ReportTargetType
from sonnenplatz.schemas import ApiModel, LongText, RequiredLongText, ShortText, constrain_text


class ReportCreate(ApiModel):
    client_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: LongText = ""


class ReportReceipt(ApiModel):
    id: UUID
    reference: str


class WebReportForm(BaseModel):
    """The elements of a notice under Article 16(2) of the Digital Services Act."""

    client_id: UUID
    location: Annotated[str, constrain_text(min_length=1, max_length=1000)]
    reason: ReportReason
    details: RequiredLongText
    name: ShortText
    email: EmailAddress | Literal[""]
    good_faith: Literal["on"]

    @field_validator("name", "email")
    @classmethod
    def require_contact(cls, value: str, info: ValidationInfo) -> str:
        if not value and info.data.get("reason") != ReportReason.CHILD_SAFETY:
            raise ValueError(f"{info.field_name} is required unless reason is child_safety")
        return value
