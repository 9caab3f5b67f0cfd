"""Values from the demo data, by the name of the request field that takes them."""

import re
from dataclasses import dataclass

from pydantic.alias_generators import to_snake
from sqlalchemy import false, or_, select

from sonnenplatz.accounts.mail_tokens import create_mail_token
from sonnenplatz.accounts.models import MailTokenPurpose, User
from sonnenplatz.animals.models import Animal
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.database import Base
from sonnenplatz.records.models import Record, RecordKind
from tests.factories.accounts import PASSWORD

ROW_COUNT = 30

COLUMNS_BY_FIELD_PATTERN = {
    "(animal|father|mother|male|female)_id": "animals.id",
    "(avatar|image|media|photo|document)_ids?": "media.id",
    "(entry|measure)_id": "moderation_log_entries.id",
    "(listing|target)_id": "listings.id",
    "(post|quoted|reply)_id": "posts.id",
    "(user|buyer|seller)_id": "users.id",
    "channel_ids?": "channels.id",
    "clutch_id": "clutches.id",
    "conversation_id": "conversations.id",
    "entry_id": "event_entries.id",
    "event_id": "photo_events.id",
    "expo_id": "expos.id",
    "mating_id": "matings.id",
    "notification_id": "notifications.id",
    "proof_id": "proofs.id",
    "report_id": "reports.id",
    "request_id": "verification_requests.id",
    "search_id": "saved_searches.id",
    "species_id": "species.id",
    "transfer_id": "transfers.id",
}

CONSTANTS_BY_FIELD_PATTERN = {
    "(.*_)?password": [PASSWORD],
    "closes_at": ["16:00"],
    "cursor|website_url|born_count": [None],
    "eggs|fertile|hatched_count": [4],
    "lat": [51],
    "lng": [7],
    "max_(lat|lng)": [60],
    "min_(lat|lng)": [0],
    "opens_at": ["10:00"],
    "scientific_name": ["Exemplum novum"],
    "target_type": ["listing"],
    "text": ["Frisst gut."],
}


@dataclass(frozen=True)
class RealValues:
    values_by_field_pattern: dict
    record_path: dict

    def list_candidates(self, field_name):
        return [
            value
            for pattern, values in self.values_by_field_pattern.items()
            if re.fullmatch(pattern, to_snake(field_name))
            for value in values
        ]


async def collect_real_values(session, *, user):
    ids = {
        pattern: await fetch_column_values(session, column_name, user)
        for pattern, column_name in COLUMNS_BY_FIELD_PATTERN.items()
    }
    tokens = [
        create_mail_token(session, user_id=user.id, email=user.email, purpose=purpose)
        for purpose in MailTokenPurpose
    ]
    for column_name in ("animals.share_token", "proofs.token"):
        tokens += (await fetch_column_values(session, column_name, user))[:1]
    own_records = (
        select(Record).join(Animal, Animal.id == Record.animal_id).filter_by(owner_id=user.id)
    )
    record = await session.scalar(own_records.where(Record.kind == RecordKind.FEEDING).limit(1))
    return RealValues(
        ids
        | CONSTANTS_BY_FIELD_PATTERN
        | {
            "token": tokens,
            "email": [user.email, "neu@example.com"],
            "postcode": [user.postcode],
            "(.*_)?(date|day)": [get_current_berlin_date().isoformat()],
        },
        record_path={"animal_id": record.animal_id, "record_id": record.id},
    )


async def fetch_column_values(session, column_name, user):
    """Return values from the newest rows that refer to `user`, and from a few other rows."""
    table_name, _, name = column_name.partition(".")
    table = Base.metadata.tables[table_name]
    user_columns = [column for column in table.c if column.references(User.__table__.c.id)]
    is_own_row = or_(false(), *(column == user.id for column in user_columns))
    statement = (
        select(table.c[name]).where(table.c[name].is_not(None)).order_by(table.c.created_at.desc())
    )
    own_values = await session.scalars(statement.where(is_own_row).limit(ROW_COUNT))
    other_values = await session.scalars(statement.where(~is_own_row).limit(ROW_COUNT // 3))
    return [str(value) for value in (*own_values, *other_values)]
