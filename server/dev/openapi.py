"""Writes openapi.json from the views."""

import argparse
import json

from dev.app import create_development_app
from dev.processes import SERVER_DIRECTORY
from dev.settings import DevelopmentSettings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.openapi", description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail on drift instead of writing")
    arguments = parser.parse_args()

    document = create_development_app(DevelopmentSettings()).spec
    if not arguments.check:
        OPENAPI_PATH.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")
    elif json.loads(OPENAPI_PATH.read_text()) != document:
        raise SystemExit(
            "openapi.json differs from the views. Run: poetry -C server run python -m dev.openapi"
        )


if __name__ == "__main__":
    main()
