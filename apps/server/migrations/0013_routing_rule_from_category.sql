-- Up Migration

-- The category that the rule's latest counted move took its item from.
ALTER TABLE routing_rules ADD COLUMN from_category_id uuid REFERENCES categories ON DELETE SET NULL;
CREATE INDEX routing_rules_from_category_index ON routing_rules (from_category_id);
