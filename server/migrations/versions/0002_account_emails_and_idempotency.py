"""Stored account emails and idempotency keys"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"

STRING_ID = mysql.VARCHAR(36, charset="utf8mb4", collation="utf8mb4_bin")
SHA256_HEX = mysql.VARCHAR(64, charset="utf8mb4", collation="utf8mb4_bin")
EMAIL_ADDRESS = mysql.VARCHAR(254, charset="utf8mb4", collation="utf8mb4_bin")


def upgrade() -> None:
    op.create_table(
        "pending_account_emails",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", STRING_ID, nullable=False),
        sa.Column("recipient", EMAIL_ADDRESS, nullable=False),
        sa.Column("subject", sa.String(200), nullable=False),
        sa.Column("paragraphs", sa.JSON(), nullable=False),
        sa.Column("reply_to", EMAIL_ADDRESS, nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_account_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_pending_account_emails_next_attempt_at"), "pending_account_emails", ["next_attempt_at"])
    op.create_index(op.f("ix_pending_account_emails_user_id"), "pending_account_emails", ["user_id"])
    op.add_column("application_messages", sa.Column("request_hash", SHA256_HEX, nullable=True))
    op.add_column("support_messages", sa.Column("request_hash", SHA256_HEX, nullable=True))
    op.create_unique_constraint(op.f("uq_support_messages_request_hash"), "support_messages", ["request_hash"])


def downgrade() -> None:
    op.drop_column("support_messages", "request_hash")
    op.drop_column("application_messages", "request_hash")
    op.drop_table("pending_account_emails")
