export const CREATE_LEMMA_TOTALS = `
  DROP TRIGGER subtract_deleted_card;
  DROP TRIGGER subtract_updated_card;
  DROP TRIGGER add_updated_card;
  DROP TABLE card_totals;

  -- Running totals of the started, unarchived cards, so that the queue and Progress read one row
  -- per lemma instead of every card. The participle counts are included in the two before them.
  CREATE TABLE lemma_totals (
    lemma_key INTEGER PRIMARY KEY,
    started_count INTEGER NOT NULL,
    started_common_count INTEGER NOT NULL,
    started_participle_count INTEGER NOT NULL,
    started_common_participle_count INTEGER NOT NULL,
    learned_count INTEGER NOT NULL,
    learned_basis_points INTEGER NOT NULL
  );

  -- SQLite has no procedures. Inserting a row here adds a card to lemma_totals if delta is 1, and
  -- subtracts it if delta is -1.
  CREATE VIEW card_changes (delta, lemma_key, deck, state, is_common, share_basis_points)
    AS SELECT NULL, NULL, NULL, NULL, NULL, NULL;

  CREATE TRIGGER apply_card_change INSTEAD OF INSERT ON card_changes
  WHEN new.lemma_key IS NOT NULL AND new.state != 'new' BEGIN
    INSERT INTO lemma_totals VALUES (
      new.lemma_key,
      new.delta,
      new.delta * new.is_common,
      new.delta * (new.deck = 'participle'),
      new.delta * (new.deck = 'participle') * new.is_common,
      new.delta * (new.state != 'learning'),
      new.delta * (new.state != 'learning') * new.share_basis_points
    ) ON CONFLICT DO UPDATE SET
      started_count = started_count + excluded.started_count,
      started_common_count = started_common_count + excluded.started_common_count,
      started_participle_count = started_participle_count + excluded.started_participle_count,
      started_common_participle_count =
        started_common_participle_count + excluded.started_common_participle_count,
      learned_count = learned_count + excluded.learned_count,
      learned_basis_points = learned_basis_points + excluded.learned_basis_points;
  END;

  INSERT INTO card_changes SELECT 1, lemma_key, deck, state, is_common, share_basis_points FROM cards;

  CREATE TRIGGER subtract_deleted_card AFTER DELETE ON cards BEGIN
    INSERT INTO card_changes VALUES
      (-1, old.lemma_key, old.deck, old.state, old.is_common, old.share_basis_points);
  END;

  -- A card is inserted archived and linked by an UPDATE, so an INSERT needs no trigger.
  CREATE TRIGGER recount_updated_card AFTER UPDATE ON cards BEGIN
    INSERT INTO card_changes VALUES
      (-1, old.lemma_key, old.deck, old.state, old.is_common, old.share_basis_points),
      (1, new.lemma_key, new.deck, new.state, new.is_common, new.share_basis_points);
  END;
`;
