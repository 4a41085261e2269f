"""Create the ai_report table."""

import sqlalchemy as sa
from alembic import op

revision = "e83d5f20a7c9"
down_revision = "4a90c2e7d1b5"


def upgrade() -> None:
    op.create_table(
        "ai_report",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("reported_on", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("question", sa.String(), nullable=False),
        sa.Column("answer", sa.String(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("ai_report")
