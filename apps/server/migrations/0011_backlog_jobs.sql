-- Up Migration

-- Jobs that wait to enter graphile-worker's queue; see jobs/backlog.ts.
CREATE TABLE backlog_jobs (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  payload json NOT NULL,
  max_attempts integer NOT NULL,
  priority integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX backlog_jobs_priority_index ON backlog_jobs (priority, id);
