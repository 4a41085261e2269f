"""Create the provider_call_window table."""

import sqlalchemy as sa
from alembic import op

revision = "b7e41d09c6a2"
down_revision = "8d24e6c0a913"


def upgrade() -> None:
    op.create_table(
        "provider_call_window",
        sa.Column("provider_name", sa.String(), primary_key=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("call_count", sa.Integer(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("provider_call_window")
