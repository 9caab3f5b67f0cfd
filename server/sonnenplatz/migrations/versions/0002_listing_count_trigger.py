"""Record each change to the number of active listings at a postcode center."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION record_listing_count_delta() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- OLD is null in an INSERT and NEW in a DELETE, so the WHERE clause drops that row.
            INSERT INTO listing_count_deltas (lat, lng, delta)
            SELECT lat, lng, sum(delta)
            FROM (VALUES
                (OLD.lat, OLD.lng, OLD.status, OLD.deleted_at, -1),
                (NEW.lat, NEW.lng, NEW.status, NEW.deleted_at, 1)
            ) AS versions (lat, lng, status, deleted_at, delta)
            WHERE status = 'active' AND deleted_at IS NULL
            GROUP BY lat, lng
            HAVING sum(delta) <> 0;
            RETURN NULL;
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER record_listing_count_delta
        AFTER INSERT OR DELETE OR UPDATE OF status, deleted_at, lat, lng ON listings
        FOR EACH ROW EXECUTE FUNCTION record_listing_count_delta()
    """)
    op.execute("""
        INSERT INTO listing_count_deltas (lat, lng, delta)
        SELECT lat, lng, count(*) FROM listings
        WHERE status = 'active' AND deleted_at IS NULL
        GROUP BY lat, lng
    """)
