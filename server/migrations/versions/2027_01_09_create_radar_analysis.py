"""Create the radar_analysis table."""

import sqlalchemy as sa
from alembic import op

revision = "6b2f91d4c0e7"
down_revision = "e83d5f20a7c9"


def upgrade() -> None:
    op.create_table(
        "radar_analysis",
        sa.Column("domain", sa.String(), primary_key=True),
        sa.Column("time", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_precip_type", sa.Boolean(), nullable=False),
        sa.Column("mosaic", sa.LargeBinary(), nullable=False),
        sa.Column("motion", sa.LargeBinary()),
    )


def downgrade() -> None:
    op.drop_table("radar_analysis")
