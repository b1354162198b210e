-- A payment that was in flight has taken its promo use already.
INSERT INTO promo_uses (code, user_id, count)
SELECT code, user_id, count(*) FROM (
  SELECT promo_code, user_id, id FROM trips WHERE status <> 'cancelled'
  UNION SELECT promo_code, user_id, checkout_id FROM orders
    WHERE status NOT IN ('cancelled', 'refunded') AND (status <> 'pending_payment' OR activity IS NOT NULL)
  UNION SELECT plan #>> '{detail,promoTaken}', user_id, subject_id FROM attempts
    WHERE status = 'running' AND procedure = 'book-trip'
) AS uses(code, user_id, subject_id) WHERE code IS NOT NULL GROUP BY code, user_id;
--> statement-breakpoint
-- A trip ends, by delivery or cancelling, when the carrier is asked for the last time.
UPDATE trips SET ended_at = coalesce(checked_at, created_at) WHERE status IN ('delivered', 'cancelled');
