"""Create the cached_response table."""

import sqlalchemy as sa
from alembic import op

revision = "3f1c9a7b52e0"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cached_response",
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column("gzip_body", sa.LargeBinary(), nullable=False),
        sa.Column("etag", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("cached_response")
