"""The fonts of the PDFs, and the conversion of users' text into ReportLab's markup."""

import re
import unicodedata
from functools import cache
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.pdfbase.pdfmetrics import registerFont, registerFontFamily
from reportlab.pdfbase.ttfonts import TTFont

PACKAGE_DIRECTORY = Path(__file__).parents[1]

BODY_FONT = "DejaVuSansCondensed"
BOLD_FONT = "DejaVuSansCondensed-Bold"
ITALIC_FONT = "DejaVuSansCondensed-Oblique"
TITLE_FONT = "solway-800"
FIGURE_FONT = "space-mono-700"

# ReportLab would print these bidirectional classes in reverse order.
RIGHT_TO_LEFT_CLASSES = {"R", "AL"}
EMOJI_PATTERN = re.compile(r"[\U0001f000-\U0001faff\u2700-\u27bf\u2b50\ufe0f\u200d]")


@cache
def load_fonts() -> dict[str, TTFont]:
    paths = [
        *(PACKAGE_DIRECTORY / "pdf/fonts").glob("*.ttf"),
        PACKAGE_DIRECTORY / f"web/static/fonts/{TITLE_FONT}.ttf",
        PACKAGE_DIRECTORY / f"web/static/fonts/{FIGURE_FONT}.ttf",
    ]
    fonts = {path.stem: TTFont(path.stem, str(path)) for path in paths}
    for font in fonts.values():
        registerFont(font)
    registerFontFamily(BODY_FONT, bold=BOLD_FONT, italic=ITALIC_FONT)
    return fonts


def find_unprintable_characters(text: str) -> list[str]:
    return [character for character in _normalize_line(text) if not _is_printable(character)]


def convert_to_markup(text: str) -> str:
    """Escape `text` and keep its line breaks.

    Emoji are omitted, unless `text` has nothing else. An unprintable character becomes `[U+738B]`.
    """
    text = EMOJI_PATTERN.sub("", text).strip() or text
    lines = filter(None, map(_normalize_line, text.splitlines()))
    return "<br/>".join(escape("".join(map(_convert_character, line))) for line in lines)


def _normalize_line(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).split())


def _convert_character(character: str) -> str:
    return character if _is_printable(character) else f"[U+{ord(character):04X}]"


def _is_printable(character: str) -> bool:
    fonts = load_fonts()
    has_glyph = all(
        ord(character) in fonts[name].face.charToGlyph for name in (BODY_FONT, BOLD_FONT)
    )
    return has_glyph and unicodedata.bidirectional(character) not in RIGHT_TO_LEFT_CLASSES
