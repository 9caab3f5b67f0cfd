"""Copies each kind of target. A target that the reporter may not see gives no items."""

from uuid import UUID

from babel.numbers import format_currency
from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.models import Block
from sonnenplatz.blocks.visibility import (
    build_visible_account_condition,
    build_visible_user_condition,
)
from sonnenplatz.chat.models import Conversation, ConversationMember, Message
from sonnenplatz.community.models import Post
from sonnenplatz.community.visibility import select_readable_posts
from sonnenplatz.errors import NotFoundError
from sonnenplatz.listings.access import select_visible_listings
from sonnenplatz.listings.models import Listing
from sonnenplatz.photo_events.models import EventEntry
from sonnenplatz.photo_events.visibility import select_visible_entries
from sonnenplatz.proofs.models import Proof
from sonnenplatz.proofs.schemas import ProofFacts
from sonnenplatz.ratings.models import Rating
from sonnenplatz.reports.models import ReportTargetType, SnapshotItem

# The privacy policy states this number.
CONTEXT_MESSAGE_COUNT = 10


async def capture_snapshot(
    session: AsyncSession, *, target_type: ReportTargetType, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    """Return unsaved copies of the target's context and, as the last item, of the target."""
    capture_target = {
        ReportTargetType.LISTING: capture_listing,
        ReportTargetType.USER: capture_user,
        ReportTargetType.POST: capture_post,
        ReportTargetType.MESSAGE: capture_message,
        ReportTargetType.RATING: capture_rating,
        ReportTargetType.EVENT_ENTRY: capture_event_entry,
        ReportTargetType.PROOF: capture_proof,
    }[target_type]
    items = await capture_target(session, target_id, reporter_id)
    if not items:
        raise NotFoundError(f"The {target_type} {target_id} does not exist")
    return items


async def capture_listing(
    session: AsyncSession, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    """A listing stays reportable from its conversation, whatever its seller does afterwards."""
    has_conversation = exists().where(
        Conversation.listing_id == Listing.id, Conversation.buyer_id == reporter_id
    )
    conversation_listings = (
        select(Listing).where(has_conversation).options(joinedload(Listing.species))
    )
    for statement in (select_visible_listings(viewer_id=reporter_id), conversation_listings):
        if listing := await session.scalar(statement.where(Listing.id == target_id)):
            return [copy_listing(listing)]
    return []


def copy_listing(listing: Listing) -> SnapshotItem:
    return SnapshotItem(
        author_id=listing.seller_id,
        text=join_lines(
            listing.title,
            listing.species.scientific_name if listing.species else None,
            listing.subspecies,
            listing.morph,
            format_currency((listing.price_cents or 0) / 100, "EUR", locale="de"),
            listing.description and f"\n{listing.description}",
        ),
        photo_ids=listing.photo_ids,
        written_at=listing.created_at,
    )


async def capture_user(
    session: AsyncSession, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    is_known_to_reporter = or_(
        build_visible_account_condition(User, viewer_id=reporter_id),
        exists().where(Block.blocker_id == reporter_id, Block.blocked_id == User.id),
        exists().where(
            ConversationMember.user_id == reporter_id, ConversationMember.partner_id == User.id
        ),
    )
    users = await session.scalars(select(User).where(User.id == target_id, is_known_to_reporter))
    return [
        SnapshotItem(
            author_id=user.id,
            text=join_lines(user.display_name, user.bio, user.imprint),
            photo_ids=[user.avatar_id] if user.avatar_id else [],
            written_at=user.created_at,
        )
        for user in users
    ]


async def capture_post(
    session: AsyncSession, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    posts = await session.scalars(
        select_readable_posts(viewer_id=reporter_id).where(Post.id == target_id)
    )
    return [
        SnapshotItem(
            author_id=post.author_id,
            text=post.text,
            photo_ids=post.photo_ids,
            written_at=post.created_at,
        )
        for post in posts
    ]


async def capture_message(
    session: AsyncSession, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    """Only membership counts, so a block does not protect a message from a report."""
    is_member = exists().where(
        ConversationMember.conversation_id == Message.conversation_id,
        ConversationMember.user_id == reporter_id,
    )
    readable_messages = select(Message).where(is_member, Message.removed_at.is_(None))
    target = await session.scalar(readable_messages.where(Message.id == target_id))
    if target is None:
        return []
    messages = await session.scalars(
        readable_messages.where(
            Message.conversation_id == target.conversation_id,
            Message.sequence.between(target.sequence - CONTEXT_MESSAGE_COUNT, target.sequence),
        ).order_by(Message.sequence)
    )
    return [
        SnapshotItem(
            position=message.sequence - target.sequence,
            author_id=message.sender_id,
            text=message.text,
            photo_ids=[message.image_id] if message.image_id else [],
            written_at=message.created_at,
        )
        for message in messages
    ]


async def capture_rating(
    session: AsyncSession, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    ratings = await session.scalars(
        select(Rating).where(
            Rating.id == target_id,
            Rating.removed_at.is_(None),
            build_visible_user_condition(Rating.seller_id, viewer_id=reporter_id),
        )
    )
    return [
        SnapshotItem(
            author_id=rating.buyer_id,
            text=join_lines("★" * rating.stars, rating.text),
            photo_ids=[],
            written_at=rating.created_at,
        )
        for rating in ratings
    ]


async def capture_event_entry(
    session: AsyncSession, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    entries = await session.scalars(
        select_visible_entries(viewer_id=reporter_id).where(EventEntry.id == target_id)
    )
    return [
        SnapshotItem(
            author_id=entry.user_id,
            text="",
            photo_ids=[entry.photo_id],
            written_at=entry.created_at,
        )
        for entry in entries
    ]


async def capture_proof(
    session: AsyncSession, target_id: UUID, reporter_id: UUID
) -> list[SnapshotItem]:
    """A proof is public to everyone who has its link, so `reporter_id` restricts nothing."""
    proof = await session.get(Proof, target_id)
    return [copy_proof(proof)] if proof else []


def copy_proof(proof: Proof) -> SnapshotItem:
    facts = ProofFacts.model_validate(proof.facts)
    species_name = facts.species.scientific_name if facts.species else facts.custom_species_name
    return SnapshotItem(
        author_id=proof.issuer_id,
        text=join_lines(proof.number, species_name, facts.morph),
        photo_ids=[proof.photo_id] if proof.photo_id else [],
        written_at=proof.created_at,
    )


def join_lines(*lines: str | None) -> str:
    return "\n".join(line for line in lines if line)
