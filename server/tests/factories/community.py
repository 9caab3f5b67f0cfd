from datetime import timedelta
from uuid import uuid4

from sonnenplatz.channels.keys import derive_channel_id
from sonnenplatz.clock import get_current_time
from sonnenplatz.community.models import Post
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent
from tests.factories.accounts import create_user
from tests.factories.blocks import create_block
from tests.factories.media import create_media

CHANNEL_ID = derive_channel_id("ball-pythons")
HIDING_REASONS = ["blocked_by_viewer", "blocks_viewer", "suspended"]


async def create_post(session, *, author, **overrides):
    [post] = await create_posts(session, author=author, count=1, **overrides)
    return post


async def create_posts(session, *, author, count, **overrides):
    """Create `count` posts in the ball python channel, oldest first."""
    now = get_current_time()
    defaults = {"channel_id": CHANNEL_ID, "author_id": author.id, "text": "Futterpause, normal?"}
    posts = [
        Post(
            client_id=uuid4(),
            created_at=now + timedelta(microseconds=index),
            **defaults | overrides,
        )
        for index in range(count)
    ]
    session.add_all(posts)
    await session.flush()
    return posts


async def create_photo_event(session, **overrides):
    """Create an open event in the ball python channel."""
    defaults = {
        "channel_id": CHANNEL_ID,
        "client_id": uuid4(),
        "theme": "Frisch geschlüpft",
        "ends_at": get_current_time() + timedelta(days=4),
    }
    event = PhotoEvent(**defaults | overrides)
    session.add(event)
    await session.flush()
    return event


async def create_event_entry(session, *, event, user, **overrides):
    photo = await create_media(session, owner=user, purpose=MediaPurpose.EVENT, reference_count=1)
    entry = EventEntry(event_id=event.id, user_id=user.id, photo_id=photo.id, **overrides)
    session.add(entry)
    await session.flush()
    return entry


async def create_winning_entry(session, *, user, **overrides):
    now = get_current_time()
    event = await create_photo_event(session, ends_at=now, decided_at=now)
    return await create_event_entry(session, event=event, user=user, winner=True, **overrides)


async def create_hidden_user(session, *, viewer, reason):
    """Create a user whom `viewer` must not see, for one of `HIDING_REASONS`."""
    user = await create_user(session)
    if reason == "blocked_by_viewer":
        await create_block(session, blocker=viewer, blocked=user)
    elif reason == "blocks_viewer":
        await create_block(session, blocker=user, blocked=viewer)
    else:
        user.suspended_at = get_current_time()
    await session.flush()
    return user
