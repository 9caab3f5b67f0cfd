import csv
from pathlib import Path


def read_csv_rows(path: Path) -> list[dict[str, str]]:
    """Return each row by column name, without its empty cells, so that a model's defaults apply."""
    with path.open(encoding="utf-8", newline="") as file:
        return [
            {column: value for column, value in row.items() if value}
            for row in csv.DictReader(file)
        ]
