UPDATE trips SET purge_at = ended_at + interval '30 days' WHERE ended_at IS NOT NULL;
--> statement-breakpoint
UPDATE parcels SET first_scan_at = (
  SELECT min(occurred_at) FROM tracking_events WHERE parcel_id = parcels.id AND kind NOT IN ('label_created', 'other')
) WHERE status NOT IN ('labeled', 'voided');
