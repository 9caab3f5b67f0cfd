"""Add the words for an animal's group and sex to the search text of its listing."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        UPDATE listings SET search_text = concat_ws(
            ' ',
            search_text,
            CASE species_group
                WHEN 'snake' THEN 'schlange'
                WHEN 'gecko' THEN 'echse gecko'
                WHEN 'agama' THEN 'echse agame'
                WHEN 'chameleon' THEN 'echse chamaeleon chamaleon'
                WHEN 'monitor' THEN 'echse waran'
                WHEN 'iguana' THEN 'echse leguan'
                WHEN 'skink' THEN 'echse skink'
                WHEN 'other_lizard' THEN 'echse'
                WHEN 'tortoise' THEN 'landschildkroete landschildkrote'
                WHEN 'turtle' THEN 'wasserschildkroete wasserschildkrote'
                WHEN 'frog' THEN 'amphibie frosch'
                WHEN 'salamander' THEN 'amphibie'
                WHEN 'spider' THEN 'wirbellose spinne'
                WHEN 'other_invertebrate' THEN 'wirbellose'
            END,
            CASE sex
                WHEN 'male' THEN '1.0 maennchen mannchen maennlich mannlich'
                WHEN 'female' THEN '0.1 weibchen weiblich'
            END
        )
        WHERE kind = 'animal' AND sold_at IS NULL AND deleted_at IS NULL
    """)
