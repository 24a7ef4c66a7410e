import {
  answerCards,
  fillField,
  pressButton,
  pressControl,
  scrollToText,
  type Step,
} from '../steps';

interface ScreenState {
  url: string;
  steps?: Step[];
  /** Text that is visible once the state is reached. */
  text: string;
  /** How many console errors the state causes on purpose. */
  errorCount?: number;
}

const VERB_CARD = '/review?due=el-grafo:aor.ind.act.3.pl';
const MEANING_CARD = '/review?activeLang=ancient&due=grc-pros:base';
const LONGEST_WORD_CARD =
  '/review?activeLang=ancient&due=grc-katapseudomartureo:aor.ptcp.mid.dat.pl.m';
const ANCIENT_TYPING = '/review?mode=type&activeLang=ancient&due=grc-hieros:dat.sg.f';
const MODERN_TYPING = '/review?mode=type&due=el-grafo:fut.ind.act.3.pl';
const ANCIENT_LEXICON = '/lexicon?activeLang=ancient';

const showAnswer = pressButton('Show answer');
const turnReminderOn = pressControl('switch', 'Daily reminder');
const scrollToSync = scrollToText('Reset progress');
const checkAnswer = (text: string): Step[] => [
  fillField('Your answer', text),
  pressButton('Check'),
];
const searchFor = (query: string): Step[] => [fillField('Search the lexicon', query)];
const selectChips = (...labels: string[]): Step[] =>
  labels.map((label) => pressControl('checkbox', label));

export const SCREEN_STATES: Record<string, ScreenState> = {
  'startup-installing': { url: '/?install=stalled', text: 'Preparing words… 100%' },
  'startup-failed': { url: '/?install=failed', text: "Couldn't prepare words" },
  'startup-rebuild-failed': { url: '/?install=rebuildFailed', text: 'Continue with' },
  'startup-corrupt-database': { url: '/?storage=corrupt', text: "Couldn't open your progress" },

  'study-first-use': { url: '/?newPerDay=20', text: 'How it works' },
  'study-waiting': { url: '/?history=month', text: 'Your weakest spot' },
  'study-caught-up': { url: '/?history=day&activeLang=ancient', text: 'Reviews today' },
  'study-decks-off': { url: '/?decks=off', text: 'All decks are off' },
  'study-paused': { url: '/?newPerDay=0', text: 'New cards are paused' },
  'study-loading': { url: '/?storage=stalled', text: 'Ancient' },
  'study-error': { url: '/?storage=unreadable', text: "Couldn't load this" },

  'review-front': { url: VERB_CARD, text: 'Tap to reveal' },
  'review-new-card': { url: '/review?activeLang=ancient', text: 'Tap to reveal' },
  'review-answer': { url: VERB_CARD, steps: [showAnswer], text: 'έγραψαν' },
  'review-meaning': { url: MEANING_CARD, steps: [showAnswer], text: 'Again' },
  'review-longest-word': { url: LONGEST_WORD_CARD, steps: [showAnswer], text: 'Again' },
  'review-longest-gloss': {
    url: '/review?due=el-evrovouleftis:gen.pl',
    steps: [showAnswer],
    text: 'Again',
  },
  'review-save-error': {
    url: `${VERB_CARD}&storage=full`,
    steps: [answerCards('Good')],
    text: "Couldn't save",
  },
  'review-end': {
    url: '/review?activeLang=ancient&newPerDay=0&due=grc-hieros:dat.sg.f,grc-lego:aor.ind.pass.3.sg,grc-polis:gen.sg',
    steps: [answerCards('Again', 2), answerCards('Good', 3)],
    text: 'Session complete',
  },
  'review-most-spellings': {
    url: '/review?activeLang=ancient&due=grc-sunkleio:perf.opt.mp.1.pl',
    steps: [showAnswer],
    text: 'also',
  },
  'review-empty': { url: '/review?newPerDay=0', text: 'Nothing to study' },

  'typing-ancient': {
    url: ANCIENT_TYPING,
    steps: ['ι', 'Rough breathing', 'ε', 'ρ', 'α', 'Circumflex'].map(pressButton),
    text: 'Check',
  },
  'typing-modern': {
    url: MODERN_TYPING,
    steps: ['γ', 'ρ', 'α', 'Accent'].map(pressButton),
    text: 'Check',
  },
  'typing-system-keyboard': {
    url: ANCIENT_TYPING,
    steps: [pressButton('Use the system keyboard')],
    text: 'Check',
  },
  'typing-correct': { url: MODERN_TYPING, steps: checkAnswer('γράψουν'), text: 'Correct' },
  'typing-wrong-breathing': {
    url: ANCIENT_TYPING,
    steps: checkAnswer('ἰερᾷ'),
    text: 'rough breathing',
  },
  'typing-other-form': { url: ANCIENT_TYPING, steps: checkAnswer('ἱερᾶς'), text: "That's the" },
  'typing-blank': { url: ANCIENT_TYPING, steps: checkAnswer(''), text: 'Again' },
  'typing-not-greek': { url: ANCIENT_TYPING, steps: checkAnswer('hiera'), text: 'Greek letters' },
  'typing-longest-word': {
    url: `${LONGEST_WORD_CARD}&mode=type`,
    steps: checkAnswer('καταψευδωμαρτυρισαμενοις'),
    text: 'Again',
  },

  decks: { url: '/decks?history=month&activeLang=ancient', text: 'Participles' },
  'deck-filter': {
    url: '/deck/verb?activeLang=ancient',
    steps: selectChips('Aorist', 'Indicative'),
    text: 'cards from',
  },
  'deck-filter-no-match': {
    url: '/deck/verb?activeLang=modern',
    steps: selectChips('Future perfect'),
    text: 'Use all forms',
  },

  lexicon: { url: '/lexicon?activeLang=modern', text: 'είμαι' },
  'lexicon-search': { url: ANCIENT_LEXICON, steps: searchFor('ελεγ'), text: 'refute' },
  'lexicon-from-rank': { url: ANCIENT_LEXICON, steps: searchFor('9995'), text: '#10,000' },
  'lexicon-no-match': { url: ANCIENT_LEXICON, steps: searchFor('ξξξ'), text: 'No match' },
  'lexicon-other-language': {
    url: ANCIENT_LEXICON,
    steps: searchFor('τηλέφωνο'),
    text: 'Switch to Modern',
  },
  'lemma-noun': { url: '/lemma/grc-logos?history=month', text: 'Definitions' },
  'lemma-verb': { url: '/lemma/grc-phero?activeLang=ancient', text: 'Principal parts' },
  'lemma-suspended': {
    url: '/lemma/el-grafo?activeLang=modern',
    steps: [pressButton('Suspend cards')],
    text: 'Unsuspend',
  },
  'lemma-longest-word': {
    url: '/lemma/el-aftokinitoviomichania?activeLang=modern',
    text: 'Definitions',
  },
  'lemma-unknown': { url: '/lemma/unknown?activeLang=modern', text: 'not found' },
  'grid-verb': {
    url: '/grid/grc-lego?history=month&marked=pres.ind.act.2.sg',
    text: 'Present indicative',
  },
  'grid-participle': {
    url: '/grid/grc-luo?activeLang=ancient&marked=aor.ptcp.pass.gen.sg.f',
    text: 'loosened',
  },
  'grid-modern-verb': { url: '/grid/el-grafo?activeLang=modern', text: 'γράφεις' },
  'grid-noun': { url: '/grid/grc-polis?history=month', text: 'πόλεως' },
  'grid-adjective': {
    url: '/grid/el-kalos?history=month&marked=gen.sg.f',
    text: 'of the good one',
  },
  'grid-pronoun': { url: '/grid/grc-ego?activeLang=ancient', text: 'ἐμοί' },
  'grid-uninflected': { url: '/grid/el-kai?activeLang=modern', text: 'One form only' },

  'progress-empty': { url: '/progress?activeLang=modern', text: 'No progress yet' },
  'progress-day': {
    url: '/progress?history=day',
    steps: [pressControl('radio', 'Week')],
    text: 'Weak spots',
  },
  'progress-month': { url: '/progress?history=month', text: 'Weak spots' },
  'progress-years': {
    url: '/progress?history=years&activeLang=ancient',
    steps: [pressControl('radio', 'Year')],
    text: 'Weak spots',
  },
  'progress-forecast': {
    url: '/progress?history=month',
    steps: [scrollToText('Text coverage')],
    text: 'Coming up',
  },

  settings: { url: '/settings?sync=on', text: 'Answering' },
  'settings-synced': {
    url: '/settings?sync=on',
    steps: [turnReminderOn, scrollToSync],
    text: 'Synced just now',
  },
  'settings-syncing': {
    url: '/settings?sync=slow&history=month',
    steps: [scrollToSync],
    text: 'Syncing',
  },
  'settings-sync-waiting': {
    url: '/settings?sync=refuse&mode=type',
    steps: [scrollToSync],
    text: 'waiting',
  },
  'settings-denied': {
    url: '/settings?sync=off&notifications=denied',
    steps: [turnReminderOn, scrollToSync],
    text: 'Notifications off',
  },
  'settings-save-error': {
    url: '/settings?storage=full',
    steps: [pressControl('radio', 'Typing')],
    text: "Couldn't save",
  },
  'settings-diacritics': { url: '/diacritics?activeLang=ancient', text: 'Ignore accents' },
  'settings-reset': {
    url: '/reset?sync=on&history=day',
    steps: [fillField('Type RESET to confirm', 'RESET')],
    text: 'all your synced',
  },
  'settings-reset-done': {
    url: '/reset?sync=off&history=day',
    steps: [fillField('Type RESET to confirm', 'RESET'), pressButton('Reset on this device')],
    text: 'Progress reset',
  },
  about: { url: '/about?activeLang=modern', text: 'collects no data' },

  'not-found': { url: '/nowhere?activeLang=modern', text: 'Page not found' },
  crash: {
    url: '/settings?timePicker=broken',
    steps: [turnReminderOn],
    text: 'Something went wrong',
    errorCount: 1,
  },
};
