from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from dev.seed.community import create_named_photo
from dev.seed.context import SeedContext
from sonnenplatz.channels.keys import derive_channel_id
from sonnenplatz.clock import get_berlin_day_start, get_current_berlin_date
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent

EVENT_DURATION = timedelta(days=21)


@dataclass(frozen=True)
class DemoEvent:
    channel_key: str
    theme: str
    description: str
    days_until_end: int
    drawings_by_user: dict[str, str]
    winner_key: str | None = None


EVENTS = [
    DemoEvent(
        "incubation",
        "Frisch geschlüpft",
        "Die erste Nase im Ei, die erste Häutung, der erste Ausflug: Zeig uns deinen Nachwuchs.",
        5,
        {
            "aachen": "egg-1",
            "berlin": "egg-2",
            "pro": "snake-5",
            "freiburg": "tortoise-1",
            "hamburg": "frog-3",
            "dresden": "snake-6",
        },
    ),
    DemoEvent(
        "bearded-dragons",
        "Der beste Sonnenplatz",
        "Platt wie ein Pfannkuchen unter dem Strahler? Genau das wollen wir sehen.",
        12,
        {"cologne": "agama-2", "leipzig": "agama-3", "dortmund": "agama-1"},
    ),
    DemoEvent(
        "plants",
        "Dschungel im Wohnzimmer",
        "Gesucht ist das am schönsten eingewachsene Terrarium.",
        -1,
        {"plus": "terrarium-1", "hamburg": "terrarium-3", "cologne": "terrarium-2"},
    ),
    DemoEvent(
        "ball-pythons",
        "Muster und Morphen",
        "Von wildfarben bis Piebald: Welche Zeichnung begeistert dich?",
        -9,
        {"munich": "snake-3", "pro": "snake-2", "frankfurt": "snake-1", "leverkusen": "snake-4"},
        winner_key="pro",
    ),
    DemoEvent(
        "leopard-geckos",
        "Bitte lächeln",
        "Das freundlichste Geckogesicht gewinnt.",
        -30,
        {"free": "gecko-1", "aachen": "gecko-2", "stuttgart": "gecko-8"},
        winner_key="aachen",
    ),
    DemoEvent(
        "corn-snakes",
        "Herbstfarben",
        "Rot, Orange und Gold: Kornnattern tragen den Herbst das ganze Jahr.",
        -70,
        {"dresden": "snake-6"},
        winner_key="dresden",
    ),
    DemoEvent(
        "hognose-snakes",
        "Nase vorn",
        "Wer gräbt am eifrigsten?",
        -95,
        {"bremen": "snake-10"},
        winner_key="bremen",
    ),
    DemoEvent(
        "tree-pythons",
        "Gut abgehangen",
        "Zeig uns dein Tier auf seinem Lieblingsast.",
        -120,
        {"frankfurt": "snake-7"},
        winner_key="frankfurt",
    ),
]


async def seed_photo_events(context: SeedContext) -> None:
    for demo_event in EVENTS:
        await create_event(context, demo_event)
    await context.session.flush()


async def create_event(context: SeedContext, demo_event: DemoEvent) -> None:
    end_day = get_current_berlin_date() + timedelta(days=demo_event.days_until_end)
    ends_at = get_berlin_day_start(end_day)
    event = PhotoEvent(
        channel_id=derive_channel_id(demo_event.channel_key),
        client_id=uuid4(),
        theme=demo_event.theme,
        description=demo_event.description,
        created_at=ends_at - EVENT_DURATION,
        ends_at=ends_at,
        decided_at=ends_at if demo_event.winner_key else None,
    )
    context.session.add(event)
    for index, (user_key, drawing) in enumerate(demo_event.drawings_by_user.items()):
        user = context.users[user_key]
        photo_id = await create_named_photo(
            context, owner=user, purpose=MediaPurpose.EVENT, drawing=drawing
        )
        context.session.add(
            EventEntry(
                event=event,
                user=user,
                photo_id=photo_id,
                winner=user_key == demo_event.winner_key,
                created_at=event.created_at + timedelta(days=index + 1),
            )
        )
