"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("name", sa.String(length=150), nullable=False),
        sa.Column("aliases", sa.JSON(), nullable=False),
        sa.Column("search_text", mysql.TEXT(charset="utf8mb4", collation="utf8mb4_bin"), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_categories_name"), "categories", ["name"], unique=False)
    op.create_table(
        "email_codes",
        sa.Column("email", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=254), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "change_email", "delete_account", name="codepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=64), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_email_codes_expires_at"), "email_codes", ["expires_at"], unique=False)
    op.create_table(
        "google_grants",
        sa.Column("code_hash", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=64), nullable=False),
        sa.Column(
            "code_challenge", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=43), nullable=False
        ),
        sa.Column("auth_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=255), nullable=False),
        sa.Column("email", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=254), nullable=False),
        sa.Column("is_email_authoritative", sa.Boolean(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("code_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_google_grants_expires_at"), "google_grants", ["expires_at"], unique=False)
    op.create_table(
        "industries",
        sa.Column("id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("name", sa.String(length=150), nullable=False),
        sa.Column("aliases", sa.JSON(), nullable=False),
        sa.Column("search_text", mysql.TEXT(charset="utf8mb4", collation="utf8mb4_bin"), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_industries_name"), "industries", ["name"], unique=False)
    op.create_table(
        "job_terms",
        sa.Column("tier", mysql.TINYINT(), nullable=False),
        sa.Column("term", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=30), nullable=False),
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.Column("match_rank", mysql.TINYINT(), nullable=False),
        sa.PrimaryKeyConstraint("tier", "term", "job_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=64), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_rate_limit_counters_expires_at"), "rate_limit_counters", ["expires_at"], unique=False)
    op.create_table(
        "regions",
        sa.Column("id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("name", sa.String(length=150), nullable=False),
        sa.Column("aliases", sa.JSON(), nullable=False),
        sa.Column("search_text", mysql.TEXT(charset="utf8mb4", collation="utf8mb4_bin"), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_regions_name"), "regions", ["name"], unique=False)
    op.create_table(
        "skills",
        sa.Column("needs_reindex", sa.Boolean(), nullable=False),
        sa.Column("id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("name", sa.String(length=150), nullable=False),
        sa.Column("aliases", sa.JSON(), nullable=False),
        sa.Column("search_text", mysql.TEXT(charset="utf8mb4", collation="utf8mb4_bin"), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_skills_name"), "skills", ["name"], unique=False)
    op.create_table(
        "title_words",
        sa.Column("word", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=30), nullable=False),
        sa.Column(
            "reversed_word", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=30), nullable=False
        ),
        sa.PrimaryKeyConstraint("word"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_title_words_reversed_word"), "title_words", ["reversed_word"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("auth_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=255), nullable=True),
        sa.Column("email", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=254), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("email_updates_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deletion_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False)
    op.create_table(
        "access_tokens",
        sa.Column("id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_access_tokens_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_access_tokens_expires_at"), "access_tokens", ["expires_at"], unique=False)
    op.create_index(op.f("ix_access_tokens_user_id"), "access_tokens", ["user_id"], unique=False)
    op.create_table(
        "cover_letters",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("client_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("title", sa.String(length=60), nullable=False),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cover_letters_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_cover_letters_user_id_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "images",
        sa.Column("id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("owner_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("media_type", sa.String(length=32), nullable=False),
        sa.Column("content", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_images_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_images_owner_id"), "images", ["owner_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "new_job",
                "digest",
                "closing_soon",
                "message",
                "viewed",
                "in_review",
                "shortlisted",
                "rejected",
                "hired",
                name="notificationevent",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("job_alert", "status_change", "hr_message", name="notificationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "ref_type",
            sa.Enum("job", "subscription", "application", name="notificationreftype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("body", sa.String(length=400), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "deduplication_key", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=64), nullable=True
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("deduplication_key", "user_id", name=op.f("uq_notifications_deduplication_key_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_index(op.f("ix_notifications_user_id_read"), "notifications", ["user_id", "read"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("company_ids", sa.JSON(), nullable=False),
        sa.Column("skill_ids", sa.JSON(), nullable=False),
        sa.Column("category_ids", sa.JSON(), nullable=False),
        sa.Column("industry_ids", sa.JSON(), nullable=False),
        sa.Column("region_ids", sa.JSON(), nullable=False),
        sa.Column("types", sa.JSON(), nullable=False),
        sa.Column("keywords", sa.String(length=100), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum("instant", "daily", name="subscriptionfrequency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_follow_list", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("criteria_updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("email", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=254), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "account",
                "application",
                "report_job",
                "suggest_skill",
                "feedback",
                "other",
                name="supporttopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("mailed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_support_messages_email"), "support_messages", ["email"], unique=False)
    op.create_index(op.f("ix_support_messages_mailed_at"), "support_messages", ["mailed_at"], unique=False)
    op.create_index(op.f("ix_support_messages_user_id"), "support_messages", ["user_id"], unique=False)
    op.create_table(
        "companies",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=150), nullable=False),
        sa.Column("search_text", sa.Text(collation="utf8mb4_bin"), nullable=False),
        sa.Column("industry_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("logo_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("about", sa.Text(), nullable=False),
        sa.Column("benefits", sa.JSON(), nullable=False),
        sa.Column("testimonials", sa.JSON(), nullable=False),
        sa.Column("api_key_hash", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=64), nullable=True),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_companies_industry_id")),
        sa.ForeignKeyConstraint(["logo_id"], ["images.id"], name=op.f("fk_companies_logo_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_companies_api_key_hash")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_companies_industry_id"), "companies", ["industry_id"], unique=False)
    op.create_index(op.f("ix_companies_is_suspended_name"), "companies", ["is_suspended", "name"], unique=False)
    op.create_index(op.f("ix_companies_logo_id"), "companies", ["logo_id"], unique=False)
    op.create_table(
        "cvs",
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("full_name", sa.String(length=80), nullable=False),
        sa.Column("headline", sa.String(length=100), nullable=False),
        sa.Column("phone", sa.String(length=40), nullable=True),
        sa.Column("city", sa.String(length=100), nullable=True),
        sa.Column("photo_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("about", sa.Text(), nullable=False),
        sa.Column("languages", sa.JSON(), nullable=False),
        sa.Column("section_order", sa.JSON(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["images.id"], name=op.f("fk_cvs_photo_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cvs_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_cvs_photo_id"), "cvs", ["photo_id"], unique=False)
    op.create_table(
        "digests",
        sa.Column("notification_id", sa.BigInteger(), nullable=False),
        sa.Column("job_ids", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"], ["notifications.id"], name=op.f("fk_digests_notification_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("notification_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "pending_notification_emails",
        sa.Column("notification_id", sa.BigInteger(), nullable=False),
        sa.Column("paragraphs", sa.JSON(), nullable=False),
        sa.Column("reply_to", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=254), nullable=True),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_pending_notification_emails_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_pending_notification_emails_next_attempt_at"),
        "pending_notification_emails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "subscription_criteria",
        sa.Column(
            "kind",
            sa.Enum(
                "company",
                "skill",
                "category",
                "industry",
                "region",
                "type",
                "keyword",
                name="criterionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=100), nullable=False),
        sa.Column("subscription_id", sa.Integer(), nullable=False),
        sa.Column("group_index", sa.SmallInteger(), nullable=False),
        sa.Column("group_count", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_subscription_criteria_subscription_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("kind", "value", "subscription_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_subscription_criteria_subscription_id"), "subscription_criteria", ["subscription_id"], unique=False
    )
    op.create_table(
        "application_feeds",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("last_updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_application_feeds_company_id")),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "cv_educations",
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution", sa.String(length=150), nullable=False),
        sa.Column("degree", sa.String(length=150), nullable=False),
        sa.Column("field", sa.String(length=150), nullable=False),
        sa.Column("start", sa.SmallInteger(), nullable=True),
        sa.Column("end", sa.SmallInteger(), nullable=True),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["cvs.user_id"], name=op.f("fk_cv_educations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "cv_experiences",
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(length=150), nullable=False),
        sa.Column("company", sa.String(length=150), nullable=False),
        sa.Column("industry_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("start", sa.String(length=7), nullable=True),
        sa.Column("end", sa.String(length=7), nullable=True),
        sa.Column("current", sa.Boolean(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_cv_experiences_industry_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["cvs.user_id"], name=op.f("fk_cv_experiences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_cv_experiences_industry_id"), "cv_experiences", ["industry_id"], unique=False)
    op.create_table(
        "cv_skills",
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("skill_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(["skill_id"], ["skills.id"], name=op.f("fk_cv_skills_skill_id")),
        sa.ForeignKeyConstraint(["user_id"], ["cvs.user_id"], name=op.f("fk_cv_skills_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "skill_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_cv_skills_skill_id"), "cv_skills", ["skill_id"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("external_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=100), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("industry_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("region_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("category_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "full_time",
                "part_time",
                "internship",
                "remote",
                "freelance",
                name="jobtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("salary_text", sa.String(length=300), nullable=True),
        sa.Column("posted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deadline", sa.Date(), nullable=False),
        sa.Column("status", sa.Enum("open", "closed", name="jobstatus", native_enum=False, length=32), nullable=False),
        sa.ForeignKeyConstraint(["category_id"], ["categories.id"], name=op.f("fk_jobs_category_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_jobs_company_id")),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_jobs_industry_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_jobs_region_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "external_id", name=op.f("uq_jobs_company_id_external_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_jobs_category_id"), "jobs", ["category_id"], unique=False)
    op.create_index(op.f("ix_jobs_company_id"), "jobs", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_jobs_company_id_status_deadline"), "jobs", ["company_id", "status", "deadline"], unique=False
    )
    op.create_index(
        "ix_jobs_industry",
        "jobs",
        ["industry_id", "id", "region_id", "type", "status", "deadline", "company_id"],
        unique=False,
    )
    op.create_index(
        "ix_jobs_open",
        "jobs",
        ["status", "deadline", "id", "type", "region_id", "industry_id", "company_id"],
        unique=False,
    )
    op.create_index(
        "ix_jobs_region",
        "jobs",
        ["region_id", "id", "industry_id", "type", "status", "deadline", "company_id"],
        unique=False,
    )
    op.create_index(
        "ix_jobs_type",
        "jobs",
        ["type", "id", "region_id", "industry_id", "status", "deadline", "company_id"],
        unique=False,
    )
    op.create_table(
        "trainings",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("external_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=100), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("provider", sa.String(length=150), nullable=False),
        sa.Column("search_text", sa.Text(collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "format",
            sa.Enum("online", "classroom", name="trainingformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("region_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("price_text", sa.String(length=100), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("register_url", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_trainings_company_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_trainings_region_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "external_id", name=op.f("uq_trainings_company_id_external_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_trainings_end_date"), "trainings", ["end_date"], unique=False)
    op.create_index(op.f("ix_trainings_region_id"), "trainings", ["region_id"], unique=False)
    op.create_index(op.f("ix_trainings_start_date"), "trainings", ["start_date"], unique=False)
    op.create_table(
        "applications",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "viewed",
                "in_review",
                "shortlisted",
                "rejected",
                "hired",
                "withdrawn",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_activity_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("photo_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=True),
        sa.Column("cover_letter_id", sa.Integer(), nullable=True),
        sa.Column("cover_letter_title", sa.String(length=60), nullable=True),
        sa.Column("cover_letter_snapshot", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("cv_snapshot", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_applications_company_id")),
        sa.ForeignKeyConstraint(
            ["cover_letter_id"], ["cover_letters.id"], name=op.f("fk_applications_cover_letter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_applications_job_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["images.id"], name=op.f("fk_applications_photo_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_applications_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "job_id", name=op.f("uq_applications_user_id_job_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_applications_company_id_created_at_status_answered_at"),
        "applications",
        ["company_id", "created_at", "status", "answered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_company_id_updated_at"), "applications", ["company_id", "updated_at"], unique=False
    )
    op.create_index(op.f("ix_applications_cover_letter_id"), "applications", ["cover_letter_id"], unique=False)
    op.create_index(op.f("ix_applications_job_id_updated_at"), "applications", ["job_id", "updated_at"], unique=False)
    op.create_index(op.f("ix_applications_photo_id"), "applications", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_applications_user_id_last_activity_at"), "applications", ["user_id", "last_activity_at"], unique=False
    )
    op.create_table(
        "hidden_items",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("job_id", sa.Integer(), nullable=True),
        sa.Column("company_id", sa.Integer(), nullable=True),
        sa.Column("hidden_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_hidden_items_company_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_hidden_items_job_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_hidden_items_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "user_id", name=op.f("uq_hidden_items_company_id_user_id")),
        sa.UniqueConstraint("job_id", "user_id", name=op.f("uq_hidden_items_job_id_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_hidden_items_user_id"), "hidden_items", ["user_id"], unique=False)
    op.create_table(
        "indexed_jobs",
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.Column("is_stale", sa.Boolean(), nullable=False),
        sa.Column("terms", mysql.MEDIUMTEXT(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_indexed_jobs_job_id")),
        sa.PrimaryKeyConstraint("job_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_indexed_jobs_is_stale"), "indexed_jobs", ["is_stale"], unique=False)
    op.create_table(
        "job_openings",
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.Column("opened_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("alerted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_openings_job_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("job_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_job_openings_alerted_at"), "job_openings", ["alerted_at"], unique=False)
    op.create_table(
        "job_skills",
        sa.Column("skill_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_skills_job_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["skill_id"], ["skills.id"], name=op.f("fk_job_skills_skill_id")),
        sa.PrimaryKeyConstraint("skill_id", "job_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_job_skills_job_id"), "job_skills", ["job_id"], unique=False)
    op.create_table(
        "job_texts",
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.Column("description", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("requirements", mysql.MEDIUMTEXT(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_texts_job_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("job_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "pending_digest_jobs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("subscription_id", sa.Integer(), nullable=False),
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.Column("opened_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_pending_digest_jobs_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_pending_digest_jobs_subscription_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_pending_digest_jobs_job_id"), "pending_digest_jobs", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_pending_digest_jobs_subscription_id_opened_at"),
        "pending_digest_jobs",
        ["subscription_id", "opened_at"],
        unique=False,
    )
    op.create_table(
        "saved_jobs",
        sa.Column("user_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("job_id", sa.Integer(), nullable=False),
        sa.Column("saved_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_saved_jobs_job_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_jobs_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "job_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_saved_jobs_job_id"), "saved_jobs", ["job_id"], unique=False)
    op.create_index(op.f("ix_saved_jobs_user_id_saved_at"), "saved_jobs", ["user_id", "saved_at"], unique=False)
    op.create_table(
        "training_skills",
        sa.Column("skill_id", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=36), nullable=False),
        sa.Column("training_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["skill_id"], ["skills.id"], name=op.f("fk_training_skills_skill_id")),
        sa.ForeignKeyConstraint(
            ["training_id"], ["trainings.id"], name=op.f("fk_training_skills_training_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("skill_id", "training_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_training_skills_training_id"), "training_skills", ["training_id"], unique=False)
    op.create_table(
        "application_messages",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("application_id", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "reply_to_email", mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=254), nullable=True
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_application_messages_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_application_messages_application_id"), "application_messages", ["application_id"], unique=False
    )
    op.create_table(
        "application_status_changes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("application_id", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "viewed",
                "in_review",
                "shortlisted",
                "rejected",
                "hired",
                "withdrawn",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_application_status_changes_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_application_status_changes_application_id"),
        "application_status_changes",
        ["application_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("application_status_changes")
    op.drop_table("application_messages")
    op.drop_table("training_skills")
    op.drop_table("saved_jobs")
    op.drop_table("pending_digest_jobs")
    op.drop_table("job_texts")
    op.drop_table("job_skills")
    op.drop_table("job_openings")
    op.drop_table("indexed_jobs")
    op.drop_table("hidden_items")
    op.drop_table("applications")
    op.drop_table("trainings")
    op.drop_table("jobs")
    op.drop_table("cv_skills")
    op.drop_table("cv_experiences")
    op.drop_table("cv_educations")
    op.drop_table("application_feeds")
    op.drop_table("subscription_criteria")
    op.drop_table("pending_notification_emails")
    op.drop_table("digests")
    op.drop_table("cvs")
    op.drop_table("companies")
    op.drop_table("support_messages")
    op.drop_table("subscriptions")
    op.drop_table("notifications")
    op.drop_table("images")
    op.drop_table("cover_letters")
    op.drop_table("access_tokens")
    op.drop_table("users")
    op.drop_table("title_words")
    op.drop_table("skills")
    op.drop_table("regions")
    op.drop_table("rate_limit_counters")
    op.drop_table("job_terms")
    op.drop_table("industries")
    op.drop_table("google_grants")
    op.drop_table("email_codes")
    op.drop_table("categories")
