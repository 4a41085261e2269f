"""Create the ai_usage table."""

import sqlalchemy as sa
from alembic import op

revision = "c57b1e94d2a6"
down_revision = "b57e0d41c6f8"


def upgrade() -> None:
    op.create_table(
        "ai_usage",
        sa.Column("quota_key", sa.String(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("ai_usage")
