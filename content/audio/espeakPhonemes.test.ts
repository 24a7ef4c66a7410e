import { convertToEspeakPhonemes } from './espeakPhonemes';

describe('convertToEspeakPhonemes', () => {
  it.each([
    ['ancient', 'psyː.kʰɛ̌ː', "[[psy:kh'E:]]"],
    ['ancient', 'hâi̯.ma', "[[h'aIma]]"],
    ['ancient', 'r̥ɛ̌ː.tɔːr', "[[R'E:tO:R]]"],
    ['modern', 'peˈðʝa', "[[peDJ^'a]]"],
    ['modern', 'ˈçe.ɾi', "[[C'eri]]"],
  ])('converts the %s transcription %s', (language, ipa, expected) => {
    expect(convertToEspeakPhonemes(ipa, language)).toBe(expected);
  });

  it('rejects a symbol that has no eSpeak name', () => {
    expect(() => convertToEspeakPhonemes('ʃa', 'modern')).toThrow('IPA "ʃa"');
  });
});
