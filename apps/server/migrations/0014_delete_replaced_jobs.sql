-- Up Migration

-- delete_expired_data replaces these hourly jobs. Without a handler, a waiting one would stay forever.
SELECT FROM graphile_worker.complete_jobs(ARRAY(
  SELECT id FROM graphile_worker.jobs
  WHERE task_identifier IN (
    'delete_expired_credentials',
    'delete_expired_invites',
    'delete_expired_notifications',
    'delete_expired_pairing_codes',
    'delete_expired_sign_ins'
  )
));
