"""Writes an export to a ZIP file. Memory holds one batch of rows or one media file at a time."""

from contextlib import suppress
from importlib.resources import files
from pathlib import Path
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.database import open_transaction
from sonnenplatz.errors import NotFoundError
from sonnenplatz.media.models import Media
from sonnenplatz.media.service import read_media_file
from sonnenplatz.privacy.export_subjects import (
    Statement,
    build_exported_media_condition,
    build_subject_statements,
)
from sonnenplatz.resources import Resources

ARCHIVE_CONTENT_TYPE = "application/zip"
ROW_BATCH_SIZE = 500


async def write_archive(resources: Resources, *, user_id: UUID, output_path: Path) -> None:
    with ZipFile(output_path, "w", compression=ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", (files("sonnenplatz.privacy") / "readme.txt").read_bytes())
        async with open_transaction(resources) as session:
            for name, statement in build_subject_statements(user_id).items():
                with archive.open(f"{name}.json", "w") as output:
                    await write_json_array(session, statement, output=output)
            media_rows = await session.scalars(
                select(Media).where(build_exported_media_condition(user_id))
            )
            owned_media = media_rows.all()
        for media in owned_media:
            # The user may delete a photo while the archive is being written.
            with suppress(NotFoundError):
                content = await read_media_file(resources, media=media)
                archive.writestr(build_entry_name(media), content, compress_type=ZIP_STORED)


async def write_json_array(
    session: AsyncSession, statement: Statement, *, output: IO[bytes]
) -> None:
    """Write each row of `statement` as an indented object. Null values are omitted."""
    rows = await session.stream(statement.execution_options(yield_per=ROW_BATCH_SIZE))
    keys = list(map(to_camel, rows.keys()))
    output.write(b"[")
    separator = b"\n  "
    async for row in rows:
        values = {key: value for key, value in zip(keys, row, strict=True) if value is not None}
        output.write(separator + to_json(values, indent=2).replace(b"\n", b"\n  "))
        separator = b",\n  "
    output.write(b"\n]\n")


def build_entry_name(media: Media) -> str:
    return f"files/{media.purpose}/{media.id}.{'webp' if media.is_photo else 'pdf'}"
