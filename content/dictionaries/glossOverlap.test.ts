import { measureGlossOverlap } from './glossOverlap';

it.each([
  ['bind', 'tie, bind fast', 1],
  ['word, reason', 'a spoken word', 0.5],
  ['honor', 'to be honoured', 1],
  ['today', 'to-day', 1],
  ['be afraid', 'to be bold', 0],
  ['be', 'to be, exist', 1],
  ['', 'anything', 0],
])('measures the overlap of "%s" with "%s" as %d', (gloss, text, expectedOverlap) => {
  expect(measureGlossOverlap(gloss, text)).toBe(expectedOverlap);
});
