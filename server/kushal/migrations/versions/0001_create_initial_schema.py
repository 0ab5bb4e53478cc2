"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum("steps", "step_goal_days", name="challengemetric", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("is_weekly", sa.Boolean(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_challenges_date_order")),
        sa.CheckConstraint("target > 0", name=op.f("ck_challenges_positive_target")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_index(op.f("ix_challenges_end_date"), "challenges", ["end_date"], unique=False)
    op.create_index(
        "uq_challenges_weekly", "challenges", ["start_date"], unique=True, postgresql_where=sa.text("is_weekly")
    )
    op.create_table(
        "labs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("is_certified", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_labs")),
        sa.UniqueConstraint("name", name=op.f("uq_labs_name")),
    )
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("registration_number", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("doctor", "clinic", "lab", "physio", "chemist", name="providertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("specialty", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("fee_paise", sa.Integer(), nullable=True),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.Column("open_weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.CheckConstraint("opens_at < closes_at", name=op.f("ck_providers_opening_hours")),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_providers_rating")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("registration_number", name=op.f("uq_providers_registration_number")),
    )
    op.create_index("ix_providers_directory", "providers", ["is_verified", "name", "id"], unique=False)
    op.create_index(
        "ix_providers_location",
        "providers",
        ["lat", "lng"],
        unique=False,
        postgresql_include=["type", "specialty", "id"],
        postgresql_where=sa.text("is_verified"),
    )
    op.create_index(
        op.f("ix_providers_name"),
        "providers",
        ["name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
    )
    op.create_table(
        "queued_sms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_sms")),
    )
    op.create_index(op.f("ix_queued_sms_next_attempt_at"), "queued_sms", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_queued_sms_phone"), "queued_sms", ["phone"], unique=False)
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_index(op.f("ix_rate_limit_windows_expires_at"), "rate_limit_windows", ["expires_at"], unique=False)
    op.create_table(
        "service_areas",
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("slot_capacity", sa.Integer(), nullable=False),
        sa.CheckConstraint("slot_capacity > 0", name=op.f("ck_service_areas_slot_capacity")),
        sa.PrimaryKeyConstraint("pincode", name=op.f("pk_service_areas")),
    )
    op.create_index(
        "ix_service_areas_city_centers", "service_areas", ["city"], unique=False, postgresql_include=["lat", "lng"]
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_created_at"), "sign_in_codes", ["created_at"], unique=False)
    op.create_table(
        "staff_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_accounts_email")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("pincode", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("line", sa.Text(), nullable=False),
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
        sa.UniqueConstraint("user_id", "idempotency_key", name=op.f("uq_addresses_user_id_idempotency_key")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["staff_id"], ["staff_accounts.id"], name=op.f("fk_audit_entries_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_staff_id"), "audit_entries", ["staff_id"], unique=False)
    op.create_index(op.f("ix_audit_entries_subject"), "audit_entries", ["subject"], unique=False)
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_expires_at"), "auth_tokens", ["expires_at"], unique=False)
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "challenge_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("progress", sa.Integer(), nullable=False),
        sa.Column("is_completed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_challenge_entries_challenge_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_challenge_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "challenge_id", name=op.f("pk_challenge_entries")),
    )
    op.create_index(op.f("ix_challenge_entries_challenge_id"), "challenge_entries", ["challenge_id"], unique=False)
    op.create_table(
        "cheers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("from_user_id <> to_user_id", name=op.f("ck_cheers_distinct_users")),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_cheers_from_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["to_user_id"], ["users.id"], name=op.f("fk_cheers_to_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cheers")),
        sa.UniqueConstraint("from_user_id", "day", "to_user_id", name=op.f("uq_cheers_from_user_id_day_to_user_id")),
    )
    op.create_index(op.f("ix_cheers_to_user_id_at_id"), "cheers", ["to_user_id", "at", "id"], unique=False)
    op.create_table(
        "community_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("city_key", sa.Text(), nullable=False),
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column("total_points", sa.Integer(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("week_points", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_community_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_community_profiles")),
    )
    op.create_index(
        op.f("ix_community_profiles_city_key_week_start_week_points_user_id"),
        "community_profiles",
        ["city_key", "week_start", "week_points", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_community_profiles_pincode_week_start_week_points_user_id"),
        "community_profiles",
        ["pincode", "week_start", "week_points", "user_id"],
        unique=False,
    )
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind", sa.Enum("prescription", "report", name="filekind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delete_after", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "owner_user_id IS NOT NULL OR delete_after IS NOT NULL", name=op.f("ck_files_owner_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_files_owner_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(
        "ix_files_delete_after",
        "files",
        ["delete_after"],
        unique=False,
        postgresql_where=sa.text("delete_after IS NOT NULL"),
    )
    op.create_index(op.f("ix_files_owner_user_id"), "files", ["owner_user_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("sex", sa.Enum("female", "male", "other", name="sex", native_enum=False, length=32), nullable=False),
        sa.Column(
            "relation",
            sa.Enum("self", "spouse", "child", "parent", "other", name="relation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["pharmacy_id"], ["providers.id"], name=op.f("fk_members_pharmacy_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("user_id", "idempotency_key", name=op.f("uq_members_user_id_idempotency_key")),
    )
    op.create_index(
        "uq_members_self", "members", ["user_id"], unique=True, postgresql_where=sa.text("relation = 'self'")
    )
    op.create_table(
        "packages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lab_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "full_body",
                "diabetes",
                "thyroid",
                "heart",
                "vitamins",
                "infection",
                "blood",
                "liver",
                "kidney",
                "women",
                "hormones",
                "bones",
                "allergy",
                "other",
                name="packagecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tests", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("list_price_paise", sa.Integer(), nullable=False),
        sa.Column("offer_price_paise", sa.Integer(), nullable=False),
        sa.Column("fasting_hours", sa.Integer(), nullable=False),
        sa.Column("turnaround_hours", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("compact_name", sa.Text(), nullable=False),
        sa.Column("compact_terms", sa.Text(), nullable=False),
        sa.Column("search_words", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "offer_price_paise > 0 AND offer_price_paise <= list_price_paise", name=op.f("ck_packages_price_order")
        ),
        sa.CheckConstraint("turnaround_hours IN (24, 48)", name=op.f("ck_packages_turnaround_hours")),
        sa.ForeignKeyConstraint(["lab_id"], ["labs.id"], name=op.f("fk_packages_lab_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_packages")),
    )
    op.create_index(
        "ix_packages_category_listing",
        "packages",
        ["category", "sort_order", "id"],
        unique=False,
        postgresql_where=sa.text("is_active"),
    )
    op.create_index(
        op.f("ix_packages_compact_terms"),
        "packages",
        ["compact_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"compact_terms": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_packages_listing", "packages", ["sort_order", "id"], unique=False, postgresql_where=sa.text("is_active")
    )
    op.create_index(
        op.f("ix_packages_search_words"),
        "packages",
        ["search_words"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_words": "gin_trgm_ops"},
    )
    op.create_index("uq_packages_lab_id_code", "packages", ["lab_id", "code"], unique=True)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("amount_paise", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "captured", "failed", name="paymentstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_id", sa.Text(), nullable=False),
        sa.Column("checkout_url", sa.Text(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_verification_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_paise > 0", name=op.f("ck_payments_amount_paise")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_booking_id"), "payments", ["booking_id"], unique=False)
    op.create_index(
        "ix_payments_due",
        "payments",
        ["next_verification_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(op.f("ix_payments_user_id"), "payments", ["user_id"], unique=False)
    op.create_index(
        "uq_payments_pending", "payments", ["booking_id"], unique=True, postgresql_where=sa.text("state = 'pending'")
    )
    op.create_table(
        "points_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("dose_plan", "step_goal", "challenge", name="pointsreason", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_points_events_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_events")),
        sa.UniqueConstraint("user_id", "day", "reason", name=op.f("uq_points_events_user_id_day_reason")),
    )
    op.create_table(
        "staff_sessions",
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flash_json", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_accounts.id"], name=op.f("fk_staff_sessions_staff_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_staff_sessions")),
    )
    op.create_index(op.f("ix_staff_sessions_expires_at"), "staff_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_staff_sessions_staff_id"), "staff_sessions", ["staff_id"], unique=False)
    op.create_table(
        "step_totals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("steps", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_step_totals_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "day", name=op.f("pk_step_totals")),
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("patient_name", sa.Text(), nullable=False),
        sa.Column("slot_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested", "confirmed", "cancelled", "done", name="appointmentstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_appointments_member_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["provider_id"], ["providers.id"], name=op.f("fk_appointments_provider_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_appointments_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
        sa.UniqueConstraint("user_id", "idempotency_key", name=op.f("uq_appointments_user_id_idempotency_key")),
    )
    op.create_index(op.f("ix_appointments_member_id"), "appointments", ["member_id"], unique=False)
    op.create_index("ix_appointments_queue", "appointments", ["state", "slot_start", "id"], unique=False)
    op.create_index("ix_appointments_user_listing", "appointments", ["user_id", "slot_start", "id"], unique=False)
    op.create_index(
        "uq_appointments_slot",
        "appointments",
        ["provider_id", "slot_start"],
        unique=True,
        postgresql_where=sa.text("state <> 'cancelled'"),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=100001), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("patient_name", sa.Text(), nullable=False),
        sa.Column("patient_dob", sa.Date(), nullable=False),
        sa.Column(
            "patient_sex", sa.Enum("female", "male", "other", name="sex", native_enum=False, length=32), nullable=False
        ),
        sa.Column("address_label", sa.Text(), nullable=False),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("custom_tests", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("prescription_file_id", sa.Uuid(), nullable=True),
        sa.Column("slot_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amount_paise", sa.Integer(), nullable=True),
        sa.Column("fasting_hours", sa.Integer(), nullable=False),
        sa.Column("turnaround_hours", sa.Integer(), nullable=False),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collector_name", sa.Text(), nullable=True),
        sa.Column("collector_phone", sa.Text(), nullable=True),
        sa.Column("report_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_delay_announced", sa.Boolean(), nullable=False),
        sa.Column("report_file_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "awaiting_quote",
                "pending_payment",
                "confirmed",
                "collector_assigned",
                "sample_collected",
                "report_ready",
                "cancelled",
                name="bookingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "user_request",
                "payment_expired",
                "quote_declined",
                "staff_request",
                "member_deleted",
                name="cancelreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cancel_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quoted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collector_assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sample_collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("report_ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "amount_paise IS NOT NULL OR state IN ('awaiting_quote', 'cancelled')",
            name=op.f("ck_bookings_amount_paise"),
        ),
        sa.ForeignKeyConstraint(
            ["address_id"], ["addresses.id"], name=op.f("fk_bookings_address_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_bookings_member_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["prescription_file_id"], ["files.id"], name=op.f("fk_bookings_prescription_file_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["report_file_id"], ["files.id"], name=op.f("fk_bookings_report_file_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("number", name=op.f("uq_bookings_number")),
        sa.UniqueConstraint("user_id", "idempotency_key", name=op.f("uq_bookings_user_id_idempotency_key")),
    )
    op.create_index(op.f("ix_bookings_address_id"), "bookings", ["address_id"], unique=False)
    op.create_index(
        "ix_bookings_capacity",
        "bookings",
        ["pincode", "slot_start"],
        unique=False,
        postgresql_where=sa.text("state <> 'cancelled'"),
    )
    op.create_index(op.f("ix_bookings_contact_phone"), "bookings", ["contact_phone"], unique=False)
    op.create_index(op.f("ix_bookings_member_id"), "bookings", ["member_id"], unique=False)
    op.create_index(
        "ix_bookings_payment_due",
        "bookings",
        ["payment_due_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending_payment'"),
    )
    op.create_index(op.f("ix_bookings_prescription_file_id"), "bookings", ["prescription_file_id"], unique=False)
    op.create_index("ix_bookings_queue", "bookings", ["state", "slot_start", "number"], unique=False)
    op.create_index(
        "ix_bookings_report_due",
        "bookings",
        ["report_due_at", "number"],
        unique=False,
        postgresql_where=sa.text("state = 'sample_collected'"),
    )
    op.create_index(op.f("ix_bookings_report_file_id"), "bookings", ["report_file_id"], unique=False)
    op.create_index("ix_bookings_user_listing", "bookings", ["user_id", "slot_start", "id"], unique=False)
    op.create_table(
        "feed_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("city_key", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("step_goal", "challenge", "tier", name="feedentrykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "tier",
            sa.Enum("Starter", "Active", "Achiever", "Champion", "Legend", name="tier", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("challenge_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_feed_entries_challenge_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["community_profiles.user_id"], name=op.f("fk_feed_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_entries")),
    )
    op.create_index(op.f("ix_feed_entries_challenge_id"), "feed_entries", ["challenge_id"], unique=False)
    op.create_index(op.f("ix_feed_entries_city_key_at_id"), "feed_entries", ["city_key", "at", "id"], unique=False)
    op.create_index(op.f("ix_feed_entries_user_id"), "feed_entries", ["user_id"], unique=False)
    op.create_table(
        "health_samples",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "steps",
                "heartRate",
                "bloodPressure",
                "glucose",
                "spo2",
                "weight",
                name="healthmetric",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("diastolic", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "source",
            sa.Enum("healthStore", "manual", name="healthsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_daily_total", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(metric = 'bloodPressure') = (diastolic IS NOT NULL)", name=op.f("ck_health_samples_pressure_pair")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_health_samples_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_health_samples")),
        sa.UniqueConstraint(
            "member_id",
            "metric",
            "at",
            "value",
            "diastolic",
            "is_daily_total",
            name="uq_health_samples_reading",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        "ix_health_samples_manual",
        "health_samples",
        ["member_id", "at"],
        unique=False,
        postgresql_where=sa.text("source = 'manual'"),
    )
    op.create_index(op.f("ix_health_samples_member_id_at"), "health_samples", ["member_id", "at"], unique=False)
    op.create_index(
        "uq_health_samples_daily_total",
        "health_samples",
        ["member_id", "at"],
        unique=True,
        postgresql_where=sa.text("is_daily_total"),
    )
    op.create_table(
        "import_drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("importer_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("defaults", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["token_digest"],
            ["staff_sessions.token_digest"],
            name=op.f("fk_import_drafts_token_digest"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_drafts")),
    )
    op.create_index(op.f("ix_import_drafts_token_digest"), "import_drafts", ["token_digest"], unique=False)
    op.create_table(
        "medicines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("strength", sa.Text(), nullable=True),
        sa.Column(
            "form",
            sa.Enum(
                "tablet",
                "capsule",
                "syrup",
                "injection",
                "drops",
                "inhaler",
                "cream",
                "powder",
                "other",
                name="medicineform",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "unit",
            sa.Enum(
                "tablet",
                "capsule",
                "ml",
                "teaspoon",
                "unit",
                "drop",
                "puff",
                "application",
                "sachet",
                "mg",
                "dose",
                name="doseunit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pills_left", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("misses_checked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("pills_left >= 0", name=op.f("ck_medicines_pills_left")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_medicines_member_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["providers.id"], name=op.f("fk_medicines_pharmacy_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_medicines_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medicines")),
        sa.UniqueConstraint("member_id", "idempotency_key", name=op.f("uq_medicines_member_id_idempotency_key")),
    )
    op.create_index(op.f("ix_medicines_misses_checked_until"), "medicines", ["misses_checked_until"], unique=False)
    op.create_index(op.f("ix_medicines_pharmacy_id"), "medicines", ["pharmacy_id"], unique=False)
    op.create_index(op.f("ix_medicines_user_id"), "medicines", ["user_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.Integer(), nullable=False),
        sa.Column(
            "state", sa.Enum("initiated", "completed", name="refundstate", native_enum=False, length=32), nullable=False
        ),
        sa.Column("initiated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_refunds_payment_id")),
    )
    op.create_index(
        "ix_refunds_due", "refunds", ["next_attempt_at"], unique=False, postgresql_where=sa.text("state = 'initiated'")
    )
    op.create_index(
        "ix_refunds_queue",
        "refunds",
        ["initiated_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'initiated'"),
    )
    op.create_table(
        "refill_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=100001), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "tablet",
                "capsule",
                "ml",
                "teaspoon",
                "unit",
                "drop",
                "puff",
                "application",
                "sachet",
                "mg",
                "dose",
                name="doseunit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("sent", "accepted", "ready", "cancelled", name="refillstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("qty > 0", name=op.f("ck_refill_orders_qty")),
        sa.ForeignKeyConstraint(
            ["medicine_id"], ["medicines.id"], name=op.f("fk_refill_orders_medicine_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["pharmacy_id"], ["providers.id"], name=op.f("fk_refill_orders_pharmacy_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refill_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_refill_orders_number")),
    )
    op.create_index(op.f("ix_refill_orders_medicine_id"), "refill_orders", ["medicine_id"], unique=False)
    op.create_index(op.f("ix_refill_orders_pharmacy_id"), "refill_orders", ["pharmacy_id"], unique=False)
    op.create_index(
        "ix_refill_orders_queue",
        "refill_orders",
        ["state", "number"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "uq_refill_orders_open",
        "refill_orders",
        ["medicine_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("dose", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "tablet",
                "capsule",
                "ml",
                "teaspoon",
                "unit",
                "drop",
                "puff",
                "application",
                "sachet",
                "mg",
                "dose",
                name="doseunit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("times", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "food_timing",
            sa.Enum("any", "before_food", "after_food", name="foodtiming", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("effective_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_until", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("dose > 0", name=op.f("ck_schedules_dose")),
        sa.ForeignKeyConstraint(
            ["medicine_id"], ["medicines.id"], name=op.f("fk_schedules_medicine_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(op.f("ix_schedules_medicine_id"), "schedules", ["medicine_id"], unique=False)
    op.create_table(
        "dose_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dose", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "tablet",
                "capsule",
                "ml",
                "teaspoon",
                "unit",
                "drop",
                "puff",
                "application",
                "sachet",
                "mg",
                "dose",
                name="doseunit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "food_timing",
            sa.Enum("any", "before_food", "after_food", name="foodtiming", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("taken", "skipped", "missed", "undone", name="dosestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("subtracted_stock", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["medicine_id"], ["medicines.id"], name=op.f("fk_dose_logs_medicine_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_dose_logs_schedule_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dose_logs")),
        sa.UniqueConstraint("medicine_id", "due_at", name=op.f("uq_dose_logs_medicine_id_due_at")),
    )
    op.create_index(op.f("ix_dose_logs_schedule_id"), "dose_logs", ["schedule_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_dose_logs_schedule_id"), table_name="dose_logs")
    op.drop_table("dose_logs")
    op.drop_index(op.f("ix_schedules_medicine_id"), table_name="schedules")
    op.drop_table("schedules")
    op.drop_index("uq_refill_orders_open", table_name="refill_orders", postgresql_where=sa.text("closed_at IS NULL"))
    op.drop_index("ix_refill_orders_queue", table_name="refill_orders", postgresql_where=sa.text("closed_at IS NULL"))
    op.drop_index(op.f("ix_refill_orders_pharmacy_id"), table_name="refill_orders")
    op.drop_index(op.f("ix_refill_orders_medicine_id"), table_name="refill_orders")
    op.drop_table("refill_orders")
    op.drop_index("ix_refunds_queue", table_name="refunds", postgresql_where=sa.text("state = 'initiated'"))
    op.drop_index("ix_refunds_due", table_name="refunds", postgresql_where=sa.text("state = 'initiated'"))
    op.drop_table("refunds")
    op.drop_index(op.f("ix_medicines_user_id"), table_name="medicines")
    op.drop_index(op.f("ix_medicines_pharmacy_id"), table_name="medicines")
    op.drop_index(op.f("ix_medicines_misses_checked_until"), table_name="medicines")
    op.drop_table("medicines")
    op.drop_index(op.f("ix_import_drafts_token_digest"), table_name="import_drafts")
    op.drop_table("import_drafts")
    op.drop_index(
        "uq_health_samples_daily_total", table_name="health_samples", postgresql_where=sa.text("is_daily_total")
    )
    op.drop_index(op.f("ix_health_samples_member_id_at"), table_name="health_samples")
    op.drop_index(
        "ix_health_samples_manual", table_name="health_samples", postgresql_where=sa.text("source = 'manual'")
    )
    op.drop_table("health_samples")
    op.drop_index(op.f("ix_feed_entries_user_id"), table_name="feed_entries")
    op.drop_index(op.f("ix_feed_entries_city_key_at_id"), table_name="feed_entries")
    op.drop_index(op.f("ix_feed_entries_challenge_id"), table_name="feed_entries")
    op.drop_table("feed_entries")
    op.drop_index("ix_bookings_user_listing", table_name="bookings")
    op.drop_index(op.f("ix_bookings_report_file_id"), table_name="bookings")
    op.drop_index(
        "ix_bookings_report_due", table_name="bookings", postgresql_where=sa.text("state = 'sample_collected'")
    )
    op.drop_index("ix_bookings_queue", table_name="bookings")
    op.drop_index(op.f("ix_bookings_prescription_file_id"), table_name="bookings")
    op.drop_index(
        "ix_bookings_payment_due", table_name="bookings", postgresql_where=sa.text("state = 'pending_payment'")
    )
    op.drop_index(op.f("ix_bookings_member_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_contact_phone"), table_name="bookings")
    op.drop_index("ix_bookings_capacity", table_name="bookings", postgresql_where=sa.text("state <> 'cancelled'"))
    op.drop_index(op.f("ix_bookings_address_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index("uq_appointments_slot", table_name="appointments", postgresql_where=sa.text("state <> 'cancelled'"))
    op.drop_index("ix_appointments_user_listing", table_name="appointments")
    op.drop_index("ix_appointments_queue", table_name="appointments")
    op.drop_index(op.f("ix_appointments_member_id"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_table("step_totals")
    op.drop_index(op.f("ix_staff_sessions_staff_id"), table_name="staff_sessions")
    op.drop_index(op.f("ix_staff_sessions_expires_at"), table_name="staff_sessions")
    op.drop_table("staff_sessions")
    op.drop_table("points_events")
    op.drop_index("uq_payments_pending", table_name="payments", postgresql_where=sa.text("state = 'pending'"))
    op.drop_index(op.f("ix_payments_user_id"), table_name="payments")
    op.drop_index("ix_payments_due", table_name="payments", postgresql_where=sa.text("state = 'pending'"))
    op.drop_index(op.f("ix_payments_booking_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index("uq_packages_lab_id_code", table_name="packages")
    op.drop_index(
        op.f("ix_packages_search_words"),
        table_name="packages",
        postgresql_using="gin",
        postgresql_ops={"search_words": "gin_trgm_ops"},
    )
    op.drop_index("ix_packages_listing", table_name="packages", postgresql_where=sa.text("is_active"))
    op.drop_index(
        op.f("ix_packages_compact_terms"),
        table_name="packages",
        postgresql_using="gin",
        postgresql_ops={"compact_terms": "gin_trgm_ops"},
    )
    op.drop_index("ix_packages_category_listing", table_name="packages", postgresql_where=sa.text("is_active"))
    op.drop_table("packages")
    op.drop_index("uq_members_self", table_name="members", postgresql_where=sa.text("relation = 'self'"))
    op.drop_table("members")
    op.drop_index(op.f("ix_files_owner_user_id"), table_name="files")
    op.drop_index("ix_files_delete_after", table_name="files", postgresql_where=sa.text("delete_after IS NOT NULL"))
    op.drop_table("files")
    op.drop_index(op.f("ix_community_profiles_pincode_week_start_week_points_user_id"), table_name="community_profiles")
    op.drop_index(
        op.f("ix_community_profiles_city_key_week_start_week_points_user_id"), table_name="community_profiles"
    )
    op.drop_table("community_profiles")
    op.drop_index(op.f("ix_cheers_to_user_id_at_id"), table_name="cheers")
    op.drop_table("cheers")
    op.drop_index(op.f("ix_challenge_entries_challenge_id"), table_name="challenge_entries")
    op.drop_table("challenge_entries")
    op.drop_index(op.f("ix_auth_tokens_user_id"), table_name="auth_tokens")
    op.drop_index(op.f("ix_auth_tokens_expires_at"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_index(op.f("ix_audit_entries_subject"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_staff_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_table("addresses")
    op.drop_table("users")
    op.drop_table("staff_accounts")
    op.drop_index(op.f("ix_sign_in_codes_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index("ix_service_areas_city_centers", table_name="service_areas", postgresql_include=["lat", "lng"])
    op.drop_table("service_areas")
    op.drop_index(op.f("ix_rate_limit_windows_expires_at"), table_name="rate_limit_windows")
    op.drop_table("rate_limit_windows")
    op.drop_index(op.f("ix_queued_sms_phone"), table_name="queued_sms")
    op.drop_index(op.f("ix_queued_sms_next_attempt_at"), table_name="queued_sms")
    op.drop_table("queued_sms")
    op.drop_index(
        op.f("ix_providers_name"),
        table_name="providers",
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_providers_location",
        table_name="providers",
        postgresql_include=["type", "specialty", "id"],
        postgresql_where=sa.text("is_verified"),
    )
    op.drop_index("ix_providers_directory", table_name="providers")
    op.drop_table("providers")
    op.drop_table("labs")
    op.drop_index("uq_challenges_weekly", table_name="challenges", postgresql_where=sa.text("is_weekly"))
    op.drop_index(op.f("ix_challenges_end_date"), table_name="challenges")
    op.drop_table("challenges")
