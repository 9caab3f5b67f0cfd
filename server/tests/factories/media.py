from io import BytesIO

from PIL import Image

from sonnenplatz.media import storage
from sonnenplatz.media.images import render_photo_sizes
from sonnenplatz.media.models import PHOTO_CONTENT_TYPE, Media, MediaPurpose

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def build_jpeg(size=(64, 48), **save_options):
    return encode_image(Image.new("RGB", size, "orange"), **save_options)


async def create_media(session, *, owner, purpose=MediaPurpose.LISTING, **overrides):
    """Create the row of an unattached photo, without files."""
    defaults = {"owner_id": owner.id, "purpose": purpose, "content_type": PHOTO_CONTENT_TYPE}
    media = Media(**defaults | overrides)
    session.add(media)
    await session.flush()
    return media


async def create_stored_photo(session, resources, *, owner, **overrides):
    """Create an unattached photo whose files can be read."""
    media_id = await storage.write_files(resources.media_store, render_photo_sizes(build_jpeg()))
    return await create_media(session, owner=owner, id=media_id, **overrides)


async def create_photo_ids(session, *, owner, count, **overrides):
    return [str((await create_media(session, owner=owner, **overrides)).id) for _ in range(count)]
