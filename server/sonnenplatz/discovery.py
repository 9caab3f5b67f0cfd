from importlib import import_module
from pathlib import Path


def import_domain_modules(module_name: str) -> None:
    """Import `sonnenplatz.<domain>.<module_name>` from every domain that has it."""
    for path in sorted(Path(__file__).parent.glob(f"*/{module_name}.py")):
        import_module(f"sonnenplatz.{path.parent.name}.{module_name}")
