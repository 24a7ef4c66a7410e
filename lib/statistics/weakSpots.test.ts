import { repeatForm } from '@/test/reviewHistory';
import { createTestDevice } from '@/test/testDevice';

import { readTopicAccuracies } from './weakSpots';

it('groups by tense and voice, by mood, and by case and number, weakest first', async () => {
  const device = await createTestDevice();
  await repeatForm(device, 'el-grafo:aor.ind.pass.3.sg', { wrongCount: 8, correctCount: 12 });
  await repeatForm(device, 'el-grafo:pres.ind.act.2.sg', { wrongCount: 0, correctCount: 5 });
  await repeatForm(device, 'el-thalassa:gen.pl', { wrongCount: 5, correctCount: 5 });
  await repeatForm(device, 'el-kalos:gen.pl.m', { wrongCount: 0, correctCount: 10 });

  expect(await readTopicAccuracies(device.database, 'modern')).toEqual([
    { features: { tense: 'aorist', voice: 'passive' }, reviewCount: 20, accuracy: 0.6 },
    { features: { mood: 'indicative' }, reviewCount: 25, accuracy: 0.68 },
    { features: { case: 'genitive', number: 'plural' }, reviewCount: 20, accuracy: 0.75 },
  ]);
});

it('omits a topic with 19 reviews after the first grade', async () => {
  const device = await createTestDevice();
  await repeatForm(device, 'el-thalassa:gen.pl', { wrongCount: 19, correctCount: 0 });

  expect(await readTopicAccuracies(device.database, 'modern')).toEqual([]);
});
