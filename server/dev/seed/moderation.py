from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.context import SeedContext
from sonnenplatz.animals.models import Animal
from sonnenplatz.channels.keys import derive_channel_id
from sonnenplatz.chat.models import Message
from sonnenplatz.clock import get_current_time
from sonnenplatz.community.models import Post
from sonnenplatz.listings.models import Listing, ListingKind, ListingStatus
from sonnenplatz.moderation.decisions import build_target_label
from sonnenplatz.moderation.log import record_action
from sonnenplatz.moderation.models import ModerationAction, ReportDecision
from sonnenplatz.reports.models import Report, ReportReason, ReportStatus, ReportTargetType
from sonnenplatz.reports.service import store_report
from sonnenplatz.reports.snapshots import capture_snapshot

REQUESTED_SPECIES_NAMES = ["Goniurosaurus sinensis", "Goniurosaurus sinensis", "Zwergbarti"]


async def seed_moderation(context: SeedContext) -> None:
    await create_open_reports(context)
    await create_decided_reports(context)
    context.session.add_all(
        Animal(
            owner_id=context.users["aachen"].id,
            client_id=uuid4(),
            name=f"Neuzugang {index + 1}",
            custom_species_name=name,
        )
        for index, name in enumerate(REQUESTED_SPECIES_NAMES)
    )


async def create_open_reports(context: SeedContext) -> None:
    listing_id = await get_listing_id(context, seller_key="berlin")
    message_ids = await context.session.scalars(
        select(Message.id)
        .filter_by(sender_id=context.users["berlin"].id)
        .where(Message.text.contains("WhatsApp"))
        .limit(1)
    )
    await create_report(
        context,
        "pro",
        ReportTargetType.LISTING,
        listing_id,
        reason=ReportReason.ANIMAL_WELFARE,
        details="Auf Nachfrage wurde mir Versand als normales Paket angeboten.",
        age=timedelta(hours=20),
    )
    await create_report(
        context,
        "aachen",
        ReportTargetType.LISTING,
        listing_id,
        reason=ReportReason.RIGHTS_VIOLATION,
        details="Das erste Foto stammt von meiner Website.",
        age=timedelta(hours=3),
    )
    await create_report(
        context,
        "free",
        ReportTargetType.MESSAGE,
        message_ids.one(),
        reason=ReportReason.FRAUD,
        details="Will sofort auf WhatsApp wechseln.",
        age=timedelta(hours=7),
    )
    context.session.add(
        Report(
            client_id=uuid4(),
            reason=ReportReason.SPECIES_PROTECTION,
            details="Dort sollen Wildfänge ohne Papiere angeboten worden sein.",
            location="Kanal zu Landschildkröten, Beitrag vom Wochenende",
            reporter_name="Erika Mustermann",
            reporter_email="erika@example.com",
        )
    )


async def create_decided_reports(context: SeedContext) -> None:
    post = Post(
        channel_id=derive_channel_id("ball-pythons"),
        author_id=context.users["berlin"].id,
        client_id=uuid4(),
        text="Nur heute: 30 % auf alle Terrarien in unserem Shop!",
        created_at=get_current_time() - timedelta(days=5),
    )
    context.session.add(post)
    await context.session.flush()
    report = await create_report(
        context,
        "plus",
        ReportTargetType.POST,
        post.id,
        reason=ReportReason.SPAM,
        details="",
        age=timedelta(days=4),
    )
    await resolve_report(
        context, report, ModerationAction.REMOVE_POST, "Werbung gehört nicht in die Kanäle."
    )
    post.removed_at = report.created_at

    listing_id = await get_listing_id(context, seller_key="aachen")
    report = await create_report(
        context,
        "free",
        ReportTargetType.LISTING,
        listing_id,
        reason=ReportReason.OTHER,
        details="Der Preis kommt mir hoch vor.",
        age=timedelta(days=1),
    )
    await resolve_report(
        context, report, ModerationAction.DISMISS_REPORT, "Anbieter bestimmen ihre Preise selbst."
    )


async def get_listing_id(context: SeedContext, *, seller_key: str) -> UUID:
    statement = select(Listing.id).filter_by(
        seller_id=context.users[seller_key].id, kind=ListingKind.ANIMAL, status=ListingStatus.ACTIVE
    )
    return (await context.session.scalars(statement.order_by(Listing.published_at).limit(1))).one()


async def create_report(
    context: SeedContext,
    reporter_key: str,
    target_type: ReportTargetType,
    target_id: UUID,
    *,
    reason: ReportReason,
    details: str,
    age: timedelta,
) -> Report:
    """Store a report without sending its receipt."""
    reporter_id = context.users[reporter_key].id
    report = Report(
        reporter_id=reporter_id,
        client_id=uuid4(),
        target_type=target_type,
        target_id=target_id,
        reason=reason,
        details=details,
        created_at=get_current_time() - age,
        snapshot=await capture_snapshot(
            context.session, target_type=target_type, target_id=target_id, reporter_id=reporter_id
        ),
    )
    await store_report(context.session, report)
    return report


async def resolve_report(
    context: SeedContext, report: Report, action: ModerationAction, reason: str
) -> None:
    entry = await record_action(
        context.session,
        action,
        moderator=context.users["moderator"],
        target_id=report.id if action == ModerationAction.DISMISS_REPORT else report.target_id,
        target_label=build_target_label(report),
        affected_user_id=report.snapshot[-1].author_id,
        reason=reason,
    )
    entry.created_at = report.created_at + timedelta(hours=2)
    report.status = ReportStatus.RESOLVED
    context.session.add(ReportDecision(report_id=report.id, log_entry_id=entry.id))
