"""Model-written demo conversations about the demo listings."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.photos import create_demo_photo
from sonnenplatz.accounts.models import User
from sonnenplatz.chat.models import Conversation
from sonnenplatz.chat.storage import append_message, insert_conversation, mark_messages_read
from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import Listing
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.service import grant_media_access

MESSAGE_INTERVAL = timedelta(minutes=3)


class DemoMessage(NamedTuple):
    sender: Literal["buyer", "seller"]
    text: str
    is_unread: bool = False
    has_python_photo: bool = False


@dataclass(frozen=True)
class DemoConversation:
    listing_title: str
    buyer: str
    age_hours: int
    messages: list[DemoMessage]


DEMO_CONVERSATIONS = [
    DemoConversation(
        "Pastel het. Clown",
        "free",
        1,
        [
            DemoMessage("buyer", "Noch verfügbar?"),
            DemoMessage("seller", "Ja! Sie frisst zuverlässig Frostfutter und wiegt jetzt 212 g."),
            DemoMessage("seller", "Das ist die Mutter.", has_python_photo=True),
            DemoMessage("buyer", "Sehr schön. Gibt es einen Herkunftsnachweis?"),
            DemoMessage("seller", "Klar, den bekommst du bei der Abholung.", is_unread=True),
        ],
    ),
    DemoConversation(
        "Glasterrarium 100 × 50 × 50",
        "plus",
        3,
        [
            DemoMessage("buyer", "Abholung möglich?"),
            DemoMessage("seller", "Gern, am besten am Wochenende. Ein Kombi reicht."),
            DemoMessage("buyer", "Passt dir Samstag gegen 11?", is_unread=True),
        ],
    ),
    DemoConversation(
        "Bartagame sucht neues Zuhause",
        "leverkusen",
        26,
        [
            DemoMessage("buyer", "Hallo Lena, bei mir steht ein 160er Becken mit 70-W-UV bereit."),
            DemoMessage("seller", "Das klingt gut. Magst du zum Kennenlernen vorbeikommen?"),
        ],
    ),
    DemoConversation(
        "Korkröhren und Wurzeln",
        "berlin",
        75,
        [
            DemoMessage("buyer", "Ich nehme alles. Schreibst du mir kurz per WhatsApp?"),
            DemoMessage("seller", "Lass uns lieber hier schreiben. Wann könntest du abholen?"),
        ],
    ),
    DemoConversation(
        "Sunglow, eigene NZ",
        "free",
        200,
        [
            DemoMessage("buyer", "Noch verfügbar?"),
            DemoMessage("seller", "Ja, du kannst ihn dir gern ansehen."),
            DemoMessage("buyer", "Super, dann bis Freitag!"),
        ],
    ),
    DemoConversation(
        "Banana Mojave",
        "plus",
        5,
        [
            DemoMessage("buyer", "Preis verhandelbar?"),
            DemoMessage("seller", "Bei Abholung komme ich dir 20 € entgegen.", is_unread=True),
        ],
    ),
    DemoConversation(
        "Pastel het. Clown",
        "dortmund",
        2,
        [
            DemoMessage("buyer", "Noch verfügbar?", is_unread=True),
            DemoMessage("buyer", "Ich könnte sie auch zur Börse in Hamm abholen.", is_unread=True),
        ],
    ),
    DemoConversation(
        "Hakennatter Conda het. Albino",
        "frankfurt",
        30,
        [
            DemoMessage("buyer", "Nimmt das Tier Mäuse auch unverwittert?"),
            DemoMessage("seller", "Ja, seit der dritten Fütterung ohne Probleme."),
        ],
    ),
    DemoConversation(
        "Kronengecko Harlequin",
        "cologne",
        50,
        [
            DemoMessage("buyer", "Ist der Schwanz noch vollständig?"),
            DemoMessage("seller", "Ja, alles dran. Er frisst Brei und Heimchen."),
            DemoMessage("buyer", "Danke, ich melde mich nach dem Wochenende."),
        ],
    ),
]


async def seed_chat(context: SeedContext) -> None:
    for demo in DEMO_CONVERSATIONS:
        listings = await context.session.scalars(
            select(Listing).filter_by(title=demo.listing_title)
        )
        conversation = await insert_conversation(
            context.session, listing=listings.one(), buyer_id=context.users[demo.buyer].id
        )
        sent_at = get_current_time() - timedelta(hours=demo.age_hours)
        for message in demo.messages:
            sent_at += MESSAGE_INTERVAL
            await append_demo_message(context, conversation, message, sent_at)


def get_partner_id(conversation: Conversation, user_id: UUID) -> UUID:
    return conversation.seller_id if user_id == conversation.buyer_id else conversation.buyer_id


async def append_demo_message(
    context: SeedContext, conversation: Conversation, demo: DemoMessage, sent_at: datetime
) -> None:
    session = context.session
    sender_id = conversation.buyer_id if demo.sender == "buyer" else conversation.seller_id
    recipient_id = get_partner_id(conversation, sender_id)
    image_id = None
    if demo.has_python_photo:
        photo = await create_demo_photo(
            context,
            owner=await session.get_one(User, sender_id),
            purpose=MediaPurpose.MESSAGE,
            scientific_name="Python regius",
            illustration="snake",
            index=0,
        )
        await grant_media_access(session, media_id=photo.id, user_id=recipient_id)
        image_id = photo.id
    message = await append_message(
        session,
        conversation_id=conversation.id,
        sender_id=sender_id,
        client_id=uuid4(),
        text=demo.text,
        image_id=image_id,
        sent_at=sent_at,
    )
    if not demo.is_unread:
        await mark_messages_read(
            session,
            conversation_id=conversation.id,
            reader_id=recipient_id,
            sequence=message.sequence,
            read_at=sent_at,
        )
