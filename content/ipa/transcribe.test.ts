import { transcribeToIpa } from './transcribe';

describe('Classical Attic', () => {
  it.each([
    ['a short vowel with high pitch', 'λόγος', 'ló.ɡos'],
    ['a marked long vowel, an aspirate and rising pitch', 'ψῡχή', 'psyː.kʰɛ̌ː'],
    ['a rough breathing and a falling diphthong', 'αἷμα', 'hâi̯.ma'],
    ['ει as a long vowel', 'εἰμί', 'eː.mí'],
    ['ζ and an iota subscript', 'ζῷον', 'zdɔ̂ːi̯.on'],
    ['a voiceless initial ρ', 'ῥήτωρ', 'r̥ɛ̌ː.tɔːr'],
    ['a nasal γ', 'ἄγγελος', 'áŋ.ɡe.los'],
    ['the length that a circumflex implies', 'πρᾶγμα', 'prâːŋ.ma'],
    ['a voiced σ', 'κόσμος', 'kóz.mos'],
    ['a hiatus', 'προΐημι', 'pro.í.ɛː.mi'],
    ['a stop and a liquid in one onset', 'πατρίς', 'pa.trís'],
  ])('transcribes %s', (_rule, spelling, expected) => {
    expect(transcribeToIpa(spelling, 'ancient')).toBe(expected);
  });
});

describe('Standard Modern', () => {
  it.each([
    ['stress', 'γράφω', 'ˈɣɾa.fo'],
    ['a palatalized velar', 'χέρι', 'ˈçe.ɾi'],
    ['a hiatus', 'σχολείο', 'sxoˈli.o'],
    ['a glide after a voiced consonant', 'παιδι\u032Fά', 'peˈðʝa'],
    ['a glide after a voiceless consonant', 'ποι\u032Fος', 'pços'],
    ['a glide after λ', 'δουλει\u032Fά', 'ðuˈʎa'],
    ['a glide after μ', 'ζημι\u032Fά', 'ziˈmɲa'],
    ['a voiceless αυ', 'αυτός', 'aˈftos'],
    ['a voiced ευ', 'δουλεύω', 'ðuˈle.vo'],
    ['an initial voiced stop', 'μπορώ', 'boˈɾo'],
    ['a medial voiced stop', 'άγγελος', 'ˈaŋ.ɟe.los'],
    ['a double consonant', 'θάλασσα', 'ˈθa.la.sa'],
    ['a voiced σ', 'κόσμος', 'ˈko.zmos'],
    ['a voiced αυ before σμ', 'έναυσμα', 'ˈe.nav.zma'],
    ['a fricative γγ', 'συγγραφέας', 'siŋ.ɣɾaˈfe.as'],
    ['an affricate', 'κορίτσι', 'koˈɾi.t͡si'],
    ['a diaeresis', 'προϊόν', 'pɾo.iˈon'],
  ])('transcribes %s', (_rule, spelling, expected) => {
    expect(transcribeToIpa(spelling, 'modern')).toBe(expected);
  });
});

it('rejects a letter that is not Greek', () => {
  expect(() => transcribeToIpa('λόγoς', 'ancient')).toThrow('the letter "o"');
});
