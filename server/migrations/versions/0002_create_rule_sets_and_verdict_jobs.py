"""Create rule sets and verdict jobs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("verdicts", sa.Column("previous_rule_set_version", sa.Integer(), nullable=True))
    op.create_table(
        "rule_sets",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("change_note", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("version", name=op.f("pk_rule_sets")),
    )
    op.create_table(
        "impact_previews",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("base_version", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_user_id", sa.Uuid(), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("total_count", sa.Integer(), nullable=False),
        sa.Column("outcome_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_impact_previews_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_impact_previews")),
        sa.UniqueConstraint("id", name=op.f("uq_impact_previews_id")),
    )
    op.create_table(
        "status_emails",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("rule_set_version", sa.Integer(), nullable=False),
        sa.Column("previous_rule_set_version", sa.Integer(), nullable=False),
        sa.Column("previous_status", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_status_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "rule_set_version", name=op.f("pk_status_emails")),
    )
    op.create_index(
        op.f("ix_status_emails_next_attempt_at"), "status_emails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "verdict_checks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("rule_set_version", sa.Integer(), nullable=False),
        sa.Column("checked_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verdict_checks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_verdict_checks")),
    )


def downgrade() -> None:
    op.drop_table("verdict_checks")
    op.drop_index(op.f("ix_status_emails_next_attempt_at"), table_name="status_emails")
    op.drop_table("status_emails")
    op.drop_table("impact_previews")
    op.drop_table("rule_sets")
    op.drop_column("verdicts", "previous_rule_set_version")
