"""These tests fail for a new table with user data until export and deletion handle it."""

from uuid import uuid4

from sqlalchemy.sql.util import find_tables

from sonnenplatz.database import Base
from sonnenplatz.privacy.export_subjects import build_subject_statements
from tests.privacy.helpers import delete_account, find_referencing_columns
from tests.support.table_rows import read_all_rows

REASONS_BY_KEPT_COLUMN = {
    "conversation_members.partner_id": "the partner keeps the conversation",
    "conversation_members.user_id": "the partner keeps the conversation",
    "conversations.buyer_id": "the partner keeps the conversation",
    "conversations.seller_id": "the partner keeps the conversation",
    "messages.sender_id": "the partner keeps the conversation",
    "listings.seller_id": "an emptied row for a conversation or a purchase",
    "posts.author_id": "an emptied row for other users' replies",
    "media.owner_id": "a row without files",
    "proofs.issuer_id": "the proof stays verifiable",
    "reports.reporter_id": "pseudonymized for 6 months",
    "report_snapshot_items.author_id": "pseudonymized for 6 months",
    "moderation_log_entries.affected_user_id": "pseudonymized for 6 months",
    "reports.target_id": "pseudonymized for 6 months",
    "moderation_log_entries.moderator_id": "the entry concerns another user",
    "moderation_log_entries.undone_by_id": "the entry concerns another user",
}

REASONS_BY_UNEXPORTED_TABLE = {
    "account_exports": "the export itself",
    "dismissed_species_requests": "repeats the animal's typed species name",
    "mail_tokens": "secrets",
    "media_grants": "access to other users' files",
    "report_decisions": "links only",
    "report_snapshot_items": "evidence, with other users' messages",
    "scanned_listings": "a job's marker",
}


def list_user_foreign_keys():
    return {
        str(key.parent)
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "users"
    }


def find_dependent_tables(table_names):
    """Return `table_names` and each table that references one of them, at any depth."""
    found_names = table_names | {
        table.name
        for table in Base.metadata.tables.values()
        if any(key.column.table.name in table_names for key in table.foreign_keys)
    }
    return table_names if found_names == table_names else find_dependent_tables(found_names)


async def test_account_data_fills_every_foreign_key_to_users(session, account_data):
    filled_columns = find_referencing_columns(await read_all_rows(session), account_data.user)

    assert list_user_foreign_keys() - filled_columns == set()


async def test_deletion_leaves_the_user_id_only_in_listed_columns(client, session, account_data):
    await delete_account(client, account_data.headers)

    columns = find_referencing_columns(await read_all_rows(session), account_data.user)
    assert columns == set(REASONS_BY_KEPT_COLUMN)


def test_every_table_with_user_data_is_exported_or_listed(app):
    exported_names = {
        table.name
        for statement in build_subject_statements(uuid4()).values()
        for source in statement.get_final_froms()
        for table in find_tables(source)
    }

    assert find_dependent_tables({"users"}) - exported_names == set(REASONS_BY_UNEXPORTED_TABLE)
