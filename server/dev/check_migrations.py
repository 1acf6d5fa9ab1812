"""Fails if the models differ from the schema that the migrations create."""

import flask_migrate

from dev.app import create_development_app
from dev.databases import create_temporary_database
from dev.settings import DevelopmentSettings


def main() -> None:
    with create_temporary_database() as database_url:
        app = create_development_app(DevelopmentSettings(database_url=database_url))
        with app.app_context():
            flask_migrate.check()


if __name__ == "__main__":
    main()
