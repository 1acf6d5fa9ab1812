"""Create the purchase and backup tables."""

import sqlalchemy as sa
from alembic import op

revision = "e3b0e584a83d"
down_revision = "180a9db0188a"


def upgrade() -> None:
    op.create_table(
        "pruning_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pruning_requests")),
    )
    op.create_index(
        op.f("ix_pruning_requests_account_id"), "pruning_requests", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_pruning_requests_due_at"), "pruning_requests", ["due_at"], unique=False
    )
    op.create_table(
        "backups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("schema_version", sa.Integer(), nullable=False),
        sa.Column("map_count", sa.Integer(), nullable=False),
        sa.Column("marker_count", sa.Integer(), nullable=False),
        sa.Column("image_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("data_sha256", sa.String(length=64), nullable=False),
        sa.Column("data_size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_backups_account_id_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_backups")),
    )
    op.create_index(op.f("ix_backups_account_id"), "backups", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_backups_created_at"),
        "backups",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_purchases_account_id_accounts"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_account_id"), "purchases", ["account_id"], unique=False)
    op.create_table(
        "backup_files",
        sa.Column("backup_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["backup_id"],
            ["backups.id"],
            name=op.f("fk_backup_files_backup_id_backups"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("backup_id", "sha256", name=op.f("pk_backup_files")),
    )


def downgrade() -> None:
    op.drop_table("backup_files")
    op.drop_index(op.f("ix_purchases_account_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(
        op.f("ix_backups_created_at"),
        table_name="backups",
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.drop_index(op.f("ix_backups_account_id"), table_name="backups")
    op.drop_table("backups")
    op.drop_index(op.f("ix_pruning_requests_due_at"), table_name="pruning_requests")
    op.drop_index(op.f("ix_pruning_requests_account_id"), table_name="pruning_requests")
    op.drop_table("pruning_requests")
