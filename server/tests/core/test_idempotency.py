import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from sonnenplatz.database import open_transaction
from sonnenplatz.idempotency import find_replayed_row


class NoteBase(DeclarativeBase):
    pass


class Note(NoteBase):
    __tablename__ = "test_notes"

    id: Mapped[int] = mapped_column(primary_key=True)
    owner: Mapped[str]
    client_id: Mapped[UUID]


@pytest.fixture(autouse=True)
async def notes_table(session):
    connection = await session.connection()
    await connection.run_sync(NoteBase.metadata.create_all)
    await session.commit()


async def create_note(resources, *, client_id, owner="lena"):
    async with open_transaction(resources) as session:
        owned_notes = select(Note).where(Note.owner == owner)
        if note := await find_replayed_row(session, owned_notes, client_id=client_id):
            return note
        note = Note(owner=owner, client_id=client_id)
        session.add(note)
        return note


@pytest.mark.real_commits
async def test_parallel_duplicates_return_one_row(resources):
    client_id = uuid4()

    notes = await asyncio.gather(*(create_note(resources, client_id=client_id) for _ in range(5)))

    assert len({note.id for note in notes}) == 1


async def test_client_id_of_another_owner_is_no_replay(resources):
    first_note = await create_note(resources, client_id=uuid4())

    second_note = await create_note(resources, client_id=first_note.client_id, owner="jonas")

    assert second_note.id != first_note.id
