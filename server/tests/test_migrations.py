import flask_migrate
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from pinfolio.database import db


def test_downgrade_removes_every_table(create_client):
    with create_temporary_database() as database_url:
        app = create_client(database_url=database_url).application
        with app.app_context():
            flask_migrate.downgrade(revision="base")

            assert inspect(db.engine).get_table_names() == ["alembic_version"]
