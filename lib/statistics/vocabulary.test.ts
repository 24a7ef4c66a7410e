import { Grade } from '@/lib/scheduling/card';
import { createTestDevice, gradeForm, gradeForms } from '@/test/testDevice';

import { readVocabulary } from './vocabulary';

/** Gives θάλασσα 2% of all text, of which its headword is half and each other form a tenth, and και 3%. */
async function createDeviceWithRoundFrequencies() {
  const device = await createTestDevice();
  await device.services.connection.runScript(`
    UPDATE lemmas SET frequency_per_million = 30000 WHERE lemma_id = 'el-kai';
    UPDATE lemmas SET frequency_per_million = 20000, citation_share_basis_points = 5000
    WHERE lemma_id = 'el-thalassa';
    UPDATE forms SET share_basis_points = 1000 WHERE text IN ('θάλασσας', 'θαλασσών');
  `);
  return device;
}

it('counts the forms and words that have left learning', async () => {
  const device = await createTestDevice();
  await gradeForms(
    device,
    ['el-thalassa:gen.sg', 'el-thalassa:gen.pl', 'el-kai:base', 'grc-kai:base'],
    Grade.Easy,
  );
  await gradeForm(device, 'el-na:base', Grade.Good);

  expect(await readVocabulary(device.database, 'modern')).toMatchObject({
    learnedFormCount: 3,
    learnedLemmaCount: 2,
  });
});

it('still counts a form that has lapsed', async () => {
  const device = await createTestDevice();
  await gradeForm(device, 'el-kai:base', Grade.Easy);
  await gradeForm(device, 'el-kai:base', Grade.Again);

  expect((await readVocabulary(device.database, 'modern')).learnedFormCount).toBe(1);
});

it.each([
  ['a learned uninflected word', ['el-kai:base'], Grade.Easy, 0.03],
  ['an uninflected word in learning', ['el-kai:base'], Grade.Good, 0],
  ['the headword of a started lemma', ['el-thalassa:gen.sg'], Grade.Good, 0.01],
  [
    'two learned forms and their headword',
    ['el-thalassa:gen.sg', 'el-thalassa:gen.pl'],
    Grade.Easy,
    0.014,
  ],
])('estimates the text coverage of %s', async (_, formIds, grade, expected) => {
  const device = await createDeviceWithRoundFrequencies();
  await gradeForms(device, formIds, grade);

  expect((await readVocabulary(device.database, 'modern')).textCoverage).toBeCloseTo(expected, 6);
});
