"""Alembic's environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from pinfolio.database import Base, db


def run_migrations() -> None:
    with context.begin_transaction():
        # A migration of a large table may exceed the statement timeout of API requests.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()


if context.is_offline_mode():
    context.configure(dialect_name="postgresql", literal_binds=True)
    run_migrations()
else:
    with db.engine.connect() as connection:
        context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
        run_migrations()
