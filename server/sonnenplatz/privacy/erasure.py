"""Erases what a deleted account stored. docs/rules/privacy.md lists what stays."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal
from sonnenplatz.billing.models import Subscription
from sonnenplatz.blocks.models import Block
from sonnenplatz.breeding.models import Mating
from sonnenplatz.chat.models import Conversation, ConversationMember
from sonnenplatz.clock import get_current_time
from sonnenplatz.community.models import ChannelFollow, Post
from sonnenplatz.community.posts import delete_posts
from sonnenplatz.favorites.models import Favorite
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.models import Boost, Listing
from sonnenplatz.media.models import Media, MediaGrant
from sonnenplatz.media.service import delete_owned_media, lock_media
from sonnenplatz.notifications.models import Notification, NotificationOptOut
from sonnenplatz.photo_events.entries import delete_entries
from sonnenplatz.photo_events.models import EventEntry
from sonnenplatz.privacy.models import AccountExport
from sonnenplatz.proofs.lifecycle import anonymize_issued_proofs, unlink_received_proofs
from sonnenplatz.ratings.models import Rating
from sonnenplatz.ratings.service import anonymize_ratings
from sonnenplatz.reports.models import SnapshotItem
from sonnenplatz.saved_searches.models import SavedSearch
from sonnenplatz.transfers.models import Transfer
from sonnenplatz.verification.models import VerificationRequest

IS_DELETED_USER = User.deleted_at.is_not(None)

# A row is deleted if one of these columns holds the user's id. The order is that of the deletion.
OWNER_COLUMNS = (
    AccountExport.user_id,
    Block.blocker_id,
    Boost.seller_id,
    ChannelFollow.user_id,
    Favorite.user_id,
    MediaGrant.user_id,
    Notification.actor_id,
    Notification.user_id,
    NotificationOptOut.user_id,
    Rating.seller_id,
    SavedSearch.user_id,
    Subscription.user_id,
    Transfer.buyer_id,
    Transfer.seller_id,
    VerificationRequest.user_id,
    # Matings reference animals. Clutches, hatchlings and records cascade.
    Mating.owner_id,
    Animal.owner_id,
)


async def erase_user_content(session: AsyncSession, *, user_id: UUID) -> None:
    """A repeated call erases only what was stored since the last one."""
    await delete_posts(session, Post.author_id == user_id)
    await delete_entries(session, EventEntry.user_id == user_id)
    await anonymize_ratings(session, buyer_id=user_id)
    await anonymize_issued_proofs(session, issuer_id=user_id)
    await unlink_received_proofs(session, recipient_id=user_id)
    await delete_unneeded_blocks(session, blocked_id=user_id)
    await erase_listings(session, user_id=user_id)
    for column in OWNER_COLUMNS:
        await session.execute(delete(column.class_).where(column == user_id))
    await erase_media(session, owner_id=user_id)


async def delete_unneeded_blocks(session: AsyncSession, *, blocked_id: UUID) -> None:
    """A chat partner's block stays, or the blocked conversation would return to their inbox."""
    partner_ids = select(ConversationMember.partner_id).filter_by(user_id=blocked_id)
    await session.execute(
        delete(Block).where(Block.blocked_id == blocked_id, Block.blocker_id.not_in(partner_ids))
    )


async def erase_listings(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete the listings of `user_id`. One with a conversation or a buyer is emptied instead."""
    bought_ids = await session.scalars(
        update(Listing).filter_by(buyer_id=user_id).values(buyer_id=None).returning(Listing.id)
    )
    released_ids = [*bought_ids, *await delete_orphaned_conversations(session, user_id=user_id)]
    was_kept_for_user = and_(Listing.id.in_(released_ids), Listing.seller.has(IS_DELETED_USER))
    await session.execute(
        delete(Listing).where(
            or_(Listing.seller_id == user_id, was_kept_for_user),
            Listing.buyer_id.is_(None),
            ~exists().where(Conversation.listing_id == Listing.id),
        )
    )
    await clear_listings(session, seller_id=user_id)


async def delete_orphaned_conversations(session: AsyncSession, *, user_id: UUID) -> Sequence[UUID]:
    """Delete the conversations with other deleted accounts, and return their listing ids."""
    conversation_ids = select(ConversationMember.conversation_id).where(
        ConversationMember.user_id == user_id,
        ConversationMember.partner.has(IS_DELETED_USER),
    )
    listing_ids = await session.scalars(
        delete(Conversation)
        .where(Conversation.id.in_(conversation_ids))
        .returning(Conversation.listing_id)
    )
    return listing_ids.all()


async def clear_listings(session: AsyncSession, *, seller_id: UUID) -> None:
    is_own = Listing.seller_id == seller_id
    await session.execute(delete(Favorite).where(Favorite.listing_id == Listing.id, is_own))
    await session.execute(
        update(Listing)
        .where(is_own)
        .values(
            deleted_at=func.coalesce(Listing.deleted_at, get_current_time()),
            title="",
            description="",
            search_text="",
            photo_ids=[],
            price_cents=None,
            is_negotiable=False,
            is_reserved=False,
            featured_until=None,
            accessory_category=None,
            species_id=None,
            species_group=None,
            subspecies=None,
            morph=None,
            sex=None,
            birth_date=None,
            birth_date_precision=None,
            certificate_number=None,
            # The column needs an existing postcode, so all emptied listings share the lowest.
            postcode=select(func.min(Postcode.code)).scalar_subquery(),
            city="",
            lat=0,
            lng=0,
        )
    )


async def erase_media(session: AsyncSession, *, owner_id: UUID) -> None:
    """Delete the media of `owner_id`, except the photos that report snapshots keep."""
    photo_id_lists = await session.scalars(
        select(SnapshotItem.photo_ids).where(SnapshotItem.author_id == owner_id)
    )
    snapshot_counts = Counter(photo_id for photo_ids in photo_id_lists for photo_id in photo_ids)
    # The expiry of the snapshots must release the last reference.
    for media in await lock_media(session, snapshot_counts.keys()):
        media.reference_count = snapshot_counts[media.id]
    await delete_owned_media(session, owner_id=owner_id, excluded_ids=snapshot_counts.keys())
    await session.execute(
        delete(MediaGrant).where(MediaGrant.media_id == Media.id, Media.owner_id == owner_id)
    )
