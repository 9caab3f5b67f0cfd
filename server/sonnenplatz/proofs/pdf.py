"""Draws a proof on one A4 page."""

import gc
from dataclasses import dataclass
from datetime import date
from io import BytesIO

from reportlab.graphics.barcode.qr import QrCodeWidget
from reportlab.graphics.shapes import Drawing
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Paragraph

from sonnenplatz.pdf.rendering import render_in_thread
from sonnenplatz.pdf.text import (
    BODY_FONT,
    FIGURE_FONT,
    PACKAGE_DIRECTORY,
    TITLE_FONT,
    convert_to_markup,
    load_fonts,
)
from sonnenplatz.proofs.pdf_body import (
    BODY_STYLE,
    LABEL_STYLE,
    SECONDARY_COLOR,
    TEXT_COLOR,
    build_body,
    build_heading,
    convert_photo,
    format_bilingual,
)
from sonnenplatz.proofs.schemas import ProofDetails, ProofFacts
from sonnenplatz.proofs.wording import DECLARATION
from sonnenplatz.wording import BilingualText, format_date

# Positions count from the bottom left corner. The wider left margin leaves room for punch holes.
LEFT = 22 * mm
RIGHT = 194 * mm
WIDTH = RIGHT - LEFT
# The columns of the declaration continue those of the tables, whose cells have this padding.
CELL_PADDING = 6
COLUMN_WIDTH = WIDTH / 2 - 2 * CELL_PADDING
LEFT_COLUMN = LEFT + CELL_PADDING
RIGHT_COLUMN = LEFT_COLUMN + WIDTH / 2
HEADER_TOP = 282 * mm
BODY_TOP = 243 * mm
BODY_HEIGHT = 163 * mm
DECLARATION_TOP = 77 * mm
SIGNATURE_LINE = 36 * mm
FOOTER_BOTTOM = 12 * mm
QR_CODE_SIZE = round(30 * mm)
SHRINK_FACTOR = 0.95
MARK_FILE = PACKAGE_DIRECTORY / "web/static/mark.png"
MARK_SIZE = 9 * mm

TITLE_STYLE = ParagraphStyle("title", BODY_STYLE, fontName=TITLE_FONT, fontSize=27, leading=32)
SUBTITLE_STYLE = ParagraphStyle("subtitle", BODY_STYLE, fontSize=14, textColor=SECONDARY_COLOR)
NUMBER_STYLE = ParagraphStyle("number", BODY_STYLE, fontName=FIGURE_FONT, fontSize=12, leading=15)
BRAND_STYLE = ParagraphStyle("brand", TITLE_STYLE, fontSize=12, leading=15)
SMALL_STYLE = ParagraphStyle("small", BODY_STYLE, fontSize=8, leading=10.5)
CAPTION_STYLE = ParagraphStyle(
    "caption", SMALL_STYLE, fontSize=7, textColor=SECONDARY_COLOR, alignment=TA_CENTER
)
LINK_STYLE = ParagraphStyle("link", CAPTION_STYLE, alignment=TA_RIGHT)


@dataclass(frozen=True)
class ProofDocument:
    number: str
    issued_on: date
    url: str
    facts: ProofFacts
    details: ProofDetails
    photo: bytes | None


async def render_pdf(document: ProofDocument) -> bytes:
    return await render_in_thread(lambda: _render_document(document))


def _render_document(document: ProofDocument) -> bytes:
    content = _draw_document(document)
    # ReportLab leaves the photo's 2 MB of pixels in a reference cycle, and the API collects rarely.
    gc.collect(generation=1)
    return content


def _draw_document(document: ProofDocument) -> bytes:
    load_fonts()
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, initialFontName=BODY_FONT, lang="de")
    canvas.setTitle(f"Herkunftsnachweis {document.number}")
    canvas.setAuthor(document.details.seller.name)
    canvas.setCreator("Sonnenplatz")
    canvas.setStrokeColor(TEXT_COLOR)
    canvas.setLineWidth(0.6)
    _draw_header(canvas, document)
    _draw_body(canvas, document)
    _draw_declaration(canvas)
    _draw_footer(canvas, document)
    canvas.save()
    return output.getvalue()


def _draw_header(canvas: Canvas, document: ProofDocument) -> None:
    _draw_flowable(canvas, Paragraph("Herkunftsnachweis", TITLE_STYLE), LEFT, HEADER_TOP, WIDTH)
    subtitle = Paragraph("<i>Proof of origin</i>", SUBTITLE_STYLE)
    _draw_flowable(canvas, subtitle, LEFT, HEADER_TOP - 12 * mm)
    issue_date = format_date(document.issued_on)
    for left, label, value in (
        (LEFT, BilingualText("Nummer", "Number"), document.number),
        (LEFT + 58 * mm, BilingualText("Ausgestellt am", "Issued on"), issue_date),
    ):
        label_top = HEADER_TOP - 24 * mm
        _draw_flowable(canvas, Paragraph(format_bilingual(label), LABEL_STYLE), left, label_top)
        _draw_flowable(canvas, Paragraph(value, NUMBER_STYLE), left, label_top - 4 * mm)

    widget = QrCodeWidget(
        document.url, barWidth=QR_CODE_SIZE, barHeight=QR_CODE_SIZE, barLevel="M", barBorder=0
    )
    qr_code = Drawing(QR_CODE_SIZE, QR_CODE_SIZE, widget)
    qr_code_left = RIGHT - QR_CODE_SIZE
    caption = Paragraph(format_bilingual(BilingualText("Prüfen", "Verify")), CAPTION_STYLE)
    _draw_flowable(canvas, qr_code, qr_code_left, HEADER_TOP)
    _draw_flowable(canvas, caption, qr_code_left, HEADER_TOP - QR_CODE_SIZE - 3 * mm, QR_CODE_SIZE)


def _draw_body(canvas: Canvas, document: ProofDocument) -> None:
    """Shrink long values until they fit. The QR code and the signature lines keep their size."""
    photo = convert_photo(document.photo) if document.photo else None
    scale = 1.0
    while True:
        # A table keeps the column widths of its first layout, so each attempt needs a new one.
        body = build_body(document.facts, document.details, photo)
        _, height = body.wrapOn(canvas, WIDTH / scale, BODY_HEIGHT / scale)
        if height * scale <= BODY_HEIGHT:
            break
        scale *= SHRINK_FACTOR
    canvas.saveState()
    canvas.translate(LEFT, BODY_TOP)
    canvas.scale(scale, scale)
    body.drawOn(canvas, 0, -height)
    canvas.restoreState()


def _draw_declaration(canvas: Canvas) -> None:
    heading = build_heading(BilingualText("5. Erklärung", "Declaration"))
    _draw_flowable(canvas, heading, LEFT, DECLARATION_TOP, WIDTH)
    seller_label = BilingualText("Unterschrift abgebende Person", "Seller's signature")
    buyer_label = BilingualText("Unterschrift übernehmende Person", "Buyer's signature")
    date_label = format_bilingual(BilingualText("Ort, Datum", "Place, date"))
    for left, declaration, label in (
        (LEFT_COLUMN, DECLARATION.german, seller_label),
        (RIGHT_COLUMN, f"<i>{DECLARATION.english}</i>", buyer_label),
    ):
        _draw_flowable(canvas, Paragraph(declaration, SMALL_STYLE), left, DECLARATION_TOP - 9 * mm)
        canvas.line(left, SIGNATURE_LINE, left + COLUMN_WIDTH, SIGNATURE_LINE)
        caption = Paragraph(f"{date_label}<br/>{format_bilingual(label)}", SMALL_STYLE)
        _draw_flowable(canvas, caption, left, SIGNATURE_LINE - 1 * mm)


def _draw_footer(canvas: Canvas, document: ProofDocument) -> None:
    canvas.drawImage(str(MARK_FILE), LEFT, FOOTER_BOTTOM, MARK_SIZE, MARK_SIZE, mask="auto")
    brand = Paragraph("Sonnenplatz", BRAND_STYLE)
    _draw_flowable(canvas, brand, LEFT + MARK_SIZE + 2 * mm, FOOTER_BOTTOM + 6.5 * mm)

    label = format_bilingual(BilingualText("Status prüfen", "Check the status"))
    url = convert_to_markup(document.url)
    link = Paragraph(f'{label}<br/><a href="{url}">{url}</a>', LINK_STYLE)
    _draw_flowable(canvas, link, LEFT, FOOTER_BOTTOM + 7 * mm, WIDTH)


def _draw_flowable(
    canvas: Canvas, flowable: Flowable, left: float, top: float, width: float = COLUMN_WIDTH
) -> None:
    _, height = flowable.wrapOn(canvas, width, top)
    flowable.drawOn(canvas, left, top - height)
