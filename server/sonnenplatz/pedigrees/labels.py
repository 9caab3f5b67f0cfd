"""Draws the labels for enclosures and expo boxes: an animal's facts beside its QR code."""

import re
from dataclasses import dataclass
from io import BytesIO

from reportlab.graphics.barcode.qr import QrCode
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import inch, mm
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, KeepInFrame, Paragraph

from sonnenplatz.pdf.rendering import render_in_thread
from sonnenplatz.pdf.text import BODY_FONT, BOLD_FONT, ITALIC_FONT, convert_to_markup, load_fonts

# The grid of the common A4 sheets with 21 labels, such as Avery L7160.
LABEL_WIDTH = 63.5 * mm
LABEL_HEIGHT = 38.1 * mm
COLUMN_COUNT = 3
LABELS_PER_SHEET = 21
COLUMN_GAP = 2.5 * mm
SHEET_LEFT = 7.25 * mm
SHEET_TOP = A4[1] - 15.15 * mm

PADDING = 3.5 * mm
QR_CODE_SIZE = 23 * mm
TEXT_LEFT = 29.5 * mm
TEXT_WIDTH = LABEL_WIDTH - TEXT_LEFT - PADDING
MIN_FONT_SIZE = 6
PICTURE_DPI = 600

DETAIL_STYLE = ParagraphStyle(
    "detail", fontName=BODY_FONT, fontSize=7.5, leading=9.5, embeddedHyphenation=1
)
SCIENTIFIC_NAME_STYLE = ParagraphStyle("scientific", DETAIL_STYLE, fontName=ITALIC_FONT)
MORPH_STYLE = ParagraphStyle("morph", DETAIL_STYLE, fontName=BOLD_FONT, spaceBefore=4)
NAME_STYLE = ParagraphStyle(
    "name", DETAIL_STYLE, fontName=BOLD_FONT, fontSize=12, leading=14, spaceAfter=2
)


@dataclass(frozen=True)
class Label:
    url: str
    name: str
    species_name: str
    scientific_name: str
    morph: str
    sex_and_birth_year: str


async def render_label_sheets(labels: list[Label]) -> bytes:
    """Return a PDF of A4 sheets."""
    return await render_in_thread(lambda: _draw_sheets(labels))


async def render_label_picture(label: Label) -> bytes:
    """Return a PNG. PDFium is not thread-safe, so only the render thread may use it."""
    return await render_in_thread(lambda: _convert_to_png(_draw_single_label(label)))


def _draw_sheets(labels: list[Label]) -> bytes:
    output = BytesIO()
    canvas = _create_canvas(output, A4)
    for index, label in enumerate(labels):
        if index > 0 and index % LABELS_PER_SHEET == 0:
            canvas.showPage()
        row, column = divmod(index % LABELS_PER_SHEET, COLUMN_COUNT)
        left = SHEET_LEFT + column * (LABEL_WIDTH + COLUMN_GAP)
        _draw_label(canvas, label, left=left, bottom=SHEET_TOP - (row + 1) * LABEL_HEIGHT)
    canvas.save()
    return output.getvalue()


def _draw_single_label(label: Label) -> bytes:
    output = BytesIO()
    canvas = _create_canvas(output, (LABEL_WIDTH, LABEL_HEIGHT))
    _draw_label(canvas, label, left=0, bottom=0)
    canvas.save()
    return output.getvalue()


def _create_canvas(output: BytesIO, page_size: tuple[float, float]) -> Canvas:
    load_fonts()
    canvas = Canvas(output, pagesize=page_size, initialFontName=BODY_FONT)
    canvas.setTitle("Sonnenplatz")
    # A page that is shrunk to the printer's margins would miss the labels of a sheet.
    canvas.setViewerPreference("PrintScaling", "None")
    return canvas


def _draw_label(canvas: Canvas, label: Label, *, left: float, bottom: float) -> None:
    middle = bottom + LABEL_HEIGHT / 2
    qr_code = QrCode(label.url, width=QR_CODE_SIZE, height=QR_CODE_SIZE, qrLevel="M", qrBorder=0)
    qr_code.drawOn(canvas, left + PADDING, middle - QR_CODE_SIZE / 2)

    paragraphs: list[Flowable] = [
        _build_paragraph(text, style)
        for text, style in (
            (label.name, NAME_STYLE),
            (label.species_name, DETAIL_STYLE),
            (label.scientific_name, SCIENTIFIC_NAME_STYLE),
            (label.morph, MORPH_STYLE),
            (label.sex_and_birth_year, DETAIL_STYLE),
        )
    ]
    max_size = (TEXT_WIDTH, LABEL_HEIGHT - 2 * PADDING)
    text_frame = KeepInFrame(*max_size, paragraphs, mode="shrink")
    _, text_height = text_frame.wrapOn(canvas, *max_size)
    text_frame.drawOn(canvas, left + TEXT_LEFT, middle - text_height / 2)


def _build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Reduce the font size, so that the longest word of `text` fits a line."""
    word_width = max(stringWidth(f"{word}-", style.fontName, 1) for word in re.split("[ -]", text))
    font_size = min(style.fontSize, max(MIN_FONT_SIZE, TEXT_WIDTH / word_width))
    return Paragraph(convert_to_markup(text), ParagraphStyle("fitted", style, fontSize=font_size))


def _convert_to_png(document: bytes) -> bytes:
    # PDFium adds 3 MB to an API worker, and most never draw a picture.
    import pypdfium2  # noqa: PLC0415

    output = BytesIO()
    with pypdfium2.PdfDocument(document) as pages:
        image = pages[0].render(scale=PICTURE_DPI / inch, grayscale=True).to_pil()
        image.save(output, "PNG", dpi=(PICTURE_DPI, PICTURE_DPI))
    return output.getvalue()
