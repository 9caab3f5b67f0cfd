INSERT INTO postcodes (code, city, lat, lng) VALUES ('50667', 'Köln', 50.94, 6.96);

INSERT INTO species (
    id, scientific_name, german_name, english_name, "group", taxon_key, synonyms, trade_names,
    popularity_rank, reproduction_mode, is_nationally_protected, is_reporting_exempt, is_dangerous,
    search_text, normalized_names, created_at
) VALUES (
    gen_random_uuid(), 'Python regius', 'Königspython', 'Ball python', 'snake',
    'reptile-database:18068', '{}', '{}', 1, 'egg_laying', false, false, false, '', '{}', now()
);

INSERT INTO users (
    id, email, password_hash, postcode, display_name, language, role, tier, verified, vacation,
    rating_count, rating_sum, bio, seller_type, imprint, is_shown_on_map, consent_version,
    consent_accepted_at, created_at
) VALUES (
    gen_random_uuid(), 'lena@example.com', 'hash', '50667', 'Lena', 'de', 'user', 'free', false,
    false, 0, 0, '', 'private', '', false, '1', now(), now()
);

INSERT INTO listings (
    id, seller_id, client_id, kind, title, description, price_cents, is_negotiable, postcode,
    photo_ids, species_id, species_group, sex, status, is_reserved, city, lat, lng, search_text,
    published_at, created_at
)
SELECT gen_random_uuid(), users.id, gen_random_uuid(), 'animal', 'Nachzucht', '', 24000, false,
    '50667', '{}', species.id, 'snake', 'female', 'active', false, 'Köln', 50.94, 6.96,
    'nachzucht koenigspython konigspython ball python regius', now(), now()
FROM users, species;

INSERT INTO saved_searches (id, user_id, query, query_patterns, origin_lat, origin_lng, created_at)
SELECT gen_random_uuid(), id, 'Geckos', '{%geckos%}', 50.94, 6.96, now() FROM users;
