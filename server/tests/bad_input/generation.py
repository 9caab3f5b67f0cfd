"""Seeded input. FUZZ_SEED and FUZZ_EXAMPLE_COUNT select another or a longer run."""

import os

from hypothesis import HealthCheck, Phase, given, seed, settings

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "3"))

# Distinct four-byte characters, which PostgreSQL cannot compress into an index entry.
WIDE_TEXT = "".join(chr(0x20000 + index * 7919 % 40_000) for index in range(5000))
EDGE_INTEGERS = [0, -1, 2**15, 2**31 - 1, 2**31, 2**63, 10**400]
EDGE_VALUES_BY_TYPE = {
    "string": ["", "a\x00bcdefgh", "a\ud800bcdefgh", "\\%_'\"<{\r\n²", WIDE_TEXT[:100], WIDE_TEXT],
    "integer": EDGE_INTEGERS,
    "number": [*EDGE_INTEGERS, 5e-324, 1e308, float("inf"), float("nan")],
    "date": ["0001-01-01", "1900-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00Z",
        "9999-12-31T23:59:59-12:00",
        "2026-06-01T00:00:00+23:59",
        "2026-06-01T00:00:00",
    ],
    "time": ["00:00", "23:59:59.999999", "12:00+23:59"],
    "email": ["a\x00@example.com", "ü@münchen.example", '"a b"@example.com', "a@" + "b" * 300],
    "null": [None],
    "uuid": ["00000000-0000-0000-0000-000000000000", "\x00"],
}


def generate_examples(strategy, count=EXAMPLE_COUNT):
    """Return the same examples in every run, simplest first."""
    examples = []

    @seed(SEED)
    @settings(
        max_examples=count,
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples
