"""A GET request has no transaction, so a write could not roll back and a lock would not hold."""

import re

import pytest

from tests.bad_input.operations import OPERATIONS_BY_LABEL
from tests.bad_input.requests import find_accepted_request

GET_LABELS = [label for label in OPERATIONS_BY_LABEL if label.startswith("GET ")]
WRITE_OR_LOCK_PATTERN = re.compile(r"\b(INSERT|UPDATE|DELETE|SHARE)\b|pg_advisory")


@pytest.mark.parametrize("label", GET_LABELS)
async def test_get_request_neither_writes_nor_locks(demo, send_request, executed_statements, label):
    await find_accepted_request(label, demo.real_values, send_request)

    assert list(filter(WRITE_OR_LOCK_PATTERN.search, executed_statements)) == []
