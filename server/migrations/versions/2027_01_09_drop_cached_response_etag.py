"""Drop cached_response.etag. ETagMiddleware derives the header from each response."""

import sqlalchemy as sa
from alembic import op

revision = "4a90c2e7d1b5"
down_revision = "c57b1e94d2a6"


def upgrade() -> None:
    op.drop_column("cached_response", "etag")


def downgrade() -> None:
    op.execute("DELETE FROM cached_response")
    op.add_column("cached_response", sa.Column("etag", sa.String(), nullable=False))
