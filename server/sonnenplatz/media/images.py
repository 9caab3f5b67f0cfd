"""Decodes an uploaded photo and renders its stored sizes. CPU-bound: call it in a thread."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from PIL.JpegImagePlugin import JpegImageFile

from sonnenplatz.media.errors import (
    FileCorruptError,
    ImageTooLargeError,
    UnsupportedFileTypeError,
)
from sonnenplatz.media.models import MediaSize

# Largest first, because each size is scaled down from the previous one.
MAX_EDGE_PIXELS = {MediaSize.LARGE: 2048, MediaSize.MEDIUM: 1280, MediaSize.SMALL: 560}
MAX_PIXEL_COUNT = 110_000_000
# Only a baseline JPEG is scaled down while it is decoded. The others take up to 12 bytes a pixel.
MAX_FULLY_DECODED_PIXEL_COUNT = 25_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
WEBP_QUALITY = 80
WEBP_METHOD = 2

# Pillow's own limit warns from 89 megapixels; open_image enforces the limits above instead.
Image.MAX_IMAGE_PIXELS = None


def render_photo_sizes(content: bytes) -> dict[MediaSize, bytes]:
    """Return `content` as upright sRGB WebP files without metadata, one for each size."""
    return encode_photo_sizes(decode_photo(content))


def encode_photo_sizes(image: Image.Image) -> dict[MediaSize, bytes]:
    """No size is scaled up, so the sizes of a small image share one encoding."""
    files = {}
    content = None
    for size, max_edge in MAX_EDGE_PIXELS.items():
        if content is None or max(image.size) > max_edge:
            image = scale_down(image, max_edge)
            content = encode_webp(image)
        files[size] = content
    return files


def decode_photo(content: bytes) -> Image.Image:
    """Return the upright sRGB image, scaled down to the large size."""
    max_edge = MAX_EDGE_PIXELS[MediaSize.LARGE]
    image = open_image(content)
    with translate_decoder_errors():
        # The JPEG decoder skips most of its work when it knows the target size.
        image.draft(None, limit_size(image.size, max_edge))
        image.load()
        # Malformed EXIF data does not make the pixels unusable.
        with suppress(Exception):
            ImageOps.exif_transpose(image, in_place=True)
        return convert_to_srgb(scale_down(convert_to_scalable_mode(image), max_edge))


def open_image(content: bytes) -> Image.Image:
    """Read the header only, and refuse an image over the pixel limit of its format."""
    with translate_decoder_errors():
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    is_baseline_jpeg = isinstance(image, JpegImageFile) and not image.info.get("progressive")
    max_pixel_count = MAX_PIXEL_COUNT if is_baseline_jpeg else MAX_FULLY_DECODED_PIXEL_COUNT
    if image.width * image.height > max_pixel_count:
        raise ImageTooLargeError(
            f"file has {image.width}x{image.height} pixels; the limit is {max_pixel_count}"
        )
    return image


@contextmanager
def translate_decoder_errors() -> Iterator[None]:
    try:
        yield
    except UnidentifiedImageError as error:
        raise UnsupportedFileTypeError(
            f"file is none of the accepted image formats {ACCEPTED_FORMATS}"
        ) from error
    except Exception as error:
        # Pillow's parsers raise many built-in exception types for malformed input.
        raise FileCorruptError(f"file cannot be decoded: {error}") from error


def limit_size(size: tuple[int, int], max_edge: int) -> tuple[int, int]:
    # Image.thumbnail would round the short edge of a very narrow image to 0 pixels.
    width, height = size
    scale = min(1, max_edge / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def scale_down(image: Image.Image, max_edge: int) -> Image.Image:
    return image.resize(limit_size(image.size, max_edge), reducing_gap=2)


def convert_to_scalable_mode(image: Image.Image) -> Image.Image:
    """Convert the modes that Pillow would clip or scale without interpolation."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.mode in {"1", "P"} or "transparency" in image.info:
        return image.convert("RGBA")
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Flatten transparency onto white and apply the embedded colour profile."""
    icc_profile = image.info.get("icc_profile")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if icc_profile:
        # An invalid profile leaves the pixel values unchanged, as it does in browsers.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            image = transform.apply(image)
    return image.convert("RGB")


def encode_webp(image: Image.Image) -> bytes:
    # Pillow writes EXIF, XMP and ICC chunks to WebP only when they are passed to save().
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD)
    return output.getvalue()
