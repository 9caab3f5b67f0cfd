"""Values from the demo data, by the name of the request field that takes them."""

import re
from dataclasses import dataclass

from pydantic.alias_generators import to_snake
from sqlalchemy import false, or_, select

from sonnenplatz.accounts.mail_tokens import create_mail_token
from sonnenplatz.accounts.models import MailTokenPurpose, User
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.database import Base
from tests.factories.accounts import PASSWORD

ROW_COUNT = 30

COLUMNS_BY_FIELD_PATTERN = {
    "(animal|father|mother|male|female)_id": "animals.id",
    "(avatar|image|media|photo|document)_ids?": "media.id",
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
    "record_id": "records.id",
    "report_id": "reports.id",
    "request_id": "verification_requests.id",
    "search_id": "saved_searches.id",
    "species_id": "species.id",
    "transfer_id": "transfers.id",
}


@dataclass(frozen=True)
class RealValues:
    values_by_field_pattern: dict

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
    return RealValues(
        ids
        | {
            "token": tokens,
            "text": ["Frisst gut."],
            "email": [user.email, "neu@example.com"],
            "postcode": [user.postcode],
            "(.*_)?password": [PASSWORD],
            "(.*_)?(date|day)": [get_current_berlin_date().isoformat()],
            "min_(lat|lng)": [0],
            "max_(lat|lng)": [60],
            "cursor": [None],
        }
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
