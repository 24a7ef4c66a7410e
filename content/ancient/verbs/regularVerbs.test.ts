import { conjugateSystem } from './conjugate';
import { deriveRegularParts } from './regularVerbs';

function spellPrincipalParts(present) {
  const verbs = [{ preverbs: [], parts: deriveRegularParts(present) }];
  const systemCodes = ['fut.act', 'aor.act', 'perf.act', 'perf.mp', 'aor.pass'];
  return systemCodes.map((code) => conjugateSystem(verbs, code)[0].text).join(' ');
}

describe('deriveRegularParts', () => {
  it.each([
    ['παιδεύω', 'παιδεύσω ἐπαίδευσα πεπαίδευκα πεπαίδευμαι ἐπαιδεύθην'],
    ['τῑμάω', 'τιμήσω ἐτίμησα τετίμηκα τετίμημαι ἐτιμήθην'],
    ['θηράω', 'θηράσω ἐθήρασα τεθήρακα τεθήραμαι ἐθηράθην'],
    ['οἰκέω', 'οἰκήσω ᾤκησα ᾤκηκα ᾤκημαι ᾠκήθην'],
    ['ζημιόω', 'ζημιώσω ἐζημίωσα ἐζημίωκα ἐζημίωμαι ἐζημιώθην'],
    ['νομίζω', 'νομιῶ ἐνόμισα νενόμικα νενόμισμαι ἐνομίσθην'],
    ['δανείζω', 'δανείσω ἐδάνεισα δεδάνεικα δεδάνεισμαι ἐδανείσθην'],
    ['φυλάττω', 'φυλάξω ἐφύλαξα πεφύλαχα πεφύλαγμαι ἐφυλάχθην'],
    ['σκήπτω', 'σκήψω ἔσκηψα ἔσκηφα ἔσκημμαι ἐσκήφθην'],
    ['σημαίνω', 'σημανῶ ἐσήμηνα σεσήμαγκα σεσήμασμαι ἐσημάνθην'],
    ['μιαίνω', 'μιανῶ ἐμίανα μεμίαγκα μεμίασμαι ἐμιάνθην'],
    ['ῥαίνω', 'ῥανῶ ἔρρανα ἔρραγκα ἔρρασμαι ἐρράνθην'],
  ])('derives the parts of %s', (present, expected) => {
    expect(spellPrincipalParts(present)).toBe(expected);
  });

  it('accepts σσ for ττ', () => {
    expect(deriveRegularParts('φυλάττω').present).toEqual(['φυλάττω', 'φυλάσσω']);
  });

  it('rejects a present of no regular class', () => {
    expect(() => deriveRegularParts('στέλλω')).toThrow('base verb "στέλλω" is not regular');
  });
});
