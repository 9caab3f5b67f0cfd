import csv
from collections.abc import Iterator
from pathlib import Path


def read_csv_rows(path: Path) -> Iterator[dict[str, str]]:
    """Yield each row by column name, without its empty cells, so that a model's defaults apply."""
    with path.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            yield {column: value for column, value in row.items() if value}
