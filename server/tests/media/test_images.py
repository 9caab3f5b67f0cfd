import struct
from contextlib import suppress
from io import BytesIO
from unittest.mock import patch

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from sonnenplatz.media.errors import FileCorruptError, ImageTooLargeError, UnsupportedFileTypeError
from sonnenplatz.media.images import render_photo_sizes
from tests.factories.media import build_jpeg, encode_image


def render_photo(content, size="large"):
    return Image.open(BytesIO(render_photo_sizes(content)[size]))


def declare_jpeg_size(width, height):
    """Return a small JPEG whose frame header declares another size."""
    content = build_jpeg()
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + struct.pack(">HH", height, width) + content[offset + 4 :]


@pytest.mark.parametrize(
    ("size", "expected"),
    [("small", (560, 420)), ("medium", (1280, 960)), ("large", (2048, 1536))],
)
def test_photo_is_scaled_to_each_size(size, expected):
    assert render_photo(build_jpeg((2400, 1800)), size).size == expected


def test_small_photo_is_not_scaled_up():
    assert render_photo(build_jpeg((400, 300))).size == (400, 300)


def test_narrow_photo_keeps_at_least_one_pixel():
    assert render_photo(build_jpeg((9000, 1)), "small").size == (560, 1)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_exif_orientation_is_applied(image_format):
    image = Image.new("RGB", (80, 40), "white")
    image.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = render_photo(encode_image(image, image_format, exif=exif)).convert("L")

    assert photo.size == (40, 80)
    assert photo.getpixel((20, 10)) < 10 < 245 < photo.getpixel((20, 70))


def test_orientation_is_applied_despite_another_malformed_tag():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    text_as_resolution = exif.tobytes().replace(
        struct.pack(">H", ExifTags.Base.Make), struct.pack(">H", ExifTags.Base.XResolution)
    )

    assert render_photo(build_jpeg((64, 48), exif=text_as_resolution)).size == (48, 64)


@pytest.mark.parametrize("size", ["small", "medium", "large"])
def test_metadata_is_removed(size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50.0, 56.0, 15.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = build_jpeg((1400, 100), exif=exif, xmp=b"<x/>", comment="home", icc_profile=profile)

    assert (
        render_photo(content, size)
        .info.keys()
        .isdisjoint({"exif", "xmp", "comment", "icc_profile"})
    )


def test_color_profile_is_applied():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped = (
        srgb.replace(b"rXYZ", b"####").replace(b"bXYZ", b"rXYZ").replace(b"####", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (16, 16), "red"), icc_profile=red_blue_swapped)

    assert render_photo(content).getpixel((8, 8)) == pytest.approx((0, 0, 255), abs=8)


@pytest.mark.parametrize("metadata", [{"icc_profile": b"invalid"}, {"exif": b"Exif\0\0invalid"}])
def test_photo_with_invalid_metadata_is_accepted(metadata):
    assert render_photo(build_jpeg((64, 48), **metadata)).size == (64, 48)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 0), "PNG", (255, 255, 255)),
        ("P", (200, 40, 40), "PNG", (200, 40, 40)),
        ("1", 1, "PNG", (255, 255, 255)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("L", 90, "JPEG", (90, 90, 90)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("RGB", (10, 120, 60), "WEBP", (10, 120, 60)),
    ],
)
def test_pixel_mode_keeps_its_color(mode, color, image_format, expected):
    content = encode_image(Image.new(mode, (16, 16), color), image_format)

    assert render_photo(content).getpixel((8, 8)) == pytest.approx(expected, abs=6)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_image_is_refused(image_format):
    content = encode_image(Image.effect_noise((200, 150), 60), image_format)

    with pytest.raises(FileCorruptError):
        render_photo_sizes(content[: len(content) // 2])


def test_200_megapixel_header_is_refused_without_decoding():
    content = declare_jpeg_size(20_000, 10_000)

    with patch("PIL.ImageFile.ImageFile.load") as load, pytest.raises(ImageTooLargeError):
        render_photo_sizes(content)

    load.assert_not_called()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(max_examples=40, deadline=None, derandomize=True)
@given(index=st.integers(0, 700), value=st.integers(0, 255))
def test_damaged_byte_gives_a_photo_or_a_refusal(image_format, index, value):
    content = bytearray(encode_image(Image.radial_gradient("L").resize((32, 24)), image_format))
    content[index % len(content)] = value

    with suppress(FileCorruptError, ImageTooLargeError, UnsupportedFileTypeError):
        assert render_photo(bytes(content)).format == "WEBP"


@pytest.mark.parametrize(
    ("image_format", "save_options"),
    [("PNG", {}), ("WEBP", {"method": 0}), ("JPEG", {"progressive": True})],
)
def test_fully_decoded_format_is_limited_to_25_megapixels(image_format, save_options):
    content = encode_image(Image.new("L", (5001, 5000)), image_format, **save_options)

    with pytest.raises(ImageTooLargeError):
        render_photo_sizes(content)


def test_108_megapixel_baseline_jpeg_is_accepted():
    content = encode_image(Image.new("L", (12_000, 9000)))

    assert render_photo(content).size == (2048, 1536)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(Image.new("RGB", (4, 4)), "TIFF")],
    ids=["empty", "svg", "tiff"],
)
def test_other_file_types_are_refused(content):
    with pytest.raises(UnsupportedFileTypeError):
        render_photo_sizes(content)


@pytest.mark.parametrize("image_format", ["MPO", "PNG", "WEBP"])
def test_photo_with_several_frames_keeps_the_first(image_format):
    first_frame, second_frame = (Image.new("RGB", (16, 16), color) for color in ("red", "blue"))
    content = encode_image(first_frame, image_format, save_all=True, append_images=[second_frame])

    assert render_photo(content).getpixel((8, 8)) == pytest.approx((255, 0, 0), abs=6)


def test_video_after_a_motion_photo_is_ignored():
    assert render_photo(build_jpeg((64, 48)) + b"\0\0\0\x18ftypmp42").size == (64, 48)
