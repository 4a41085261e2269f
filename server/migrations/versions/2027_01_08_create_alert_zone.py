"""Create the alert_zone table."""

import sqlalchemy as sa
from alembic import op

revision = "b57e0d41c6f8"
down_revision = "b7e41d09c6a2"


def upgrade() -> None:
    op.create_table(
        "alert_zone",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("area_wkb", sa.LargeBinary(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("alert_zone")
