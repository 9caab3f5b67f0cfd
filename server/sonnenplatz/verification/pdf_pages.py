"""Renders PDF pages as photos, which the app shows on both platforms without saving a file."""

from typing import TYPE_CHECKING

import anyio
from anyio import to_process

from sonnenplatz.media.images import MAX_EDGE_PIXELS, encode_photo_sizes
from sonnenplatz.media.models import MediaSize
from sonnenplatz.media.storage import MediaFiles
from sonnenplatz.verification.errors import PdfTooLongError, PdfUnreadableError

if TYPE_CHECKING:
    from pypdfium2 import PdfDocument, PdfPage

MAX_PDF_PAGE_COUNT = 15
RENDER_TIMEOUT_SECONDS = 45


async def render_pdf_pages(content: bytes) -> list[MediaFiles]:
    """Render in a subprocess, because PDFium is not thread-safe and a PDF can make it hang."""
    try:
        with anyio.fail_after(RENDER_TIMEOUT_SECONDS):
            return await to_process.run_sync(rasterize_pdf, content, cancellable=True)
    except (TimeoutError, anyio.BrokenWorkerProcess) as error:
        raise _build_unreadable_error(error) from error


def rasterize_pdf(content: bytes) -> list[MediaFiles]:
    # Only the subprocess needs PDFium, which would add 3 MB to each API worker.
    import pypdfium2  # noqa: PLC0415

    try:
        with pypdfium2.PdfDocument(content) as document:
            return _rasterize_document(document)
    except pypdfium2.PdfiumError as error:
        raise _build_unreadable_error(error) from error


def _rasterize_document(document: "PdfDocument") -> list[MediaFiles]:
    # Without it, the values of a filled-in form are not drawn.
    document.init_forms()
    if len(document) > MAX_PDF_PAGE_COUNT:
        raise PdfTooLongError(
            f"A PDF has {len(document)} pages; the limit is {MAX_PDF_PAGE_COUNT}",
            field="documentIds",
        )
    return [_rasterize_page(page) for page in document]


def _rasterize_page(page: "PdfPage") -> MediaFiles:
    scale = MAX_EDGE_PIXELS[MediaSize.LARGE] / max(page.get_size())
    return encode_photo_sizes(page.render(scale=scale).to_pil())


def _build_unreadable_error(cause: Exception) -> PdfUnreadableError:
    return PdfUnreadableError(
        f"A PDF of documentIds cannot be rendered: {cause!r}", field="documentIds"
    )
