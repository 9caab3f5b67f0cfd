"""The `key` column of `CHANNELS_FILE`, which identifies a bundled channel across renames."""

from functools import cache
from pathlib import Path
from uuid import UUID, uuid5

from sonnenplatz.csv_files import read_csv_rows

CHANNELS_FILE = Path(__file__).with_name("channels.csv")
CHANNEL_ID_NAMESPACE = UUID("6f0f5c0e-7a53-4c0b-9d55-3c1f0b8a2e41")


def derive_channel_id(key: str) -> UUID:
    return uuid5(CHANNEL_ID_NAMESPACE, key)


@cache
def read_keys_by_channel_id() -> dict[UUID, str]:
    return {derive_channel_id(row["key"]): row["key"] for row in read_csv_rows(CHANNELS_FILE)}
