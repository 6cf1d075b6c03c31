-- Written by hand: Drizzle's tables cannot declare triggers.

-- Gives the catalogue a new revision, once per transaction. The triggers wait for the commit,
-- so that editors hold this one row for a moment only.
CREATE FUNCTION revise_catalogue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO catalogue_revision AS stored (revision) VALUES (concat(txid_current(), ' ', now()))
  ON CONFLICT (single) DO UPDATE SET revision = excluded.revision
  WHERE stored.revision <> excluded.revision;
  RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  listed text;
BEGIN
  FOREACH listed IN ARRAY
    ARRAY['content_items', 'breath_patterns', 'recipes', 'trainers', 'affirmations']
  LOOP
    EXECUTE format(
      'CREATE CONSTRAINT TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON %I
       DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_catalogue()',
      listed);
  END LOOP;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER revise_catalogue AFTER UPDATE OF status ON assets
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
WHEN (NEW.kind = 'cover' AND (OLD.status = 'ready') <> (NEW.status = 'ready'))
EXECUTE FUNCTION revise_catalogue();
--> statement-breakpoint

-- Adds a completed session's day to its member's runs. Days that touch merge into one range.
CREATE FUNCTION record_completed_day() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO completed_days AS stored (user_id, days)
  VALUES (NEW.user_id, datemultirange(daterange(NEW.local_date, NEW.local_date, '[]')))
  ON CONFLICT (user_id) DO UPDATE SET days = stored.days + excluded.days
  WHERE NOT stored.days @> excluded.days;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_completed_day AFTER INSERT OR UPDATE ON sessions
FOR EACH ROW WHEN (NEW.completed) EXECUTE FUNCTION record_completed_day();
