INSERT INTO orders (id, number, customer_id, shop_id, idempotency_key, status, total_cents,
    allow_missing_items, payment_method, payment_status, is_release_pending, vehicle_snapshot,
    submitted_at, expires_at)
VALUES ('00000000-0000-4000-8000-000000000008', 'K7M2P9', '00000000-0000-4000-8000-000000000005',
    '00000000-0000-4000-8000-000000000002', 'key', 'submitted', 1380, false, 'pay_at_car', 'none',
    false, '{"plate": "AB-123-CD", "colour": "blue", "model": null}', '2027-01-05 09:00Z',
    '2027-01-05 09:15Z');

INSERT INTO order_lines (id, order_id, position, item_id, name_snapshot, unit_price_cents,
    age_restricted, qty, accepted_qty, packed)
VALUES ('00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000008', 0,
    '00000000-0000-4000-8000-000000000004', 'Bœuf séché', 690, false, 2, 2, false);

INSERT INTO order_events (order_id, kind, created_at)
VALUES ('00000000-0000-4000-8000-000000000008', 'submitted', '2027-01-05 09:00Z');
