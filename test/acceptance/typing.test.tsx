import { screen } from '@testing-library/react-native';

import { startTypingSession, submitAnswer } from '@/test/typingScreens';

/** ὁδόν */
const FORM_ID = 'grc-hodos:acc.sg';

describe('acceptance check 4: accept monotonic on', () => {
  it('marks the monotonic spelling of a polytonic form correct', async () => {
    await startTypingSession([FORM_ID], { strictness: 'exact', acceptMonotonicAncient: true });

    await submitAnswer('οδόν');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  });
});

describe('acceptance check 5: accept monotonic off, strictness Exact', () => {
  it('marks the monotonic spelling wrong and highlights the missing breathing', async () => {
    await startTypingSession([FORM_ID], { strictness: 'exact', acceptMonotonicAncient: false });

    await submitAnswer('οδόν');

    expect(screen.getByRole('heading', { name: 'Incorrect' })).toBeOnTheScreen();
    expect(screen.getByTestId('diff-wrong')).toHaveTextContent('ο');
    expect(screen.getByTestId('diff-correction')).toHaveTextContent('ὁ');
    expect(screen.getByText('The first letter takes a rough breathing.')).toBeOnTheScreen();
  });
});
