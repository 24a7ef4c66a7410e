import { orderStudyForms } from './orderStudyForms';

const createForm = (text, features) => ({ text, features, alternatives: [], endingIndex: null });

const FORMS = [
  createForm('δῶρον', { case: 'nominative' }),
  createForm('δώρου', { case: 'genitive' }),
  createForm('δώρῳ', { case: 'dative' }),
  createForm('δῶρον', { case: 'accusative' }),
];
const WEIGHTS = { nominative: 3, genitive: 2, dative: 1, accusative: 4 };
const OPTIONS = {
  headword: 'δῶρον',
  getWeight: (form) => WEIGHTS[form.features.case],
  commonCount: 1,
  citationFeatures: { case: 'nominative' },
};

const listCommonTexts = (forms) => forms.filter((form) => form.isCommon).map((form) => form.text);

describe('orderStudyForms', () => {
  it('puts common forms first, the others by weight and the citation form last', () => {
    const cases = orderStudyForms(FORMS, OPTIONS).map((form) => form.features.case);

    expect(cases).toEqual(['genitive', 'accusative', 'dative', 'nominative']);
  });

  it('makes no form that is spelled like the headword common', () => {
    const forms = orderStudyForms(FORMS, { ...OPTIONS, commonCount: 4 });

    expect(listCommonTexts(forms)).toEqual(['δώρου', 'δώρῳ']);
  });

  it('does not make the headword common after a particle', () => {
    const forms = [
      createForm('θα γράφω', { tense: 'futureContinuous' }),
      createForm('θα γράψω', { tense: 'future' }),
    ];
    const options = {
      headword: 'γράφω',
      getWeight: () => 1,
      commonCount: 2,
      citationFeatures: null,
    };

    expect(listCommonTexts(orderStudyForms(forms, options))).toEqual(['θα γράψω']);
  });

  it('adds the forms that isAlwaysCommon selects', () => {
    const isAlwaysCommon = (form) => form.features.case === 'dative';

    const forms = orderStudyForms(FORMS, { ...OPTIONS, isAlwaysCommon });

    expect(listCommonTexts(forms)).toEqual(['δώρου', 'δώρῳ']);
  });

  it('normalizes the weights to shares', () => {
    expect(orderStudyForms(FORMS, OPTIONS).map((form) => form.share)).toEqual([0.2, 0.4, 0.1, 0.3]);
  });

  it('makes the one form of an uninflected word common', () => {
    const options = { headword: 'καί', getWeight: () => 0, commonCount: 0, citationFeatures: {} };

    const [form] = orderStudyForms([createForm('καί', {})], options);

    expect(form).toMatchObject({ isCommon: true, isCitation: false, share: 1 });
  });
});
