interface Credit {
  name: string;
  /** What Deltos uses the source for, who made it, and its license. */
  attribution: string;
}

export const CREDIT_GROUPS: { title: string; credits: Credit[] }[] = [
  {
    title: 'Dictionaries',
    credits: [
      {
        name: 'Liddell–Scott–Jones (LSJ)',
        attribution:
          'Ancient definitions, abridged. Perseus Digital Library (Tufts University) and Helma Dik (Logeion). CC BY-SA 4.0.',
      },
      {
        name: 'English Wiktionary',
        attribution:
          'Modern definitions, abridged; etymologies, inflection classes and pronunciations. Wiktionary contributors, through kaikki.org and WikiPron. CC BY-SA 4.0.',
      },
      {
        name: 'Greek Wiktionary',
        attribution:
          'Modern etymologies and reference paradigms. Wiktionary contributors, through GFOSS and Open Greek. CC BY-SA.',
      },
      {
        name: 'Deltos lexicon',
        attribution:
          'Stems, classes and English glosses. The glosses are model-written and checked against the dictionaries. CC BY-SA 4.0.',
      },
    ],
  },
  {
    title: 'Word frequencies',
    credits: [
      {
        name: 'GLAUx',
        attribution: 'Ancient word and form counts. Alek Keersmaekers. CC BY-SA 4.0.',
      },
      {
        name: 'FrequencyWords',
        attribution: 'Modern word counts from OpenSubtitles. Hermit Dave. CC BY-SA 4.0.',
      },
      { name: 'wordfreq', attribution: 'Modern word frequencies. Robyn Speer. CC BY-SA 4.0.' },
    ],
  },
  {
    title: 'Used to establish and check the forms',
    credits: [
      { name: 'Morpheus', attribution: 'Ancient stems. Perseus Digital Library. CC BY-SA 3.0 US.' },
      {
        name: 'Middle Liddell and short definitions',
        attribution: 'Perseus Digital Library and Helma Dik. Consulted, not included.',
      },
      { name: 'greek-inflexion', attribution: 'Textbook paradigms. James Tauber. MIT License.' },
      {
        name: 'attic-greek-game',
        attribution:
          'Paradigms and core vocabulary from Wiktionary and Dickinson College Commentaries. CC BY-SA 4.0.',
      },
      { name: 'UniMorph', attribution: 'Ancient paradigms. The UniMorph project. CC BY-SA 3.0.' },
      {
        name: 'dictionary-el',
        attribution: 'Modern spellings. MPL 1.1, LGPL or GPL. Consulted, not included.',
      },
      { name: 'FreeDict Greek–English', attribution: 'CC BY-SA 3.0. Consulted, not included.' },
    ],
  },
  {
    title: 'Sound and design',
    credits: [
      {
        name: 'Synthesized audio',
        attribution:
          'The pronunciations are synthesized with eSpeak NG (GPL 3.0), not recorded by speakers. Modern cards are read by your device’s Greek voice.',
      },
      { name: 'Noto Serif', attribution: 'The Noto Project Authors. SIL Open Font License 1.1.' },
      { name: 'Lucide icons', attribution: 'Lucide contributors. ISC License.' },
      {
        name: 'FSRS-6 scheduling',
        attribution: 'ts-fsrs, by Open Spaced Repetition. MIT License.',
      },
    ],
  },
];
