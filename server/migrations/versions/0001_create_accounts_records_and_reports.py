"""Create accounts, records and reports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_accounts")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sign_in_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_events")),
    )
    op.create_index(
        op.f("ix_sign_in_events_email_created_at"),
        "sign_in_events",
        ["email", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_events_ip_address_created_at"),
        "sign_in_events",
        ["ip_address", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), server_default="student", nullable=False),
        sa.Column("language", sa.Text(), server_default="fr", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("sync_cursor", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "sync_epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("record_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("verdict_stale", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        "ix_users_stale", "users", ["id"], unique=False, postgresql_where=sa.text("verdict_stale")
    )
    op.create_table(
        "academic_years",
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("institution_type", sa.Text(), nullable=False),
        sa.Column("programme", sa.Text(), nullable=False),
        sa.Column("cycle", sa.Text(), nullable=False),
        sa.Column("programme_credits", sa.Integer(), nullable=False),
        sa.Column("credits_enrolled", sa.Integer(), nullable=False),
        sa.Column("credits_earned", sa.Integer(), nullable=False),
        sa.Column("credits_recognised", sa.Integer(), nullable=False),
        sa.Column("recognition_source_programme", sa.Text(), nullable=True),
        sa.Column("block_one_credits_earned", sa.Integer(), nullable=True),
        sa.Column("bridging_credits_required", sa.Integer(), nullable=False),
        sa.Column("bridging_credits_earned", sa.Integer(), nullable=True),
        sa.Column("reduced_load_basis", sa.Text(), nullable=True),
        sa.Column("has_exams_remaining", sa.Boolean(), nullable=False),
        sa.Column("situations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_academic_years_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_academic_years")),
    )
    op.create_index(
        op.f("ix_academic_years_user_id_server_version"),
        "academic_years",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "error_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("screen", sa.Text(), nullable=False),
        sa.Column("rule_set_version", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("answered_at", sa.BigInteger(), nullable=True),
        sa.Column("screenshot", sa.LargeBinary(), nullable=True),
        sa.Column("screenshot_media_type", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_error_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_error_reports")),
    )
    op.create_index(
        op.f("ix_error_reports_status_sequence_number"),
        "error_reports",
        ["status", "sequence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_error_reports_user_id"), "error_reports", ["user_id"], unique=False)
    op.create_table(
        "letters",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("exemption_code", sa.Text(), nullable=True),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_letters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_letters")),
    )
    op.create_index(
        op.f("ix_letters_user_id_server_version"),
        "letters",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "profiles",
        sa.Column("weekly_target_hours", sa.Integer(), nullable=False),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("nationality_status", sa.Text(), nullable=True),
        sa.Column("failed_entrance_exam_count", sa.Integer(), nullable=False),
        sa.Column("entrance_exam_programme", sa.Text(), nullable=True),
        sa.Column("has_answered_eligibility_questions", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_profiles")),
    )
    op.create_index(
        op.f("ix_profiles_user_id_server_version"),
        "profiles",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "refusals",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("decision_date", sa.Date(), nullable=False),
        sa.Column("time_limit_days", sa.Integer(), nullable=True),
        sa.Column("is_working_days", sa.Boolean(), nullable=False),
        sa.Column("appeal_sent_date", sa.Date(), nullable=True),
        sa.Column("formal_notice_sent_date", sa.Date(), nullable=True),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_refusals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_refusals")),
    )
    op.create_index(
        op.f("ix_refusals_user_id_server_version"),
        "refusals",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "simulations",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("year_id", sa.Uuid(), nullable=False),
        sa.Column("grades", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("result_status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_simulations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_simulations")),
    )
    op.create_index(
        op.f("ix_simulations_user_id_server_version"),
        "simulations",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "study_sessions",
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("subject_name", sa.Text(), nullable=True),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("work_min", sa.Integer(), nullable=False),
        sa.Column("break_min", sa.Integer(), nullable=False),
        sa.Column("cycles", sa.Integer(), nullable=False),
        sa.Column("commitment", sa.Text(), nullable=False),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.Column("style_code", sa.Text(), nullable=True),
        sa.Column("started_at", sa.BigInteger(), nullable=False),
        sa.Column("ended_at", sa.BigInteger(), nullable=False),
        sa.Column("focused_min", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("focus_intervals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tasks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_study_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_study_sessions")),
    )
    op.create_index(
        op.f("ix_study_sessions_user_id_server_version"),
        "study_sessions",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "type", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_server_version"),
        "tombstones",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "unlocks",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("unlocked_at", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unlocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_unlocks")),
    )
    op.create_index(
        op.f("ix_unlocks_user_id_server_version"),
        "unlocks",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "verdicts",
        sa.Column("rule_set_version", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("target_year", sa.Text(), nullable=False),
        sa.Column("milestone_code", sa.Text(), nullable=True),
        sa.Column("credits_counted", sa.Integer(), nullable=False),
        sa.Column("credits_required", sa.Integer(), nullable=False),
        sa.Column("article_ref", sa.Text(), nullable=True),
        sa.Column("missing", sa.Integer(), nullable=False),
        sa.Column("computed_at", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verdicts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_verdicts")),
    )
    op.create_index(
        op.f("ix_verdicts_user_id_server_version"),
        "verdicts",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_table(
        "subjects",
        sa.Column("year_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("exam_date", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("curriculum_block", sa.Text(), nullable=False),
        sa.Column("has_resit", sa.Boolean(), nullable=False),
        sa.Column("color_index", sa.Integer(), nullable=False),
        sa.Column("prior_study_hours", sa.Double(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "year_id"],
            ["academic_years.user_id", "academic_years.id"],
            name=op.f("fk_subjects_user_id_year_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subjects_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_subjects")),
    )
    op.create_index(
        op.f("ix_subjects_user_id_server_version"),
        "subjects",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subjects_user_id_year_id"), "subjects", ["user_id", "year_id"], unique=False
    )
    op.create_table(
        "todos",
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "subject_id"],
            ["subjects.user_id", "subjects.id"],
            name=op.f("fk_todos_user_id_subject_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_todos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_todos")),
    )
    op.create_index(
        op.f("ix_todos_user_id_server_version"),
        "todos",
        ["user_id", "server_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_todos_user_id_subject_id"), "todos", ["user_id", "subject_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_todos_user_id_subject_id"), table_name="todos")
    op.drop_index(op.f("ix_todos_user_id_server_version"), table_name="todos")
    op.drop_table("todos")
    op.drop_index(op.f("ix_subjects_user_id_year_id"), table_name="subjects")
    op.drop_index(op.f("ix_subjects_user_id_server_version"), table_name="subjects")
    op.drop_table("subjects")
    op.drop_index(op.f("ix_verdicts_user_id_server_version"), table_name="verdicts")
    op.drop_table("verdicts")
    op.drop_index(op.f("ix_unlocks_user_id_server_version"), table_name="unlocks")
    op.drop_table("unlocks")
    op.drop_index(op.f("ix_tombstones_user_id_server_version"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_study_sessions_user_id_server_version"), table_name="study_sessions")
    op.drop_table("study_sessions")
    op.drop_index(op.f("ix_simulations_user_id_server_version"), table_name="simulations")
    op.drop_table("simulations")
    op.drop_index(op.f("ix_refusals_user_id_server_version"), table_name="refusals")
    op.drop_table("refusals")
    op.drop_index(op.f("ix_profiles_user_id_server_version"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_letters_user_id_server_version"), table_name="letters")
    op.drop_table("letters")
    op.drop_index(op.f("ix_error_reports_user_id"), table_name="error_reports")
    op.drop_index(op.f("ix_error_reports_status_sequence_number"), table_name="error_reports")
    op.drop_table("error_reports")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_academic_years_user_id_server_version"), table_name="academic_years")
    op.drop_table("academic_years")
    op.drop_index("ix_users_stale", table_name="users", postgresql_where=sa.text("verdict_stale"))
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_events_ip_address_created_at"), table_name="sign_in_events")
    op.drop_index(op.f("ix_sign_in_events_email_created_at"), table_name="sign_in_events")
    op.drop_table("sign_in_events")
    op.drop_table("sign_in_codes")
    op.drop_table("deleted_accounts")
