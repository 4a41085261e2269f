"""Create the feed_body table."""

import sqlalchemy as sa
from alembic import op

revision = "8d24e6c0a913"
down_revision = "3f1c9a7b52e0"


def upgrade() -> None:
    op.create_table(
        "feed_body",
        sa.Column("name", sa.String(), primary_key=True),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("feed_body")
