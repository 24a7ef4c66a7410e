export const CREATE_INITIAL_SCHEMA = `
  CREATE TABLE cards (
    form_id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('new', 'learning', 'review', 'relearning')),
    due INTEGER NOT NULL,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    learning_steps INTEGER NOT NULL,
    last_review INTEGER,
    updated_at INTEGER NOT NULL,
    -- Identifies the review logs that this state reflects.
    log_checksum INTEGER NOT NULL DEFAULT 0,

    -- Parsed from form_id.
    language TEXT NOT NULL,
    lemma_id TEXT NOT NULL,
    slot_code TEXT NOT NULL,

    -- Copied from the installed content and never synced. Null if the content lacks form_id.
    lemma_key INTEGER,
    slot_key INTEGER,
    deck TEXT,
    frequency_rank INTEGER,
    is_common INTEGER,
    share_basis_points INTEGER,
    is_archived INTEGER GENERATED ALWAYS AS (lemma_key IS NULL)
  );
  CREATE INDEX cards_by_due
    ON cards (language, due, frequency_rank, state, deck, slot_key, lemma_key);
  CREATE INDEX cards_by_lemma ON cards (lemma_key, slot_key, state, is_common);

  -- Running totals of the started, unarchived cards, so that the queue and Progress read one row
  -- per lemma and deck instead of every card. A card is inserted archived and linked by an UPDATE.
  CREATE TABLE card_totals (
    language TEXT NOT NULL,
    lemma_key INTEGER NOT NULL,
    deck TEXT NOT NULL,
    started_count INTEGER NOT NULL,
    started_common_count INTEGER NOT NULL,
    learned_count INTEGER NOT NULL,
    learned_basis_points INTEGER NOT NULL,
    PRIMARY KEY (language, lemma_key, deck)
  ) WITHOUT ROWID;

  CREATE TRIGGER subtract_deleted_card BEFORE DELETE ON cards
  WHEN old.lemma_key IS NOT NULL AND old.state != 'new' BEGIN
    UPDATE card_totals SET
      started_count = started_count - 1,
      started_common_count = started_common_count - old.is_common,
      learned_count = learned_count - (old.state != 'learning'),
      learned_basis_points = learned_basis_points - (old.state != 'learning') * old.share_basis_points
    WHERE (language, lemma_key, deck) = (old.language, old.lemma_key, old.deck);
  END;

  CREATE TRIGGER subtract_updated_card BEFORE UPDATE ON cards
  WHEN old.lemma_key IS NOT NULL AND old.state != 'new' BEGIN
    UPDATE card_totals SET
      started_count = started_count - 1,
      started_common_count = started_common_count - old.is_common,
      learned_count = learned_count - (old.state != 'learning'),
      learned_basis_points = learned_basis_points - (old.state != 'learning') * old.share_basis_points
    WHERE (language, lemma_key, deck) = (old.language, old.lemma_key, old.deck);
  END;

  CREATE TRIGGER add_updated_card AFTER UPDATE ON cards
  WHEN new.lemma_key IS NOT NULL AND new.state != 'new' BEGIN
    INSERT INTO card_totals VALUES (
      new.language, new.lemma_key, new.deck, 1, new.is_common,
      new.state != 'learning', (new.state != 'learning') * new.share_basis_points
    ) ON CONFLICT DO UPDATE SET
      started_count = started_count + 1,
      started_common_count = started_common_count + excluded.started_common_count,
      learned_count = learned_count + excluded.learned_count,
      learned_basis_points = learned_basis_points + excluded.learned_basis_points;
  END;

  CREATE TABLE review_logs (
    id TEXT PRIMARY KEY,
    form_id TEXT NOT NULL,
    language TEXT NOT NULL,
    grade INTEGER NOT NULL CHECK (grade BETWEEN 1 AND 4),
    mode TEXT NOT NULL CHECK (mode IN ('flash', 'type')),
    typed TEXT,
    reviewed_at INTEGER NOT NULL,
    elapsed_days REAL NOT NULL,
    scheduled_days REAL NOT NULL,
    previous_state TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE INDEX review_logs_by_form ON review_logs (form_id);
  CREATE INDEX review_logs_by_time ON review_logs (language, reviewed_at, previous_state, grade);

  -- An undone review. Its row in review_logs is deleted, and is not accepted from another device.
  CREATE TABLE review_log_tombstones (
    log_id TEXT PRIMARY KEY,
    form_id TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE suspensions (
    lemma_id TEXT PRIMARY KEY,
    is_suspended INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  -- A setting or filter that still has its default has no row. Values are JSON.
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE TABLE deck_filters (
    language TEXT NOT NULL,
    deck TEXT NOT NULL,
    value TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (language, deck)
  );

  -- Records that await a push. Editing a queued record gives it a new sequence_number.
  CREATE TABLE sync_outbox (
    sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
    record_type TEXT NOT NULL,
    record_key TEXT NOT NULL,
    UNIQUE (record_type, record_key)
  );

  -- Cards to compare with their review logs after the next completed pull.
  CREATE TABLE unverified_cards (form_id TEXT PRIMARY KEY) WITHOUT ROWID;

  -- Values that belong to this device, such as the name of the installed content file.
  CREATE TABLE device_state (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
  `;
