import { applyKeystroke, getMarkKeyState } from './keyboard';

const BACKSPACE = { kind: 'backspace' };

function createField(text, start = text.length, end = start) {
  return { text, selection: { start, end } };
}

function toggleMarks(text, marks) {
  const keystrokes = marks.map((mark) => ({ kind: 'mark', mark }));
  return keystrokes.reduce(applyKeystroke, createField(text)).text;
}

describe('a diacritic key', () => {
  it.each([
    ['smoothBreathing', 'circumflex', 'iotaSubscript'],
    ['circumflex', 'smoothBreathing', 'iotaSubscript'],
    ['iotaSubscript', 'circumflex', 'smoothBreathing'],
  ])('composes ᾖ in the order %s, %s, %s', (...marks) => {
    expect(toggleMarks('η', marks)).toBe('\u1F96');
  });

  it('removes a mark that the letter has', () => {
    expect(toggleMarks('ᾖ', ['circumflex'])).toBe('ᾐ');
  });

  it.each([
    ['ἄ', 'circumflex', 'ἆ'],
    ['ἄ', 'roughBreathing', 'ἅ'],
    ['ἴ', 'diaeresis', 'ΐ'],
  ])('replaces the mark of %s that excludes %s', (text, mark, expected) => {
    expect(toggleMarks(text, [mark])).toBe(expected);
  });

  it.each([
    ['', 'acute'],
    ['λ', 'acute'],
    ['α ', 'acute'],
    ['ε', 'circumflex'],
    ['ι', 'iotaSubscript'],
    ['α', 'diaeresis'],
  ])('is disabled after %j for %s', (text, mark) => {
    expect(getMarkKeyState(createField(text), mark).isEnabled).toBe(false);
  });

  it('does not change a letter that cannot carry its mark', () => {
    expect(toggleMarks('λο', ['circumflex'])).toBe('λο');
  });

  it.each([
    ['circumflex', { preview: 'ῶ', isEnabled: true, isSelected: true }],
    ['iotaSubscript', { preview: 'ῳ', isEnabled: true, isSelected: false }],
    ['diaeresis', { preview: 'ϊ', isEnabled: false, isSelected: false }],
  ])('previews %s after τῶ', (mark, expected) => {
    expect(getMarkKeyState(createField('τῶ'), mark)).toEqual(expected);
  });

  it('applies to the letter before a moved caret', () => {
    expect(applyKeystroke(createField('λογος', 2), { kind: 'mark', mark: 'acute' })).toEqual(
      createField('λόγος', 2),
    );
  });
});

describe('a character key', () => {
  it('inserts at the caret', () => {
    expect(applyKeystroke(createField('λόος', 2), { kind: 'character', character: 'γ' })).toEqual(
      createField('λόγος', 3),
    );
  });

  it('replaces the selection', () => {
    expect(
      applyKeystroke(createField('logos', 0, 5), { kind: 'character', character: 'λ' }),
    ).toEqual(createField('λ'));
  });

  it('does not start the text with a space', () => {
    expect(applyKeystroke(createField(''), { kind: 'character', character: ' ' }).text).toBe('');
  });

  it('is ignored at 60 characters', () => {
    expect(
      applyKeystroke(createField('α'.repeat(60)), { kind: 'character', character: 'β' }).text,
    ).toHaveLength(60);
  });
});

describe('backspace', () => {
  it.each(['τῷ', 'τω\u0342\u0345'])('deletes the last letter of %s with its marks', (text) => {
    expect(applyKeystroke(createField(text), BACKSPACE)).toEqual(createField('τ'));
  });

  it('deletes only the selection', () => {
    expect(applyKeystroke(createField('λόγος', 1, 3), BACKSPACE)).toEqual(createField('λος', 1));
  });

  it('does nothing at the start of the text', () => {
    expect(applyKeystroke(createField('λόγος', 0), BACKSPACE)).toEqual(createField('λόγος', 0));
  });
});
