import { convertToEspeakPhonemes } from './espeakPhonemes';
import { packClips } from './packClips';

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

describe('packClips', () => {
  it('keys each clip by its byte range in the pack', () => {
    const pack = packClips([
      { lemmaId: 'el-na', mp3: Uint8Array.of(1, 2, 3) },
      { lemmaId: 'el-kai', mp3: Uint8Array.of(4, 5) },
    ]);

    expect([...pack.bytes]).toEqual([1, 2, 3, 4, 5]);
    expect(Object.fromEntries(pack.audioKeysByLemmaId)).toEqual({
      'el-na': '0-3',
      'el-kai': '3-2',
    });
  });
});
