export const CREATE_REVIEW_TOTALS = `
  -- Running totals of the review logs per quarter hour (900,000 ms), so that the streak and the
  -- charts read no log. A study day consists of whole quarter hours in every time zone.
  CREATE TABLE review_totals (
    language TEXT NOT NULL,
    start_time INTEGER NOT NULL,
    review_count INTEGER NOT NULL,
    new_count INTEGER NOT NULL,
    missed_count INTEGER NOT NULL,
    retention_review_count INTEGER NOT NULL,
    lapse_count INTEGER NOT NULL,
    PRIMARY KEY (language, start_time)
  ) WITHOUT ROWID;

  -- Grade 1 is Again.
  INSERT INTO review_totals
  SELECT language, reviewed_at / 900000 * 900000 AS start_time, count(*),
    sum(previous_state = 'new'), sum(grade = 1),
    sum(previous_state = 'review'), sum(previous_state = 'review' AND grade = 1)
  FROM review_logs GROUP BY language, start_time;

  CREATE TRIGGER add_inserted_log AFTER INSERT ON review_logs BEGIN
    INSERT INTO review_totals VALUES (
      new.language, new.reviewed_at / 900000 * 900000, 1,
      new.previous_state = 'new', new.grade = 1,
      new.previous_state = 'review', new.previous_state = 'review' AND new.grade = 1
    ) ON CONFLICT DO UPDATE SET
      review_count = review_count + 1,
      new_count = new_count + excluded.new_count,
      missed_count = missed_count + excluded.missed_count,
      retention_review_count = retention_review_count + excluded.retention_review_count,
      lapse_count = lapse_count + excluded.lapse_count;
  END;

  CREATE TRIGGER subtract_deleted_log AFTER DELETE ON review_logs BEGIN
    UPDATE review_totals SET
      review_count = review_count - 1,
      new_count = new_count - (old.previous_state = 'new'),
      missed_count = missed_count - (old.grade = 1),
      retention_review_count = retention_review_count - (old.previous_state = 'review'),
      lapse_count = lapse_count - (old.previous_state = 'review' AND old.grade = 1)
    WHERE language = old.language AND start_time = old.reviewed_at / 900000 * 900000;
  END;
`;
