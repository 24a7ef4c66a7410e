/**
 * The tables of the read-only content database.
 *
 * Integer keys (`*_key`) are valid within one content version only. `lemma_id` and `slots.code` are
 * permanent. Each language has one range of `lemma_key`, which ascends with `frequency_rank`.
 */
export const CONTENT_SCHEMA = `
  CREATE TABLE content_meta (
    content_version INTEGER NOT NULL,
    built_at TEXT NOT NULL
  );

  CREATE TABLE lemmas (
    lemma_key INTEGER PRIMARY KEY,
    lemma_id TEXT NOT NULL UNIQUE,
    language TEXT NOT NULL,
    frequency_rank INTEGER NOT NULL,
    frequency_per_million REAL NOT NULL,
    headword TEXT NOT NULL,
    part_of_speech TEXT NOT NULL,
    gender TEXT,
    gloss TEXT NOT NULL,
    -- JSON: the English inflections from which each form's gloss is composed.
    gloss_inflections TEXT NOT NULL,
    -- The summed share of the inflected forms that are spelled like the headword, in the unit of
    -- forms.share_basis_points. They have no common card.
    citation_share_basis_points INTEGER NOT NULL,
    UNIQUE (language, frequency_rank)
  );

  -- The long columns, which only the lemma detail screen reads.
  CREATE TABLE lemma_details (
    lemma_key INTEGER PRIMARY KEY,
    citation_suffix TEXT,
    principal_parts TEXT NOT NULL, -- JSON
    ipa TEXT NOT NULL,
    audio_key TEXT,
    etymology TEXT, -- JSON
    definitions TEXT NOT NULL -- JSON
  );

  -- One row per feature combination of a deck. A noun's slot has the noun's gender as a feature
  -- but not in its code, so that correcting a gender changes no form id.
  CREATE TABLE slots (
    slot_key INTEGER PRIMARY KEY,
    language TEXT NOT NULL,
    deck TEXT NOT NULL,
    code TEXT NOT NULL,
    tense TEXT, mood TEXT, voice TEXT, person TEXT, "case" TEXT,
    number TEXT, gender TEXT, degree TEXT, variant TEXT
  );
  CREATE INDEX slots_by_deck ON slots (language, deck);
  CREATE INDEX slots_by_code ON slots (code);

  CREATE TABLE forms (
    lemma_key INTEGER NOT NULL,
    slot_key INTEGER NOT NULL,
    study_order INTEGER NOT NULL,
    text TEXT NOT NULL,
    alternatives TEXT, -- separated by "|"
    ending_index INTEGER,
    is_common INTEGER NOT NULL,
    -- The form's estimated share of its lemma's tokens, from 0 to 10,000. It is 0 for the forms in
    -- lemmas.citation_share_basis_points, so that coverage counts no form twice.
    share_basis_points INTEGER NOT NULL,
    PRIMARY KEY (lemma_key, slot_key)
  ) WITHOUT ROWID;

  -- Many lemmas have the same set of slots. A deck filter is evaluated once per distinct set, so
  -- that neither the queue nor a card count scans forms.
  CREATE TABLE slot_sets (
    form_scope TEXT NOT NULL,
    slot_key INTEGER NOT NULL,
    slot_set_key INTEGER NOT NULL,
    PRIMARY KEY (form_scope, slot_key, slot_set_key)
  ) WITHOUT ROWID;

  -- One row per lemma, deck and form scope ('common' or 'all') in which the lemma has a form.
  CREATE TABLE deck_lemmas (
    language TEXT NOT NULL,
    deck TEXT NOT NULL,
    form_scope TEXT NOT NULL,
    frequency_rank INTEGER NOT NULL,
    lemma_key INTEGER NOT NULL,
    slot_set_key INTEGER NOT NULL,
    form_count INTEGER NOT NULL,
    PRIMARY KEY (language, deck, form_scope, frequency_rank)
  ) WITHOUT ROWID;

  -- The search keys of headwords, of their transliterations and of the words of their glosses.
  CREATE TABLE search_terms (
    language TEXT NOT NULL,
    term TEXT NOT NULL,
    lemma_key INTEGER NOT NULL,
    PRIMARY KEY (language, term, lemma_key)
  ) WITHOUT ROWID;

  -- The search key of a form is a stem followed by an ending of the stem's ending set. Lemmas that
  -- inflect alike share their sets, so the index has far fewer rows than there are forms.
  CREATE TABLE search_stems (
    language TEXT NOT NULL,
    stem TEXT NOT NULL,
    lemma_key INTEGER NOT NULL,
    ending_set_key INTEGER NOT NULL,
    PRIMARY KEY (language, stem, lemma_key)
  ) WITHOUT ROWID;

  CREATE TABLE search_endings (
    ending_set_key INTEGER NOT NULL,
    ending TEXT NOT NULL,
    slot_key INTEGER NOT NULL,
    PRIMARY KEY (ending_set_key, ending, slot_key)
  ) WITHOUT ROWID;
`;
