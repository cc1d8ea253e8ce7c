"""Add credit deductions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("academic_years", sa.Column("figures_id", sa.Uuid(), nullable=True))
    op.add_column(
        "academic_years",
        sa.Column("excluded_subject_ids", postgresql.JSONB(), server_default="[]", nullable=False),
    )
    op.add_column("subjects", sa.Column("figures_id", sa.Uuid(), nullable=True))
    op.add_column("subjects", sa.Column("deduction", postgresql.JSONB(), nullable=True))


def downgrade() -> None:
    op.drop_column("subjects", "deduction")
    op.drop_column("subjects", "figures_id")
    op.drop_column("academic_years", "excluded_subject_ids")
    op.drop_column("academic_years", "figures_id")
