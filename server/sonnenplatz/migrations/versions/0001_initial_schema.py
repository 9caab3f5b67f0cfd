"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "group",
            sa.Enum(
                "snakes",
                "geckos",
                "lizards",
                "turtles",
                "amphibians",
                "invertebrates",
                "equipment",
                "care",
                "breeding",
                "general",
                name="channelgroup",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("german_name", sa.Text(), nullable=False),
        sa.Column("english_name", sa.Text(), nullable=False),
        sa.Column("german_description", sa.Text(), nullable=False),
        sa.Column("english_description", sa.Text(), nullable=False),
        sa.Column(
            "illustration",
            sa.Enum(
                "snake",
                "gecko",
                "agama",
                "chameleon",
                "monitor",
                "tortoise",
                "frog",
                "spider",
                "egg",
                "terrarium",
                "lamp",
                "feeder-insect",
                name="channelillustration",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
        sa.UniqueConstraint("client_id", name=op.f("uq_channels_client_id")),
        sa.UniqueConstraint("german_name", name=op.f("uq_channels_german_name")),
    )
    op.create_table(
        "listing_count_deltas",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_count_deltas")),
    )
    op.create_index(
        op.f("ix_listing_count_deltas_lat_lng"),
        "listing_count_deltas",
        ["lat", "lng"],
        unique=False,
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_next_attempt_at"),
        "outgoing_mails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "postcodes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_postcodes")),
    )
    op.create_index(op.f("ix_postcodes_lat_lng"), "postcodes", ["lat", "lng"], unique=False)
    op.create_table(
        "species",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scientific_name", sa.Text(), nullable=False),
        sa.Column("german_name", sa.Text(), nullable=False),
        sa.Column("english_name", sa.Text(), nullable=False),
        sa.Column(
            "group",
            sa.Enum(
                "snake",
                "gecko",
                "agama",
                "chameleon",
                "monitor",
                "iguana",
                "skink",
                "other_lizard",
                "tortoise",
                "turtle",
                "frog",
                "salamander",
                "spider",
                "other_invertebrate",
                name="speciesgroup",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("taxon_key", sa.Text(), nullable=False),
        sa.Column("synonyms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("trade_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("popularity_rank", sa.Integer(), nullable=False),
        sa.Column(
            "reproduction_mode",
            sa.Enum(
                "egg_laying",
                "live_bearing",
                name="reproductionmode",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("incub_min_days", sa.Integer(), nullable=True),
        sa.Column("incub_max_days", sa.Integer(), nullable=True),
        sa.Column(
            "eu_annex",
            sa.Enum(
                "A",
                "B",
                "C",
                "D",
                name="euannex",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_nationally_protected", sa.Boolean(), nullable=False),
        sa.Column("is_reporting_exempt", sa.Boolean(), nullable=False),
        sa.Column(
            "trade_prohibition_basis",
            sa.Enum(
                "eu_1143_2014",
                "bartschv_section_3",
                name="tradeprohibitionbasis",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_dangerous", sa.Boolean(), nullable=False),
        sa.Column("legal_status_checked_on", sa.Date(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("normalized_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "reproduction_mode = 'egg_laying' OR incub_min_days IS NULL",
            name=op.f("ck_species_incubation_needs_eggs"),
        ),
        sa.CheckConstraint(
            "(incub_min_days IS NULL) = (incub_max_days IS NULL) AND incub_min_days BETWEEN 1 AND incub_max_days",
            name=op.f("ck_species_incubation_range"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_species")),
        sa.UniqueConstraint("scientific_name", name=op.f("uq_species_scientific_name")),
    )
    op.create_index(
        op.f("ix_species_popularity_rank_german_name_id"),
        "species",
        ["popularity_rank", "german_name", "id"],
        unique=False,
    )
    op.create_table(
        "expos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("website_url", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("closes_at > opens_at", name=op.f("ck_expos_time_order")),
        sa.CheckConstraint("end_date >= date", name=op.f("ck_expos_date_order")),
        sa.ForeignKeyConstraint(["postcode"], ["postcodes.code"], name=op.f("fk_expos_postcode")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expos")),
        sa.UniqueConstraint("client_id", name=op.f("uq_expos_client_id")),
    )
    op.create_index(op.f("ix_expos_date_id"), "expos", ["date", "id"], unique=False)
    op.create_index(op.f("ix_expos_end_date"), "expos", ["end_date"], unique=False)
    op.create_table(
        "photo_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_photo_events_channel_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_events")),
        sa.UniqueConstraint("client_id", name=op.f("uq_photo_events_client_id")),
    )
    op.create_index(
        op.f("ix_photo_events_channel_id_decided_at"),
        "photo_events",
        ["channel_id", "decided_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_photo_events_created_at_id"), "photo_events", ["created_at", "id"], unique=False
    )
    op.create_index(
        "ix_photo_events_undecided",
        "photo_events",
        ["channel_id"],
        unique=True,
        postgresql_where=sa.text("decided_at IS NULL AND deleted_at IS NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "de", "en", name="language", native_enum=False, create_constraint=True, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "user",
                "moderator",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tier",
            sa.Enum(
                "free",
                "plus",
                "pro",
                name="tier",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("vacation", sa.Boolean(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column(
            "seller_type",
            sa.Enum(
                "private",
                "commercial",
                name="sellertype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("imprint", sa.Text(), nullable=False),
        sa.Column("is_shown_on_map", sa.Boolean(), nullable=False),
        sa.Column("consent_version", sa.Text(), nullable=False),
        sa.Column("consent_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("adult_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "deleted_at IS NOT NULL OR num_nulls(email, password_hash, postcode) = 0",
            name=op.f("ck_users_complete_unless_deleted"),
        ),
        sa.ForeignKeyConstraint(["postcode"], ["postcodes.code"], name=op.f("fk_users_postcode")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_avatar_id"), "users", ["avatar_id"], unique=False)
    op.create_index(
        "ix_users_on_map",
        "users",
        ["postcode"],
        unique=False,
        postgresql_include=["id", "suspended_at", "deleted_at"],
        postgresql_where=sa.text("verified AND is_shown_on_map"),
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "animals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("species_id", sa.Uuid(), nullable=True),
        sa.Column("custom_species_name", sa.Text(), nullable=True),
        sa.Column("subspecies", sa.Text(), nullable=True),
        sa.Column("morph", sa.Text(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum(
                "male",
                "female",
                "unknown",
                name="sex",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "birth_date_precision",
            sa.Enum(
                "day",
                "month",
                "year",
                name="dateprecision",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("enclosure", sa.Text(), nullable=True),
        sa.Column("feeding_interval_days", sa.Integer(), nullable=True),
        sa.Column("is_brumating", sa.Boolean(), nullable=False),
        sa.Column("brumation_ended_on", sa.Date(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "own_breeding",
                "acquired",
                "imported",
                name="animalorigin",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("acquisition_date", sa.Date(), nullable=True),
        sa.Column("marking", sa.Text(), nullable=True),
        sa.Column("certificate_number", sa.Text(), nullable=True),
        sa.Column("father_id", sa.Uuid(), nullable=True),
        sa.Column("mother_id", sa.Uuid(), nullable=True),
        sa.Column("external_father", sa.Text(), nullable=True),
        sa.Column("external_mother", sa.Text(), nullable=True),
        sa.Column(
            "father_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "mother_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("successor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(birth_date IS NULL) = (birth_date_precision IS NULL)",
            name=op.f("ck_animals_birth_date_has_precision"),
        ),
        sa.CheckConstraint(
            "feeding_interval_days BETWEEN 1 AND 365",
            name=op.f("ck_animals_feeding_interval_range"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(father_id, external_father) <= 1", name=op.f("ck_animals_one_father")
        ),
        sa.CheckConstraint(
            "num_nonnulls(mother_id, external_mother) <= 1", name=op.f("ck_animals_one_mother")
        ),
        sa.CheckConstraint(
            "num_nonnulls(species_id, custom_species_name) = 1", name=op.f("ck_animals_one_species")
        ),
        sa.ForeignKeyConstraint(["father_id"], ["animals.id"], name=op.f("fk_animals_father_id")),
        sa.ForeignKeyConstraint(["mother_id"], ["animals.id"], name=op.f("fk_animals_mother_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_animals_owner_id")),
        sa.ForeignKeyConstraint(["species_id"], ["species.id"], name=op.f("fk_animals_species_id")),
        sa.ForeignKeyConstraint(
            ["successor_id"],
            ["animals.id"],
            name=op.f("fk_animals_successor_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_animals")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_animals_owner_id_client_id")),
        sa.UniqueConstraint("share_token", name=op.f("uq_animals_share_token")),
    )
    op.create_index(
        op.f("ix_animals_custom_species_name"),
        "animals",
        ["custom_species_name"],
        unique=False,
        postgresql_where=sa.text("species_id IS NULL"),
    )
    op.create_index(op.f("ix_animals_father_id"), "animals", ["father_id"], unique=False)
    op.create_index(op.f("ix_animals_mother_id"), "animals", ["mother_id"], unique=False)
    op.create_index(
        op.f("ix_animals_owner_id_archived_created_at_id"),
        "animals",
        ["owner_id", "archived", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_animals_owner_id_revision"), "animals", ["owner_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_animals_successor_id"), "animals", ["successor_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "channel_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_channel_follows_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_channel_follows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "channel_id", name=op.f("pk_channel_follows")),
    )
    op.create_table(
        "mail_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_confirmation",
                "email_change",
                "password_reset",
                name="mailtokenpurpose",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mail_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_mail_tokens_token_hash")),
    )
    op.create_index(op.f("ix_mail_tokens_expires_at"), "mail_tokens", ["expires_at"], unique=False)
    op.create_index(op.f("ix_mail_tokens_user_id"), "mail_tokens", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "listing",
                "animal",
                "post",
                "event",
                "avatar",
                "message",
                "verification",
                "proof",
                "export",
                name="mediapurpose",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("is_reported", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_withheld", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "reference_count >= 0", name=op.f("ck_media_reference_count_not_negative")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_media_owner_id_client_id")),
    )
    op.create_index(
        "ix_media_awaiting_erasure",
        "media",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("reference_count = 0 AND deleted_at IS NULL"),
    )
    op.create_table(
        "moderation_log_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "dismiss_report",
                "close_report",
                "remove_listing",
                "remove_post",
                "remove_message",
                "remove_rating",
                "remove_event_entry",
                "revoke_proof",
                "suspend_user",
                "withdraw_badge",
                "approve_verification",
                "reject_verification",
                "create_channel",
                "update_channel",
                "archive_channel",
                "unarchive_channel",
                "reorder_channels",
                "create_photo_event",
                "update_photo_event",
                "delete_photo_event",
                "pick_winner",
                "create_expo",
                "update_expo",
                "delete_expo",
                "create_species",
                "update_species",
                "resolve_species_request",
                "dismiss_species_request",
                name="moderationaction",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("target_label", sa.Text(), nullable=False),
        sa.Column("affected_user_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("previous_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_by_id", sa.Uuid(), nullable=True),
        sa.Column("undo_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nulls(undone_at, undone_by_id) <> 1",
            name=op.f("ck_moderation_log_entries_undo_is_complete"),
        ),
        sa.ForeignKeyConstraint(
            ["affected_user_id"],
            ["users.id"],
            name=op.f("fk_moderation_log_entries_affected_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_log_entries_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["undone_by_id"], ["users.id"], name=op.f("fk_moderation_log_entries_undone_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_log_entries")),
        sa.UniqueConstraint(
            "moderator_id",
            "client_id",
            name=op.f("uq_moderation_log_entries_moderator_id_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_moderation_log_entries_affected_user_id_created_at_id"),
        "moderation_log_entries",
        ["affected_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_log_entries_created_at_id"),
        "moderation_log_entries",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_log_entries_target_id_created_at"),
        "moderation_log_entries",
        ["target_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "notification_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "chat",
                "ratings",
                "transfers",
                "saved_searches",
                "community",
                "breeding",
                "subscription",
                "moderation",
                "account",
                name="notificationcategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum(
                "push",
                "mail",
                name="notificationchannel",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_opt_outs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "category", "channel", name=op.f("pk_notification_opt_outs")
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("payload", "user_id", name=op.f("uq_notifications_payload_user_id")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index("ix_notifications_created_at", "notifications", ["created_at"], unique=False)
    op.create_index(
        "ix_notifications_inbox", "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("quoted_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(deleted_at IS NOT NULL) = (text = '' AND cardinality(photo_ids) = 0)",
            name=op.f("ck_posts_empty_when_deleted"),
        ),
        sa.CheckConstraint("cardinality(photo_ids) <= 4", name=op.f("ck_posts_photo_count")),
        sa.CheckConstraint(
            "quoted_id IS NULL OR parent_id IS NOT NULL", name=op.f("ck_posts_quote_needs_parent")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["channel_id"], ["channels.id"], name=op.f("fk_posts_channel_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["posts.id"], name=op.f("fk_posts_parent_id")),
        sa.ForeignKeyConstraint(["quoted_id"], ["posts.id"], name=op.f("fk_posts_quoted_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_posts_author_id_client_id")),
    )
    op.create_index(
        "ix_posts_replies",
        "posts",
        ["parent_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        "ix_posts_threads",
        "posts",
        ["channel_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "listing",
                "user",
                "post",
                "message",
                "rating",
                "event_entry",
                "proof",
                name="reporttargettype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "animal_welfare",
                "species_protection",
                "fraud",
                "harassment",
                "spam",
                "rights_violation",
                "child_safety",
                "other",
                name="reportreason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "resolved",
                name="reportstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("reporter_name", sa.Text(), nullable=False),
        sa.Column("reporter_email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "target_id IS NOT NULL OR location <> ''",
            name=op.f("ck_reports_has_target_or_location"),
        ),
        sa.CheckConstraint(
            "num_nulls(target_type, target_id) <> 1", name=op.f("ck_reports_target_is_complete")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id", "client_id", name=op.f("uq_reports_reporter_id_client_id")
        ),
    )
    op.create_index(
        "ix_reports_open_target",
        "reports",
        ["target_id", "target_type", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("query", sa.Text(), nullable=False),
        sa.Column("query_patterns", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "animal",
                "accessory",
                name="listingkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("groups", postgresql.ARRAY(sa.String()), nullable=True),
        sa.Column("species_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum(
                "male",
                "female",
                "unknown",
                name="sex",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "accessory_category",
            sa.Enum(
                "terrarium",
                "lighting_heating",
                "food",
                "decoration",
                "other",
                name="accessorycategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("min_price_cents", sa.Integer(), nullable=True),
        sa.Column("max_price_cents", sa.Integer(), nullable=True),
        sa.Column("radius_km", sa.Integer(), nullable=True),
        sa.Column("origin_lat", sa.Double(), nullable=False),
        sa.Column("origin_lng", sa.Double(), nullable=False),
        sa.Column("min_lat", sa.Double(), nullable=True),
        sa.Column("max_lat", sa.Double(), nullable=True),
        sa.Column("min_lng", sa.Double(), nullable=True),
        sa.Column("max_lng", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["postcode"], ["postcodes.code"], name=op.f("fk_saved_searches_postcode")
        ),
        sa.ForeignKeyConstraint(
            ["species_id"],
            ["species.id"],
            name=op.f("fk_saved_searches_species_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_searches")),
    )
    op.create_index(op.f("ix_saved_searches_user_id"), "saved_searches", ["user_id"], unique=False)
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sign_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_ins")),
    )
    op.create_index(op.f("ix_sign_ins_expires_at"), "sign_ins", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sign_ins_user_id"), "sign_ins", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "store",
                "operator",
                name="subscriptionsource",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tier",
            sa.Enum(
                "free",
                "plus",
                "pro",
                name="tier",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("tier <> 'free'", name=op.f("ck_subscriptions_paid_tier")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("user_id", "source", name=op.f("uq_subscriptions_user_id_source")),
    )
    op.create_table(
        "verification_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("evidence_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("document_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("page_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="verificationstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'pending') = (cardinality(document_ids) > 0)",
            name=op.f("ck_verification_requests_documents_while_pending"),
        ),
        sa.CheckConstraint(
            "(status = 'pending') = (decided_at IS NULL)",
            name=op.f("ck_verification_requests_decided_has_time"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_verification_requests_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_requests")),
        sa.UniqueConstraint(
            "user_id", "client_id", name=op.f("uq_verification_requests_user_id_client_id")
        ),
    )
    op.create_index(
        "ix_verification_requests_current",
        "verification_requests",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'approved')"),
    )
    op.create_index(
        op.f("ix_verification_requests_status_created_at_id"),
        "verification_requests",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "account_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "ready",
                "failed",
                name="exportstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archive_id", sa.Uuid(), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(archive_id, size_bytes, expires_at) = CASE status WHEN 'ready' THEN 3 ELSE 0 END",
            name=op.f("ck_account_exports_archive_when_ready"),
        ),
        sa.ForeignKeyConstraint(
            ["archive_id"], ["media.id"], name=op.f("fk_account_exports_archive_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_exports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_exports")),
        sa.UniqueConstraint("user_id", name=op.f("uq_account_exports_user_id")),
    )
    op.create_index(
        op.f("ix_account_exports_expires_at"), "account_exports", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_account_exports_next_attempt_at"),
        "account_exports",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "dismissed_species_requests",
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["animal_id"],
            ["animals.id"],
            name=op.f("fk_dismissed_species_requests_animal_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("animal_id", "name", name=op.f("pk_dismissed_species_requests")),
    )
    op.create_table(
        "event_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("winner", sa.Boolean(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["photo_events.id"], name=op.f("fk_event_entries_event_id")
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"], name=op.f("fk_event_entries_photo_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_event_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_entries")),
        sa.UniqueConstraint("user_id", "event_id", name=op.f("uq_event_entries_user_id_event_id")),
    )
    op.create_index(
        op.f("ix_event_entries_event_id_created_at_id"),
        "event_entries",
        ["event_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_event_entries_winner",
        "event_entries",
        ["event_id"],
        unique=True,
        postgresql_where=sa.text("winner"),
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "animal",
                "accessory",
                name="listingkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=True),
        sa.Column("is_negotiable", sa.Boolean(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "accessory_category",
            sa.Enum(
                "terrarium",
                "lighting_heating",
                "food",
                "decoration",
                "other",
                name="accessorycategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("species_id", sa.Uuid(), nullable=True),
        sa.Column("subspecies", sa.Text(), nullable=True),
        sa.Column("morph", sa.Text(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum(
                "male",
                "female",
                "unknown",
                name="sex",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "birth_date_precision",
            sa.Enum(
                "day",
                "month",
                "year",
                name="dateprecision",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("certificate_number", sa.Text(), nullable=True),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.Column("source_animal_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "active",
                "paused",
                "sold",
                "removed",
                name="listingstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "pause_reason",
            sa.Enum(
                "manual",
                "vacation",
                "quota",
                name="pausereason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_reserved", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("featured_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("buyer_id", sa.Uuid(), nullable=True),
        sa.Column("sold_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "species_group",
            sa.Enum(
                "snake",
                "gecko",
                "agama",
                "chameleon",
                "monitor",
                "iguana",
                "skink",
                "other_lizard",
                "tortoise",
                "turtle",
                "frog",
                "salamander",
                "spider",
                "other_invertebrate",
                name="speciesgroup",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "CASE kind WHEN 'animal' THEN accessory_category IS NULL ELSE num_nonnulls(species_id, subspecies, morph, sex, birth_date, certificate_number, animal_id) = 0 END",
            name=op.f("ck_listings_fields_match_kind"),
        ),
        sa.CheckConstraint(
            "published_at IS NULL OR deleted_at IS NOT NULL OR (title <> '' AND price_cents IS NOT NULL AND (accessory_category IS NOT NULL OR num_nulls(species_id, sex) = 0))",
            name=op.f("ck_listings_complete_when_published"),
        ),
        sa.CheckConstraint(
            "status = 'removed' OR (status = 'draft') = (published_at IS NULL)",
            name=op.f("ck_listings_published_unless_draft"),
        ),
        sa.CheckConstraint(
            "status = 'removed' OR (status = 'paused') = (pause_reason IS NOT NULL)",
            name=op.f("ck_listings_paused_has_reason"),
        ),
        sa.CheckConstraint(
            "status = 'removed' OR (status = 'sold') = (sold_at IS NOT NULL)",
            name=op.f("ck_listings_sold_has_time"),
        ),
        sa.CheckConstraint(
            "(birth_date IS NULL) = (birth_date_precision IS NULL)",
            name=op.f("ck_listings_birth_date_has_precision"),
        ),
        sa.CheckConstraint(
            "buyer_id IS NULL OR (sold_at IS NOT NULL AND buyer_id <> seller_id)",
            name=op.f("ck_listings_buyer_needs_sale"),
        ),
        sa.CheckConstraint(
            "price_cents BETWEEN 0 AND 100000000", name=op.f("ck_listings_price_range")
        ),
        sa.ForeignKeyConstraint(
            ["animal_id"], ["animals.id"], name=op.f("fk_listings_animal_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_listings_buyer_id")),
        sa.ForeignKeyConstraint(
            ["postcode"], ["postcodes.code"], name=op.f("fk_listings_postcode")
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_listings_seller_id")),
        sa.ForeignKeyConstraint(
            ["source_animal_id"],
            ["animals.id"],
            name=op.f("fk_listings_source_animal_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["species_id"], ["species.id"], name=op.f("fk_listings_species_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint("seller_id", "client_id", name=op.f("uq_listings_seller_id_client_id")),
    )
    op.create_index(
        op.f("ix_listings_animal_id"),
        "listings",
        ["animal_id"],
        unique=False,
        postgresql_where=sa.text("animal_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_listings_buyer_id_sold_at_id"),
        "listings",
        ["buyer_id", "sold_at", "id"],
        unique=False,
        postgresql_where=sa.text("buyer_id IS NOT NULL"),
    )
    op.create_index(
        "ix_listings_feed_featured",
        "listings",
        ["featured_until", "id"],
        unique=False,
        postgresql_include=[
            "seller_id",
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "price_cents",
            "lat",
            "lng",
            "published_at",
        ],
        postgresql_where=sa.text(
            "status = 'active' AND deleted_at IS NULL AND featured_until IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_listings_feed_group",
        "listings",
        ["species_group", "published_at", "id"],
        unique=False,
        postgresql_include=[
            "seller_id",
            "kind",
            "accessory_category",
            "sex",
            "price_cents",
            "lat",
            "lng",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_location",
        "listings",
        ["lat", "lng"],
        unique=False,
        postgresql_include=[
            "id",
            "seller_id",
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "price_cents",
            "published_at",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_newest",
        "listings",
        ["published_at", "id"],
        unique=False,
        postgresql_include=[
            "seller_id",
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "price_cents",
            "lat",
            "lng",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_postcode",
        "listings",
        ["postcode", "id"],
        unique=False,
        postgresql_include=[
            "seller_id",
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "price_cents",
            "lat",
            "lng",
            "published_at",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_price",
        "listings",
        ["price_cents", "id"],
        unique=False,
        postgresql_include=[
            "seller_id",
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "lat",
            "lng",
            "published_at",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_search",
        "listings",
        [
            "search_text",
            sa.literal_column(
                "string_to_array(regexp_replace(search_text, '.', '\\& \\& \\&', 'g'), ' ')"
            ),
            sa.literal_column(
                "(ARRAY[CAST(kind AS TEXT), CAST(species_group AS TEXT), CAST(species_id AS TEXT), CAST(accessory_category AS TEXT), CAST(sex AS TEXT)])"
            ),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_seller",
        "listings",
        ["seller_id", "published_at", "id"],
        unique=False,
        postgresql_include=[
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "price_cents",
            "lat",
            "lng",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_species",
        "listings",
        ["species_id", "published_at", "id"],
        unique=False,
        postgresql_include=[
            "seller_id",
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "price_cents",
            "lat",
            "lng",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_feed_species_postcode",
        "listings",
        ["species_id", "postcode", "id"],
        unique=False,
        postgresql_include=[
            "seller_id",
            "kind",
            "species_group",
            "accessory_category",
            "sex",
            "price_cents",
            "lat",
            "lng",
            "published_at",
            "featured_until",
        ],
        postgresql_where=sa.text("status = 'active' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_listings_one_open_per_animal",
        "listings",
        ["seller_id", "animal_id"],
        unique=True,
        postgresql_where=sa.text(
            "animal_id IS NOT NULL AND sold_at IS NULL AND deleted_at IS NULL"
        ),
    )
    op.create_index(
        op.f("ix_listings_seller_id_created_at_id"),
        "listings",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_seller_id_status_created_at_id"),
        "listings",
        ["seller_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_source_animal_id"),
        "listings",
        ["source_animal_id"],
        unique=False,
        postgresql_where=sa.text("source_animal_id IS NOT NULL"),
    )
    op.create_table(
        "matings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("male_id", sa.Uuid(), nullable=True),
        sa.Column("external_male", sa.Text(), nullable=True),
        sa.Column("female_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("deleted_female_name", sa.Text(), nullable=True),
        sa.Column("deleted_female_species_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_female_custom_species_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(female_id, deleted_female_name) = 1", name=op.f("ck_matings_one_female")
        ),
        sa.CheckConstraint(
            "num_nonnulls(male_id, external_male) <= 1", name=op.f("ck_matings_one_male")
        ),
        sa.ForeignKeyConstraint(
            ["deleted_female_species_id"],
            ["species.id"],
            name=op.f("fk_matings_deleted_female_species_id"),
        ),
        sa.ForeignKeyConstraint(["female_id"], ["animals.id"], name=op.f("fk_matings_female_id")),
        sa.ForeignKeyConstraint(["male_id"], ["animals.id"], name=op.f("fk_matings_male_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_matings_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matings")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_matings_owner_id_client_id")),
    )
    op.create_index(op.f("ix_matings_female_id"), "matings", ["female_id"], unique=False)
    op.create_index(op.f("ix_matings_male_id"), "matings", ["male_id"], unique=False)
    op.create_index(
        op.f("ix_matings_owner_id_date_id"), "matings", ["owner_id", "date", "id"], unique=False
    )
    op.create_table(
        "media_grants",
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_media_grants_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_media_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("media_id", "user_id", name=op.f("pk_media_grants")),
    )
    op.create_index(op.f("ix_media_grants_user_id"), "media_grants", ["user_id"], unique=False)
    op.create_table(
        "proofs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("issuer_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("facts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("pdf_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_animal_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_pdf_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["animal_id"], ["animals.id"], name=op.f("fk_proofs_animal_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["issuer_id"], ["users.id"], name=op.f("fk_proofs_issuer_id")),
        sa.ForeignKeyConstraint(["pdf_id"], ["media.id"], name=op.f("fk_proofs_pdf_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"], name=op.f("fk_proofs_photo_id")),
        sa.ForeignKeyConstraint(
            ["recipient_animal_id"],
            ["animals.id"],
            name=op.f("fk_proofs_recipient_animal_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_proofs_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_pdf_id"], ["media.id"], name=op.f("fk_proofs_recipient_pdf_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proofs")),
        sa.UniqueConstraint("issuer_id", "client_id", name=op.f("uq_proofs_issuer_id_client_id")),
        sa.UniqueConstraint("token", name=op.f("uq_proofs_token")),
    )
    op.create_index(op.f("ix_proofs_animal_id"), "proofs", ["animal_id"], unique=False)
    op.create_index(
        op.f("ix_proofs_issuer_id_created_at_id"),
        "proofs",
        ["issuer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_proofs_recipient_animal_id"), "proofs", ["recipient_animal_id"], unique=False
    )
    op.create_index(
        op.f("ix_proofs_recipient_id_created_at_id"),
        "proofs",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "feeding",
                "weight",
                "shedding",
                "diary",
                name="recordkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("food", sa.Text(), nullable=True),
        sa.Column("count", sa.Integer(), nullable=True),
        sa.Column("refused", sa.Boolean(), nullable=True),
        sa.Column("grams", sa.Double(), nullable=True),
        sa.Column("complete", sa.Boolean(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(food, count, refused) = CASE kind WHEN 'feeding' THEN 3 ELSE 0 END AND (kind = 'weight') = (grams IS NOT NULL) AND (kind = 'shedding') = (complete IS NOT NULL) AND (kind = 'diary') = (text IS NOT NULL)",
            name=op.f("ck_records_fields_match_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["animal_id"], ["animals.id"], name=op.f("fk_records_animal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_records")),
        sa.UniqueConstraint("animal_id", "client_id", name=op.f("uq_records_animal_id_client_id")),
    )
    op.create_index(
        op.f("ix_records_animal_id_kind_date_created_at_id"),
        "records",
        ["animal_id", "kind", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "report_decisions",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("log_entry_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["log_entry_id"],
            ["moderation_log_entries.id"],
            name=op.f("fk_report_decisions_log_entry_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_report_decisions_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", "log_entry_id", name=op.f("pk_report_decisions")),
    )
    op.create_index(
        op.f("ix_report_decisions_log_entry_id"), "report_decisions", ["log_entry_id"], unique=False
    )
    op.create_table(
        "report_snapshot_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_report_snapshot_items_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_report_snapshot_items_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_snapshot_items")),
    )
    op.create_index(
        op.f("ix_report_snapshot_items_author_id"),
        "report_snapshot_items",
        ["author_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_snapshot_items_report_id"),
        "report_snapshot_items",
        ["report_id"],
        unique=False,
    )
    op.create_table(
        "boosts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_boosts_listing_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_boosts_seller_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_boosts")),
    )
    op.create_index(op.f("ix_boosts_listing_id"), "boosts", ["listing_id"], unique=False)
    op.create_index(
        op.f("ix_boosts_seller_id_created_at"), "boosts", ["seller_id", "created_at"], unique=False
    )
    op.create_table(
        "clutches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("mating_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("laid_date", sa.Date(), nullable=False),
        sa.Column("eggs", sa.Integer(), nullable=True),
        sa.Column("fertile", sa.Integer(), nullable=True),
        sa.Column("incub_temp_c", sa.Double(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "incubating",
                "hatched",
                "failed",
                name="clutchstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("hatched_count", sa.Integer(), nullable=False),
        sa.Column("hatch_date", sa.Date(), nullable=True),
        sa.Column("reminded_window_start", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'hatched') = (hatched_count > 0)",
            name=op.f("ck_clutches_status_matches_count"),
        ),
        sa.CheckConstraint(
            "(eggs IS NULL) = (fertile IS NULL)", name=op.f("ck_clutches_egg_counts_together")
        ),
        sa.CheckConstraint(
            "0 <= hatched_count AND hatched_count <= fertile AND fertile <= eggs",
            name=op.f("ck_clutches_ordered_counts"),
        ),
        sa.ForeignKeyConstraint(
            ["mating_id"], ["matings.id"], name=op.f("fk_clutches_mating_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_clutches_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clutches")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_clutches_owner_id_client_id")),
        sa.UniqueConstraint(
            "owner_id", "year", "number", name=op.f("uq_clutches_owner_id_year_number")
        ),
    )
    op.create_index(
        "ix_clutches_incubating",
        "clutches",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("status = 'incubating'"),
    )
    op.create_index(
        op.f("ix_clutches_mating_id_laid_date_id"),
        "clutches",
        ["mating_id", "laid_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clutches_owner_id_laid_date_id"),
        "clutches",
        ["owner_id", "laid_date", "id"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("buyer_id <> seller_id", name=op.f("ck_conversations_distinct_users")),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_conversations_buyer_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_conversations_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_conversations_seller_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "listing_id", "buyer_id", name=op.f("uq_conversations_listing_id_buyer_id")
        ),
    )
    op.create_index(
        op.f("ix_conversations_listing_id_last_message_at_id"),
        "conversations",
        ["listing_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "favorites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_favorites_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favorites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favorites")),
        sa.UniqueConstraint("listing_id", "user_id", name=op.f("uq_favorites_listing_id_user_id")),
    )
    op.create_index(
        op.f("ix_favorites_user_id_created_at_id"),
        "favorites",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("buyer_id <> seller_id", name=op.f("ck_ratings_distinct_users")),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars_range")),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_ratings_buyer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_ratings_listing_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_ratings_seller_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("buyer_id", "client_id", name=op.f("uq_ratings_buyer_id_client_id")),
        sa.UniqueConstraint("listing_id", name=op.f("uq_ratings_listing_id")),
    )
    op.create_index(
        op.f("ix_ratings_seller_id_created_at_id"),
        "ratings",
        ["seller_id", "created_at", "id"],
        unique=False,
        postgresql_include=["stars", "removed_at"],
    )
    op.create_table(
        "scanned_listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_scanned_listings_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scanned_listings")),
        sa.UniqueConstraint("listing_id", name=op.f("uq_scanned_listings_listing_id")),
    )
    op.create_index(
        op.f("ix_scanned_listings_created_at"), "scanned_listings", ["created_at"], unique=False
    )
    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "offered",
                "accepted",
                "declined",
                "withdrawn",
                name="transferstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.Column("received_animal_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["animal_id"], ["animals.id"], name=op.f("fk_transfers_animal_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_transfers_buyer_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_transfers_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["received_animal_id"],
            ["animals.id"],
            name=op.f("fk_transfers_received_animal_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_transfers_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
        sa.UniqueConstraint("listing_id", name=op.f("uq_transfers_listing_id")),
    )
    op.create_index(op.f("ix_transfers_animal_id"), "transfers", ["animal_id"], unique=False)
    op.create_index(op.f("ix_transfers_buyer_id"), "transfers", ["buyer_id"], unique=False)
    op.create_index(
        "ix_transfers_one_offer_per_animal",
        "transfers",
        ["animal_id"],
        unique=True,
        postgresql_where=sa.text("status = 'offered'"),
    )
    op.create_index(
        op.f("ix_transfers_received_animal_id"), "transfers", ["received_animal_id"], unique=False
    )
    op.create_index(op.f("ix_transfers_seller_id"), "transfers", ["seller_id"], unique=False)
    op.create_table(
        "conversation_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "unread_count >= 0", name=op.f("ck_conversation_members_unread_count_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["users.id"], name=op.f("fk_conversation_members_partner_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation_members")),
        sa.UniqueConstraint(
            "conversation_id",
            "user_id",
            name=op.f("uq_conversation_members_conversation_id_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversation_members_mail_due_at"),
        "conversation_members",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_conversation_members_unread",
        "conversation_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_conversation_members_user_id_last_message_at_id"),
        "conversation_members",
        ["user_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_members_user_id_partner_id"),
        "conversation_members",
        ["user_id", "partner_id"],
        unique=False,
    )
    op.create_table(
        "hatchlings",
        sa.Column("animal_id", sa.Uuid(), nullable=False),
        sa.Column("clutch_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["animal_id"], ["animals.id"], name=op.f("fk_hatchlings_animal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["clutch_id"], ["clutches.id"], name=op.f("fk_hatchlings_clutch_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("animal_id", name=op.f("pk_hatchlings")),
    )
    op.create_index(op.f("ix_hatchlings_clutch_id"), "hatchlings", ["clutch_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["image_id"], ["media.id"], name=op.f("fk_messages_image_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["conversation_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_foreign_key(
        op.f("fk_users_avatar_id"), "users", "media", ["avatar_id"], ["id"], ondelete="SET NULL"
    )
