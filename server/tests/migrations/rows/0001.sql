INSERT INTO images (id, content) VALUES ('00000000-0000-4000-8000-000000000001', '\x52494646');

INSERT INTO shops (id, name, category, address, lat, lng, time_zone, status, hours, closures,
    accepting_orders, preparation_minutes, catalogue_version, created_at)
VALUES ('00000000-0000-4000-8000-000000000002', 'Épicerie du Trône', 'grocery',
    '2 avenue du Trône, 75012 Paris', 48.848, 2.398, 'Europe/Paris', 'active',
    '[{"day": 2, "open": "07:00", "close": "13:00"}]', '[]', true, 15, 3, '2027-01-05 09:00Z');

INSERT INTO categories (id, shop_id, name, sort)
VALUES ('00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 'Épicerie', 0);

INSERT INTO items (id, shop_id, category_id, name, description, price_cents, sort, available,
    allergens, age_restricted, image_id)
VALUES ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000002',
    '00000000-0000-4000-8000-000000000003', 'Bœuf séché', '', 690, 0, true, '{mustard}', false,
    '00000000-0000-4000-8000-000000000001');

INSERT INTO users (id, role, last_name, first_name, phone, email, password_hash, language, created_at)
VALUES ('00000000-0000-4000-8000-000000000005', 'customer', 'Martin', 'Camille', '+33199001234',
    'client@example.com', 'hash', 'fr', '2027-01-05 09:00Z');

INSERT INTO vehicles (id, user_id, plate, colour, last_used_at)
VALUES ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000005',
    'AB-123-CD', 'blue', '2027-01-05 09:00Z');

INSERT INTO auth_sessions (id, user_id, created_at, last_used_at)
VALUES ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000005',
    '2027-01-05 09:00Z', '2027-01-05 09:00Z');

INSERT INTO favourite_shops (user_id, shop_id)
VALUES ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000002');
