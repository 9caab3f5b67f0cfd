"""Demo photos: photographs from DEMO_PHOTO_DIRECTORY, or else the drawings in dev/pictures."""

import os
from functools import cache
from pathlib import Path

from PIL import Image, ImageOps

from dev.seed.context import SeedContext
from sonnenplatz.accounts.models import User
from sonnenplatz.media.images import decode_photo, encode_photo_sizes
from sonnenplatz.media.models import PHOTO_CONTENT_TYPE, Media, MediaPurpose
from sonnenplatz.media.service import create_attached_media
from sonnenplatz.media.storage import MediaFiles

PICTURE_DIRECTORY = Path(__file__).parents[3] / "dev" / "pictures"
# The share of a drawing's width that each further view cuts from both sides.
ZOOM_STEP_RATIO = 0.06


async def create_demo_photo(
    context: SeedContext,
    *,
    owner: User,
    purpose: MediaPurpose,
    scientific_name: str | None,
    illustration: str,
    index: int,
    view_index: int = 0,
) -> Media:
    """Store a 4:3 photo with one reference. `index` cycles through the matching files.

    A `view_index` above 0 is a further photo of the same subject: the species' next photograph, or
    a closer view of the same drawing, because the next drawing shows another morph.
    """
    if photographs := find_photographs(scientific_name):
        files = render_source_file(photographs[(index + view_index) % len(photographs)], 0)
    else:
        drawings = find_drawings(illustration)
        files = render_source_file(drawings[index % len(drawings)], view_index)
    return await create_attached_media(
        context.session,
        context.resources,
        owner_id=owner.id,
        purpose=purpose,
        content_type=PHOTO_CONTENT_TYPE,
        files=files,
    )


def parse_drawing_name(name: str) -> tuple[str, int]:
    """Return the illustration and the zero-based index of a drawing such as "snake-2"."""
    illustration, _, number = name.rpartition("-")
    return illustration, int(number) - 1


def find_photographs(scientific_name: str | None) -> list[Path]:
    """Return the files named `<genus>-<species>-<n>.jpg`. A subspecies uses its species' files."""
    directory = os.environ.get("DEMO_PHOTO_DIRECTORY")
    if not directory or not scientific_name:
        return []
    prefix = "-".join(scientific_name.lower().split()[:2])
    return list_numbered_files(Path(directory), prefix, "jpg")


def find_drawings(illustration: str) -> list[Path]:
    paths = list_numbered_files(PICTURE_DIRECTORY, illustration, "webp")
    if not paths:
        raise FileNotFoundError(f"{PICTURE_DIRECTORY} holds no {illustration}-<n>.webp")
    return paths


def list_numbered_files(directory: Path, prefix: str, extension: str) -> list[Path]:
    # Sorting by length first puts 10 after 9.
    paths = directory.glob(f"{prefix}-[0-9]*.{extension}")
    return sorted(paths, key=lambda path: (len(path.name), path.name))


@cache
def render_source_file(path: Path, zoom_level: int) -> MediaFiles:
    """Odd zoom levels are mirrored."""
    image = crop_to_four_by_three(decode_photo(path.read_bytes()))
    left, top = (round(length * zoom_level * ZOOM_STEP_RATIO) for length in image.size)
    image = image.crop((left, top, image.width - left, image.height - top))
    return encode_photo_sizes(ImageOps.mirror(image) if zoom_level % 2 else image)


def crop_to_four_by_three(image: Image.Image) -> Image.Image:
    unit = min(image.width // 4, image.height // 3)
    return ImageOps.fit(image, (4 * unit, 3 * unit))
