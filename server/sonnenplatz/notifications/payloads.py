"""What a notification is about. The app derives its text and its target screen from the payload."""

from datetime import date
from enum import StrEnum
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from sonnenplatz.schemas import ApiModel


class NotificationCategory(StrEnum):
    CHAT = "chat"
    RATINGS = "ratings"
    TRANSFERS = "transfers"
    SAVED_SEARCHES = "saved_searches"
    COMMUNITY = "community"
    BREEDING = "breeding"
    SUBSCRIPTION = "subscription"
    MODERATION = "moderation"
    ACCOUNT = "account"


class BasePayload(ApiModel):
    """A user has one notification per distinct payload; a repeat replaces the earlier one."""

    category: ClassVar[NotificationCategory]


class ChatPayload(BasePayload):
    """The excerpt is the message's text, and empty for an image."""

    category = NotificationCategory.CHAT

    type: Literal["chat"] = "chat"
    conversation_id: UUID


class RatingRequestPayload(BasePayload):
    """The actor is the seller, and the excerpt is the listing's title."""

    category = NotificationCategory.RATINGS

    type: Literal["rating_request"] = "rating_request"
    listing_id: UUID


class RatingReceivedPayload(BasePayload):
    """The actor is the buyer, and the excerpt is the listing's title."""

    category = NotificationCategory.RATINGS

    type: Literal["rating_received"] = "rating_received"
    seller_id: UUID
    listing_id: UUID
    stars: int


class TransferOfferPayload(BasePayload):
    """The actor is the seller, and the excerpt is the animal's name."""

    category = NotificationCategory.TRANSFERS

    type: Literal["transfer_offer"] = "transfer_offer"
    transfer_id: UUID


class TransferAnswerPayload(BasePayload):
    """The actor is the buyer, and the excerpt is the animal's name."""

    category = NotificationCategory.TRANSFERS

    type: Literal["transfer_answer"] = "transfer_answer"
    listing_id: UUID
    status: Literal["accepted", "declined"]


class ProofUpdatePayload(BasePayload):
    """For the recipient of a proof. The excerpt is the proof's number."""

    category = NotificationCategory.TRANSFERS

    type: Literal["proof_update"] = "proof_update"
    proof_id: UUID
    status: Literal["received", "revoked"]


class SavedSearchMatchPayload(BasePayload):
    """The actor is the seller, and the excerpt is the listing's title."""

    category = NotificationCategory.SAVED_SEARCHES

    type: Literal["saved_search_match"] = "saved_search_match"
    listing_id: UUID


class PostReplyPayload(BasePayload):
    """The excerpt is the reply's text."""

    category = NotificationCategory.COMMUNITY

    type: Literal["post_reply"] = "post_reply"
    post_id: UUID
    reply_id: UUID


class PhotoEventWinPayload(BasePayload):
    """The excerpt is the event's theme."""

    category = NotificationCategory.COMMUNITY

    type: Literal["photo_event_win"] = "photo_event_win"
    channel_id: UUID
    event_id: UUID


class HatchReminderPayload(BasePayload):
    """The excerpt is the clutch's code."""

    category = NotificationCategory.BREEDING

    type: Literal["hatch_reminder"] = "hatch_reminder"
    clutch_id: UUID
    window_start: date


class SubscriptionEndedPayload(BasePayload):
    category = NotificationCategory.SUBSCRIPTION

    type: Literal["subscription_ended"] = "subscription_ended"


class VerificationDecisionPayload(BasePayload):
    """The excerpt is the moderator's note."""

    category = NotificationCategory.MODERATION

    type: Literal["verification_decision"] = "verification_decision"
    status: Literal["approved", "rejected", "withdrawn"]


class ReportReceiptPayload(BasePayload):
    category = NotificationCategory.MODERATION

    type: Literal["report_receipt"] = "report_receipt"
    report_id: UUID


class ExportReadyPayload(BasePayload):
    category = NotificationCategory.ACCOUNT

    type: Literal["export_ready"] = "export_ready"


class ReportOutcomePayload(BasePayload):
    """The excerpt is the reason of a dismissal, and empty after a measure."""

    category = NotificationCategory.MODERATION

    type: Literal["report_outcome"] = "report_outcome"
    report_id: UUID
    has_measure: bool


class MeasurePayload(BasePayload):
    """The excerpt is the reason of the measure or of its undo."""

    category = NotificationCategory.MODERATION

    type: Literal["measure"] = "measure"
    measure_id: UUID
    is_undone: bool


class ListingPausedPayload(BasePayload):
    """A change of the species' legal status paused a listing. The excerpt is its title."""

    category = NotificationCategory.MODERATION

    type: Literal["listing_paused"] = "listing_paused"
    listing_id: UUID


NotificationPayload = TypeAliasType(
    "NotificationPayload",
    Annotated[
        ChatPayload
        | RatingRequestPayload
        | RatingReceivedPayload
        | TransferOfferPayload
        | TransferAnswerPayload
        | ProofUpdatePayload
        | SavedSearchMatchPayload
        | PostReplyPayload
        | PhotoEventWinPayload
        | HatchReminderPayload
        | SubscriptionEndedPayload
        | ExportReadyPayload
        | VerificationDecisionPayload
        | ReportOutcomePayload
        | MeasurePayload
        | ListingPausedPayload
        | ReportReceiptPayload,
        Field(discriminator="type"),
    ],
)
