from datetime import timedelta

import pytest
import time_machine

from sonnenplatz.clock import get_current_time
from sonnenplatz.media.tasks import erase_deleted_media
from sonnenplatz.moderation.retention import RETENTION_PERIOD
from sonnenplatz.moderation.tasks import delete_expired_moderation_records
from sonnenplatz.privacy.tasks import build_due_exports, erase_late_writes
from tests.factories.account_data import PARTNER_TEXT, PERSONAL_TEXT, USER_POSTCODE
from tests.factories.accounts import build_register_body, create_tokens
from tests.factories.animals import create_animal
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing
from tests.privacy.helpers import delete_account, find_columns_containing, list_stored_media_ids
from tests.support.rows import update_row
from tests.support.table_rows import read_all_rows


@pytest.fixture
async def deleted_data(client, resources, account_data):
    """`account_data` after its user's deletion. `client` is signed in as the partner."""
    await build_due_exports(resources)
    (await delete_account(client, account_data.headers)).raise_for_status()
    await erase_deleted_media(resources)
    client.headers.update(account_data.partner_headers)
    return account_data


async def read_table(session, table_name):
    return [row for name, row in await read_all_rows(session) if name == table_name]


async def list_owned_file_ids(session, resources, user):
    media_rows = await read_table(session, "media")
    owned_ids = {row["id"] for row in media_rows if row["owner_id"] == str(user.id)}
    return owned_ids & await list_stored_media_ids(resources)


async def test_wrong_password_deletes_nothing(client, session, account_data):
    rows = await read_all_rows(session)

    response = await delete_account(client, account_data.headers, password="wrong")

    assert response.json()["fields"] == {"password": "incorrect_password"}
    assert await read_all_rows(session) == rows


async def test_no_table_keeps_a_personal_text(session, deleted_data, deliver_mails):
    await deliver_mails()

    assert find_columns_containing(await read_all_rows(session), PERSONAL_TEXT) == set()


async def test_no_table_keeps_the_users_location(session, deleted_data):
    values = [value for _, row in await read_all_rows(session) for value in row.values()]

    assert USER_POSTCODE not in values
    assert "Flensburg" not in values


async def test_user_row_keeps_only_its_dates_and_defaults(session, deleted_data):
    [row] = [row for row in await read_table(session, "users") if row["deleted_at"]]

    kept_names = {"id", "created_at", "deleted_at", "consent_version", "consent_accepted_at"}
    assert {name: value for name, value in row.items() if value and name not in kept_names} == {
        "display_name": "Gelöschtes Konto",
        "language": "de",
        "role": "user",
        "seller_type": "private",
        "tier": "free",
    }


async def test_media_store_keeps_only_the_reported_photo(session, resources, deleted_data):
    file_ids = await list_owned_file_ids(session, resources, deleted_data.user)

    assert file_ids == {str(deleted_data.reported_photo.id)}


async def test_reported_photo_is_no_longer_public(client, deleted_data):
    response = await client.get(f"/media/{deleted_data.reported_photo.id}/small")

    assert response.status_code == 404


async def test_reported_photo_is_erased_after_the_retention(session, resources, deleted_data):
    with time_machine.travel(get_current_time() + RETENTION_PERIOD + timedelta(days=1)):
        await delete_expired_moderation_records(resources)
        await erase_deleted_media(resources)

    assert await list_owned_file_ids(session, resources, deleted_data.user) == set()


async def test_partner_keeps_the_conversation_under_a_neutral_name(client, deleted_data):
    conversation = (await client.get(f"/conversations/{deleted_data.conversation.id}")).json()

    assert conversation["partner"]["displayName"] == "Gelöschtes Konto"
    assert conversation["lastMessage"]["text"] == "Hier"


async def test_blocked_conversation_stays_out_of_the_partners_inbox(client, session, account_data):
    await create_block(session, blocker=account_data.partner, blocked=account_data.user)

    await delete_account(client, account_data.headers)

    inbox = await client.get("/conversations", headers=account_data.partner_headers)
    assert inbox.json()["items"] == []


async def test_messages_and_listings_end_with_the_last_partner(client, session, deleted_data):
    await delete_account(client, deleted_data.partner_headers)

    assert await read_table(session, "messages") == []
    assert await read_table(session, "listings") == []


async def test_other_users_replies_stay(client, deleted_data):
    replies = (await client.get(f"/posts/{deleted_data.post.id}/replies")).json()["items"]

    assert [reply["text"] for reply in replies] == [PARTNER_TEXT]


async def test_given_rating_keeps_only_its_stars(client, deleted_data):
    [rating] = (await client.get(f"/users/{deleted_data.partner.id}/ratings")).json()["items"]

    assert (rating["stars"], rating["text"], rating["buyer"]) == (4, "", None)


async def test_issued_proof_stays_valid_without_its_issuer(client, deleted_data):
    result = (await client.get(f"/public/proof/{deleted_data.proof.token}")).json()

    assert (result["status"], result["proof"]["issuerName"]) == ("valid", None)


async def test_buyer_keeps_the_transferred_photo_and_pdf(client, deleted_data):
    [proof] = (await client.get("/proofs", params={"role": "recipient"})).json()["items"]
    [photo_id] = (await client.get(f"/animals/{proof['animalId']}")).json()["photoIds"]

    assert (await client.get(f"/media/{proof['pdfId']}/original")).status_code == 200
    assert (await client.get(f"/media/{photo_id}/large")).status_code == 200


async def test_buyer_still_lists_the_purchases(client, deleted_data):
    purchases = (await client.get("/account/purchases")).json()["items"]

    assert {purchase["listing"]["availability"] for purchase in purchases} == {"deleted"}


async def test_map_stops_counting_the_listings(session, deleted_data):
    deltas = await read_table(session, "listing_count_deltas")

    # The partner's listing remains.
    assert sum(row["delta"] for row in deltas) == 1


async def test_confirmation_replaces_the_queued_mails(deleted_data, deliver_mails):
    mails = await deliver_mails()

    subjects = [mail.subject for mail in mails if mail.to == deleted_data.user.email]
    assert subjects == ["Dein Konto ist gelöscht"]


async def test_refresh_tells_another_device_of_the_deletion(client, session, user, auth_headers):
    tokens = await create_tokens(session, user)
    await delete_account(client, auth_headers)

    response = await client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_address_can_sign_up_again(client, user, auth_headers):
    await delete_account(client, auth_headers)

    response = await client.post("/auth/register", json=build_register_body(email=user.email))

    assert response.status_code == 201


async def test_scan_erases_rows_of_a_request_that_outlasted_the_deletion(
    client, session, resources, user, auth_headers
):
    await delete_account(client, auth_headers)
    await create_animal(session, owner=user, name=PERSONAL_TEXT)
    await create_listing(session, seller=user, title=PERSONAL_TEXT)

    await erase_late_writes(resources)

    assert find_columns_containing(await read_all_rows(session), PERSONAL_TEXT) == set()


async def test_scan_erases_a_profile_update_that_outlasted_the_deletion(
    client, session, resources, user, auth_headers
):
    await delete_account(client, auth_headers)
    await update_row(session, user, display_name=PERSONAL_TEXT, bio=PERSONAL_TEXT)

    await erase_late_writes(resources)

    assert find_columns_containing(await read_all_rows(session), PERSONAL_TEXT) == set()
