"""Reads a PDF for tests. `python -m dev.pdf_reader in.pdf out.png` renders its first page."""

import sys
from pathlib import Path

import pypdfium2
from PIL.Image import Image


def render_page(content: bytes) -> Image:
    with pypdfium2.PdfDocument(content) as document:
        image: Image = document[0].render(scale=2).to_pil()
        return image


def extract_page_texts(content: bytes) -> list[str]:
    """Return each page's text on one line."""
    with pypdfium2.PdfDocument(content) as document:
        return [" ".join(page.get_textpage().get_text_bounded().split()) for page in document]


if __name__ == "__main__":
    input_path, output_path = map(Path, sys.argv[1:])
    render_page(input_path.read_bytes()).save(output_path)
