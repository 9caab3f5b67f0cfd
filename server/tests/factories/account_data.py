"""Gives one user a row in every table that references users."""

from types import SimpleNamespace
from uuid import uuid4

from sqlalchemy import select

from sonnenplatz.accounts.mails import queue_password_reset_mail
from sonnenplatz.animals.models import Animal
from sonnenplatz.breeding.models import Hatchling
from sonnenplatz.clock import get_current_berlin_date, get_current_time
from sonnenplatz.community.models import ChannelFollow
from sonnenplatz.favorites.models import Favorite
from sonnenplatz.listings.models import Boost
from sonnenplatz.media.service import grant_media_access
from sonnenplatz.moderation.models import DismissedSpeciesRequest, LogEntry, ReportDecision
from sonnenplatz.notifications.models import Notification, NotificationOptOut
from sonnenplatz.privacy.exports import request_export
from sonnenplatz.records.models import Record
from sonnenplatz.reports.schemas import ReportCreate
from sonnenplatz.reports.service import create_report
from sonnenplatz.saved_searches.schemas import SaveSearchRequest
from sonnenplatz.saved_searches.service import save_search
from sonnenplatz.transfers.models import Transfer
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.animals import create_animal
from tests.factories.billing import create_subscription
from tests.factories.blocks import create_block
from tests.factories.breeding import create_clutch, create_hatched_clutch, create_mating
from tests.factories.chat import create_conversation, create_message
from tests.factories.community import (
    CHANNEL_ID,
    create_event_entry,
    create_photo_event,
    create_post,
)
from tests.factories.listings import create_listing
from tests.factories.media import create_stored_photo
from tests.factories.proofs import create_proof
from tests.factories.ratings import create_purchase, create_rating
from tests.factories.verification import create_verification_request

# Part of every text of the user that a deletion must erase.
PERSONAL_TEXT = "Zwiebelfisch"
USER_POSTCODE = "24937"
# Part of every text of the partner that an export must omit.
PARTNER_TEXT = "Fliegenkopf"


async def create_account_data(session, resources, client):
    """Return the Pro `user`, their `headers`, their trading `partner` and their rows by name."""
    user = await create_user(
        session,
        email=f"{PERSONAL_TEXT.lower()}-{uuid4().hex}@example.com",
        display_name=f"Jo {PERSONAL_TEXT}",
        postcode=USER_POSTCODE,
        bio=f"Ich bin {PERSONAL_TEXT}.",
        seller_type="commercial",
        imprint=f"{PERSONAL_TEXT} GbR",
        tier="pro",
    )
    partner = await create_user(session, email=f"{PARTNER_TEXT.lower()}-{uuid4().hex}@example.com")
    data = SimpleNamespace(
        user=user,
        headers=await create_auth_headers(session, user),
        partner=partner,
        partner_headers=await create_auth_headers(session, partner),
    )
    await add_account_rows(session, resources, data)
    await add_animal_rows(session, resources, data)
    await add_market_rows(session, resources, data)
    await add_community_rows(session, resources, data)
    await add_transfer_rows(session, resources, data)
    await add_moderation_rows(session, resources, data)
    for transfer, headers in (
        (data.sale_transfer, data.partner_headers),
        (data.purchase_transfer, data.headers),
    ):
        (await client.post(f"/transfers/{transfer.id}/accept", headers=headers)).raise_for_status()
    data.notification = await session.scalar(select(Notification).filter_by(user_id=user.id))
    return data


async def create_attached_photo(session, resources, owner, purpose):
    return await create_stored_photo(
        session, resources, owner=owner, purpose=purpose, reference_count=1
    )


async def add_account_rows(session, resources, data):
    user = data.user
    user.avatar_id = (await create_attached_photo(session, resources, user, "avatar")).id
    data.blocked_user = await create_user(session)
    await create_block(session, blocker=user, blocked=data.blocked_user)
    await create_block(session, blocker=data.blocked_user, blocked=user)
    session.add(NotificationOptOut(user_id=user.id, category="chat", channel="mail"))
    queue_password_reset_mail(session, resources.settings, user=user, email=user.email)
    await create_subscription(session, user=user, tier="pro")
    await create_verification_request(session, resources, user=user)
    await request_export(session, user_id=user.id, client_id=uuid4())


async def add_animal_rows(session, resources, data):
    user = data.user
    data.animal_photo = await create_attached_photo(session, resources, user, "animal")
    data.animal = await create_animal(
        session,
        owner=user,
        name=PERSONAL_TEXT,
        sex="female",
        photo_ids=[data.animal_photo.id],
        share_token=uuid4().hex,
    )
    data.archived_animal = await create_animal(
        session, owner=user, archived=True, scientific_name=None, custom_species_name=PERSONAL_TEXT
    )
    data.record = Record(
        animal_id=data.animal.id,
        client_id=uuid4(),
        kind="diary",
        date=get_current_berlin_date(),
        text=PERSONAL_TEXT,
    )
    data.mating = await create_mating(session, owner=user, note=PERSONAL_TEXT)
    data.clutch = await create_clutch(session, mating=data.mating, note=PERSONAL_TEXT)
    data.failed_clutch = await create_clutch(session, mating=data.mating, status="failed")
    data.hatched_clutch = await create_hatched_clutch(session, mating=data.mating)
    session.add(data.record)
    session.add(Hatchling(animal_id=data.animal.id, clutch_id=data.hatched_clutch.id))
    session.add(DismissedSpeciesRequest(animal_id=data.archived_animal.id, name=PERSONAL_TEXT))
    seller = {"name": PERSONAL_TEXT, "address": f"{PERSONAL_TEXT}weg 1"}
    data.proof = await create_proof(session, resources, animal=data.animal, seller=seller)


async def add_market_rows(session, resources, data):
    user, partner = data.user, data.partner
    content = {"seller": user, "title": PERSONAL_TEXT, "description": PERSONAL_TEXT}
    photo = await create_attached_photo(session, resources, user, "listing")
    data.listing = await create_listing(
        session,
        **content,
        morph=PERSONAL_TEXT,
        certificate_number=PERSONAL_TEXT,
        photo_ids=[photo.id],
    )
    data.draft = await create_listing(session, **content, status="draft")
    data.paused_listing = await create_listing(session, **content, status="paused")
    data.partner_listing = await create_listing(
        session, seller=partner, certificate_number=PARTNER_TEXT
    )
    session.add(Boost(seller_id=user.id, listing_id=data.listing.id))
    session.add(Favorite(user_id=user.id, listing_id=data.partner_listing.id))
    session.add(Favorite(user_id=partner.id, listing_id=data.listing.id))
    data.search = await save_search(
        session, user=user, request=SaveSearchRequest(query=PERSONAL_TEXT)
    )
    await create_rating(session, seller=partner, buyer=user, stars=4, text=PERSONAL_TEXT)
    await create_rating(session, seller=user, buyer=partner, text=f"Danke, {PERSONAL_TEXT}!")


async def add_community_rows(session, resources, data):
    user, partner = data.user, data.partner
    data.conversation = await create_conversation(
        session, listing=data.listing, buyer=partner, text=PARTNER_TEXT
    )
    await create_conversation(session, listing=data.partner_listing, buyer=user)
    for sender, recipient in ((partner, user), (user, partner)):
        data.chat_photo = await create_attached_photo(session, resources, sender, "message")
        await grant_media_access(session, media_id=data.chat_photo.id, user_id=recipient.id)
        await create_message(
            session,
            conversation=data.conversation,
            sender=sender,
            text="Hier",
            image_id=data.chat_photo.id,
        )
    photo = await create_attached_photo(session, resources, user, "post")
    data.post = await create_post(session, author=user, text=PERSONAL_TEXT, photo_ids=[photo.id])
    await create_post(session, author=partner, parent_id=data.post.id, text=PARTNER_TEXT)
    session.add(
        ChannelFollow(user_id=user.id, channel_id=CHANNEL_ID, read_until=get_current_time())
    )
    data.event = await create_photo_event(session)
    data.event_entry = await create_event_entry(session, event=data.event, user=user)


async def add_transfer_rows(session, resources, data):
    user, partner = data.user, data.partner
    data.sale_transfer = await create_offer(session, seller=user, buyer=partner)
    data.purchase_transfer = await create_offer(session, seller=partner, buyer=user)
    for transfer in (data.sale_transfer, data.purchase_transfer):
        animal = await session.get_one(Animal, transfer.animal_id)
        photo = await create_attached_photo(session, resources, transfer.seller, "animal")
        animal.photo_ids = [photo.id]
        await create_proof(session, resources, animal=animal)
    data.sent_offer = await create_offer(session, seller=user, buyer=partner)
    data.received_offer = await create_offer(session, seller=partner, buyer=user)


async def create_offer(session, *, seller, buyer):
    animal = await create_animal(session, owner=seller)
    listing = await create_purchase(session, seller=seller, buyer=buyer, animal_id=animal.id)
    transfer = Transfer(
        listing_id=listing.id, seller=seller, buyer_id=buyer.id, animal_id=animal.id
    )
    session.add(transfer)
    await session.flush()
    return transfer


async def add_moderation_rows(session, resources, data):
    user, partner = data.user, data.partner
    data.reported_photo = await create_attached_photo(session, resources, user, "listing")
    listing = await create_listing(
        session, seller=user, title=f"Von {user.display_name}", photo_ids=[data.reported_photo.id]
    )
    await report_target(session, reporter=partner, target_type="listing", target=listing)
    await report_target(session, reporter=partner, target_type="user", target=user)
    data.report = await report_target(
        session, reporter=user, target_type="user", target=partner, details=user.email
    )
    data.measure = LogEntry(
        moderator_id=partner.id,
        action="remove_post",
        affected_user_id=user.id,
        reason=f"Werbung für {user.imprint}",
    )
    dismissal = LogEntry(
        moderator_id=user.id,
        action="dismiss_report",
        affected_user_id=user.id,
        reason=PARTNER_TEXT,
        undone_at=get_current_time(),
        undone_by_id=user.id,
    )
    session.add_all([data.measure, dismissal])
    await session.flush()
    session.add(ReportDecision(report_id=data.report.id, log_entry_id=dismissal.id))
    await session.flush()


async def report_target(session, *, reporter, target_type, target, details=PARTNER_TEXT):
    body = ReportCreate(
        client_id=uuid4(),
        target_type=target_type,
        target_id=target.id,
        reason="spam",
        details=details,
    )
    return await create_report(session, reporter=reporter, body=body)
