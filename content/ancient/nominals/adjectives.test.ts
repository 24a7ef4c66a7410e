import { declineAdjective, declineDegree } from './adjectives';
import { listGenderForms } from './caseTable';

function declineWord(inflectionClass, nominative, stem = '') {
  return declineAdjective({ inflectionClass, nominative, stem, number: 'singular' });
}

function joinGenders(tables, grammaticalCase, number) {
  return listGenderForms(tables)
    .filter(({ features }) => features.case === grammaticalCase && features.number === number)
    .map((form) => [form.text, ...form.alternatives].join('/'))
    .join(' ');
}

it.each([
  ['ἀγαθός', 'σοφός', 'σοφός σοφή σοφόν'],
  ['ἄξιος', 'δίκαιος', 'δίκαιος δικαία δίκαιον'],
  ['ἄδικος', 'βάρβαρος', 'βάρβαρος βάρβαρος βάρβαρον'],
  ['ἀργυροῦς', 'σιδηροῦς', 'σιδηροῦς σιδηρᾶ σιδηροῦν'],
  ['ἵλεως', 'ῑ̔́λεως', 'ἵλεως ἵλεως ἵλεων'],
  ['εὐώδης', 'θηριώδης', 'θηριώδης θηριώδης θηριῶδες'],
  ['συνήθης', 'εὐήθης', 'εὐήθης εὐήθης εὔηθες'],
  ['εὐδαίμων', 'εὐδαίμων', 'εὐδαίμων εὐδαίμων εὔδαιμον'],
  ['μεγαλόφρων', 'ἐπιστήμων', 'ἐπιστήμων ἐπιστήμων ἐπιστῆμον'],
  ['ἡδύς', 'ταχύς', 'ταχύς ταχεῖα ταχύ'],
  ['ἥμισυς', 'θῆλυς', 'θῆλυς θήλεια θῆλυ'],
  ['μέλας', 'τάλᾱς', 'τάλας τάλαινα τάλαν'],
  ['χαρίεις', 'φωνήεις', 'φωνήεις φωνήεσσα φωνῆεν'],
  ['ἄκων', 'ᾱ̓́κων', 'ἄκων ἄκουσα ἆκον'],
  ['αὐτός', 'ἐκεῖνος', 'ἐκεῖνος ἐκείνη ἐκεῖνο'],
  ['τοιοῦτος', 'τοσοῦτος', 'τοσοῦτος τοσαύτη τοσοῦτον/τοσοῦτο'],
])('forms the three genders of an adjective like %s', (inflectionClass, nominative, expected) => {
  expect(joinGenders(declineWord(inflectionClass, nominative), 'nominative', 'singular')).toBe(
    expected,
  );
});

it.each([
  ['ἄξιος', 'ἀξίων ἀξίων ἀξίων'],
  ['ἡδύς', 'ἡδέων ἡδειῶν ἡδέων'],
  ['ἑκών', 'ἑκόντων ἑκουσῶν ἑκόντων'],
])('accents the genitive plural of %s', (nominative, expected) => {
  expect(joinGenders(declineWord(nominative, nominative), 'genitive', 'plural')).toBe(expected);
});

it.each([
  ['χρυσοῦς', 'χρυσοῦς χρυσῆ χρυσοῦν'],
  ['ἀργυροῦς', 'ἀργυροῦς ἀργυρᾶ ἀργυροῦν'],
  ['εὔνους', 'εὔνους εὔνους εὔνουν'],
])('uses the nominative of the contracted %s as its vocative', (nominative, expected) => {
  expect(joinGenders(declineWord(nominative, nominative), 'vocative', 'singular')).toBe(expected);
});

it('gives an adjective of one ending no neuter', () => {
  expect(joinGenders(declineWord('πένης', 'ἄπαις', 'ἄπαιδ'), 'accusative', 'singular')).toBe(
    'ἄπαιδα ἄπαιδα',
  );
});

it.each([
  ['εὔελπις', 'εὐέλπιδ', 'εὔελπιν εὔελπιν εὔελπι'],
  ['ἄρρην', 'ἄρρεν', 'ἄρρενα ἄρρενα ἄρρεν'],
])('uses the bare stem as the neuter of %s', (nominative, stem, expected) => {
  expect(joinGenders(declineWord(nominative, nominative, stem), 'accusative', 'singular')).toBe(
    expected,
  );
});

it.each([
  ['βελτῑ́ων', 'βελτίονα/βελτίω βελτίονα/βελτίω βέλτιον'],
  ['σοφώτερος', 'σοφώτερον σοφωτέραν σοφώτερον'],
  ['ἄριστος', 'ἄριστον ἀρίστην ἄριστον'],
])('declines %s in the class that its suffix shows', (nominative, expected) => {
  expect(joinGenders(declineDegree(nominative), 'accusative', 'singular')).toBe(expected);
});
