import { numberSenses, selectPreviewSenses } from './senseOutline';

function createOutline(levels) {
  return numberSenses(levels.map((level) => ({ level, text: 'a sense' })));
}

function joinMarkers(senses) {
  return senses.map((sense) => sense.marker).join(' ');
}

describe('numberSenses', () => {
  it('restarts the letters at each main sense', () => {
    expect(joinMarkers(createOutline([1, 2, 2, 1, 2]))).toBe('1 a b 2 a');
  });
});

describe('selectPreviewSenses', () => {
  it.each([
    ['all of a short entry', [1, 2, 1, 1, 1], '1 a 2 3 4'],
    ['main senses before subsenses', [1, 2, 2, 1, 1, 1, 1], '1 2 3 4'],
    ['subsenses where room remains', [1, 2, 2, 2, 2, 1], '1 a b 2'],
  ])('selects %s', (_, levels, expectedMarkers) => {
    expect(joinMarkers(selectPreviewSenses(createOutline(levels)))).toBe(expectedMarkers);
  });
});
