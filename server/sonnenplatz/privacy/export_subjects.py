"""The statements whose rows become the JSON files of an export, by file name.

Of another user, a statement selects only what the app shows to the exporting user.
"""

from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import ColumnElement, Label, Select, SQLColumnExpression, and_, case, or_, select

from sonnenplatz.accounts.models import SignIn, User
from sonnenplatz.animals.models import Animal
from sonnenplatz.billing.models import Subscription
from sonnenplatz.blocks.models import Block
from sonnenplatz.breeding.models import Clutch, Hatchling, Mating
from sonnenplatz.channels.models import Channel
from sonnenplatz.chat.models import Conversation, ConversationMember, Message
from sonnenplatz.community.models import ChannelFollow, Post
from sonnenplatz.database import Base
from sonnenplatz.favorites.models import Favorite
from sonnenplatz.listings.models import Boost, Listing, ListingStatus
from sonnenplatz.media.models import Media, MediaPurpose
from sonnenplatz.moderation.actions import DISMISSAL_ACTIONS
from sonnenplatz.moderation.models import LogEntry
from sonnenplatz.notifications.models import Notification, NotificationOptOut
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent
from sonnenplatz.proofs.models import Proof
from sonnenplatz.ratings.models import Rating
from sonnenplatz.records.models import Record
from sonnenplatz.reports.models import Report
from sonnenplatz.saved_searches.models import SavedSearch
from sonnenplatz.species.models import Species
from sonnenplatz.transfers.models import Transfer
from sonnenplatz.verification.models import VerificationRequest

Statement: TypeAlias = Select[*tuple[Any, ...]]

SECRET_COLUMN_NAMES = {"password_hash", "share_token", "token"}
INTERNAL_COLUMN_NAMES = {"client_id", "revision", "search_text", "query_patterns"}

LISTING_TITLE = case((Listing.status != ListingStatus.REMOVED, Listing.title)).label("title")
CHANNEL_NAME = Channel.german_name.label("channel_name")


def build_subject_statements(user_id: UUID) -> dict[str, Statement]:
    return {
        **build_account_statements(user_id),
        **build_animal_statements(user_id),
        **build_market_statements(user_id),
        **build_community_statements(user_id),
        "files/index": select(Media.id, Media.purpose, Media.content_type, Media.created_at)
        .where(build_exported_media_condition(user_id))
        .order_by(Media.created_at),
    }


def build_exported_media_condition(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        Media.owner_id == user_id,
        Media.purpose != MediaPurpose.EXPORT,
        Media.deleted_at.is_(None),
        ~Media.is_withheld,
    )


def build_account_statements(user_id: UUID) -> dict[str, Statement]:
    return {
        "account/profile": select_rows(User, User.id == user_id),
        "account/sign-ins": select_rows(SignIn, SignIn.user_id == user_id).with_only_columns(
            SignIn.created_at, SignIn.expires_at
        ),
        "account/subscriptions": select_rows(Subscription, Subscription.user_id == user_id),
        "account/verification-requests": select_rows(
            VerificationRequest, VerificationRequest.user_id == user_id
        ),
        "account/blocked-users": select_rows(Block, Block.blocker_id == user_id).add_columns(
            select_user_name(Block.blocked_id, label="blocked_name")
        ),
        "account/notifications": select_rows(Notification, Notification.user_id == user_id),
        "account/notification-opt-outs": select_rows(
            NotificationOptOut, NotificationOptOut.user_id == user_id
        ),
        "account/reports": select_rows(Report, Report.reporter_id == user_id),
        "account/moderation-measures": select_rows(
            LogEntry,
            LogEntry.affected_user_id == user_id,
            LogEntry.action.not_in(DISMISSAL_ACTIONS),
        ).with_only_columns(
            LogEntry.created_at,
            LogEntry.action,
            LogEntry.target_label,
            LogEntry.reason,
            LogEntry.undone_at,
        ),
    }


def build_animal_statements(user_id: UUID) -> dict[str, Statement]:
    proof_columns = (Proof.sequence, Proof.created_at, Proof.revoked_at, Proof.facts, Proof.details)
    return {
        "animals/animals": select_rows(Animal, Animal.owner_id == user_id).add_columns(
            select_species_name(Animal.species_id)
        ),
        "animals/records": select_rows(Record, Animal.owner_id == user_id)
        .join_from(Record, Animal)
        .add_columns(Animal.name.label("animal_name")),
        "animals/transfers": select_rows(
            Transfer, or_(Transfer.seller_id == user_id, Transfer.buyer_id == user_id)
        ).with_only_columns(
            Transfer.created_at,
            Transfer.listing_id,
            Transfer.status,
            select_user_name(Transfer.seller_id, label="seller_name"),
            select_user_name(Transfer.buyer_id, label="buyer_name"),
        ),
        "breeding/matings": select_rows(Mating, Mating.owner_id == user_id),
        "breeding/clutches": select_rows(Clutch, Clutch.owner_id == user_id),
        "breeding/hatchlings": select_rows(Hatchling, Clutch.owner_id == user_id).join_from(
            Hatchling, Clutch
        ),
        "proofs/issued": select_rows(Proof, Proof.issuer_id == user_id).with_only_columns(
            *proof_columns, Proof.animal_id, Proof.photo_id, Proof.pdf_id
        ),
        "proofs/received": select_rows(Proof, Proof.recipient_id == user_id).with_only_columns(
            *proof_columns,
            Proof.recipient_animal_id.label("animal_id"),
            Proof.recipient_pdf_id.label("pdf_id"),
        ),
    }


def build_market_statements(user_id: UUID) -> dict[str, Statement]:
    return {
        "market/listings": select_rows(Listing, Listing.seller_id == user_id).add_columns(
            select_species_name(Listing.species_id)
        ),
        "market/boosts": select_rows(Boost, Boost.seller_id == user_id),
        "market/purchases": select_rows(Listing, Listing.buyer_id == user_id).with_only_columns(
            Listing.id.label("listing_id"),
            LISTING_TITLE,
            Listing.price_cents,
            Listing.sold_at,
            select_user_name(Listing.seller_id, label="seller_name"),
        ),
        "market/favorites": select_rows(Favorite, Favorite.user_id == user_id)
        .join_from(Favorite, Listing)
        .add_columns(LISTING_TITLE),
        "market/saved-searches": select_rows(
            SavedSearch, SavedSearch.user_id == user_id
        ).add_columns(select_species_name(SavedSearch.species_id)),
        "market/ratings-given": select_rows(Rating, Rating.buyer_id == user_id).add_columns(
            select_user_name(Rating.seller_id, label="seller_name")
        ),
        "market/ratings-received": select_rows(
            Rating, Rating.seller_id == user_id, Rating.removed_at.is_(None)
        ).add_columns(select_user_name(Rating.buyer_id, label="buyer_name")),
    }


def build_community_statements(user_id: UUID) -> dict[str, Statement]:
    return {
        "chats/conversations": select(
            Conversation.id,
            Conversation.created_at,
            LISTING_TITLE,
            select_user_name(ConversationMember.partner_id, label="partner_name"),
        )
        .join_from(ConversationMember, Conversation)
        .join(Conversation.listing)
        .where(ConversationMember.user_id == user_id)
        .order_by(Conversation.created_at),
        "chats/sent-messages": select_rows(Message, Message.sender_id == user_id),
        "community/posts": select_rows(Post, Post.author_id == user_id, Post.deleted_at.is_(None))
        .join_from(Post, Channel)
        .add_columns(CHANNEL_NAME),
        "community/followed-channels": select_rows(ChannelFollow, ChannelFollow.user_id == user_id)
        .join_from(ChannelFollow, Channel)
        .add_columns(CHANNEL_NAME),
        "community/photo-event-entries": select_rows(EventEntry, EventEntry.user_id == user_id)
        .join_from(EventEntry, PhotoEvent)
        .add_columns(PhotoEvent.theme),
    }


def select_rows(model: type[Base], *conditions: ColumnElement[bool]) -> Statement:
    """Select the columns of `model` that are neither secret nor internal, oldest row first."""
    columns = model.__table__.columns
    omitted_names = SECRET_COLUMN_NAMES | INTERNAL_COLUMN_NAMES
    return (
        select(*(column for column in columns if column.name not in omitted_names))
        .where(*conditions)
        .order_by(columns.get("created_at"))
    )


def select_user_name(user_id: SQLColumnExpression[UUID | None], *, label: str) -> Label[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery().label(label)


def select_species_name(species_id: SQLColumnExpression[UUID | None]) -> Label[str]:
    statement = select(Species.scientific_name).where(Species.id == species_id)
    return statement.scalar_subquery().label("species_name")
