from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from dev.seed.context import SeedContext
from dev.seed.photos import create_demo_photo, parse_drawing_name
from sonnenplatz.accounts.models import User
from sonnenplatz.channels.keys import derive_channel_id
from sonnenplatz.clock import get_current_time
from sonnenplatz.community.models import ChannelFollow, Post
from sonnenplatz.csv_files import read_csv_rows
from sonnenplatz.media.models import MediaPurpose

# A row without a channel is a reply in the thread above it.
POSTS_FILE = Path(__file__).with_name("community.csv")
UNREAD_PERIOD = timedelta(hours=60)

FOLLOWED_CHANNEL_KEYS = {
    "free": ["ball-pythons", "corn-snakes", "leopard-geckos", "health", "beginners"],
    "plus": ["crested-geckos", "day-geckos", "leopard-geckos", "poison-frogs", "plants"],
    "pro": ["ball-pythons", "corn-snakes", "tree-pythons", "incubation", "genetics", "law"],
    "moderator": ["introductions", "beginners", "law"],
}

SCIENTIFIC_NAMES_BY_DRAWING = {
    **{f"snake-{number}": "Python regius" for number in range(1, 6)},
    **{f"gecko-{number}": "Eublepharis macularius" for number in range(1, 9)},
    **{f"agama-{number}": "Pogona vitticeps" for number in range(1, 5)},
    "snake-6": "Pantherophis guttatus",
    "snake-8": "Lampropeltis triangulum",
    "tortoise-1": "Testudo hermanni",
}


async def seed_community(context: SeedContext) -> None:
    threads: list[Post] = []
    for row in read_csv_rows(POSTS_FILE):
        post = await build_post(context, row)
        if "channel" in row:
            post.channel_id = derive_channel_id(row["channel"])
            threads.append(post)
        else:
            post.channel_id = threads[-1].channel_id
            post.parent_id = threads[-1].id
        context.session.add(post)

    context.session.add_all(
        ChannelFollow(
            user_id=context.users[user_key].id,
            channel_id=derive_channel_id(channel_key),
            read_until=get_current_time() - UNREAD_PERIOD,
        )
        for user_key, channel_keys in FOLLOWED_CHANNEL_KEYS.items()
        for channel_key in channel_keys
    )
    await context.session.flush()


async def build_post(context: SeedContext, row: dict[str, str]) -> Post:
    author = context.users[row["author"]]
    return Post(
        id=uuid4(),
        author_id=author.id,
        client_id=uuid4(),
        text=row.get("text", ""),
        photo_ids=[
            await create_named_photo(context, owner=author, purpose=MediaPurpose.POST, drawing=name)
            for name in row.get("photos", "").split()
        ],
        created_at=get_current_time() - timedelta(hours=float(row["hours_ago"])),
    )


async def create_named_photo(
    context: SeedContext, *, owner: User, purpose: MediaPurpose, drawing: str
) -> UUID:
    """Store the demo picture `drawing`, such as "snake-2", and return its media id."""
    illustration, drawing_index = parse_drawing_name(drawing)
    media = await create_demo_photo(
        context,
        owner=owner,
        purpose=purpose,
        scientific_name=SCIENTIFIC_NAMES_BY_DRAWING.get(drawing),
        illustration=illustration,
        index=drawing_index,
    )
    return media.id
