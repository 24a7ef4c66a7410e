import { useState, type Dispatch, type SetStateAction } from 'react';

import type { Turn } from '@/stores/sessionStore';

/**
 * State that returns to `initialValue` with each turn. A `key` would do the same, but would mount
 * the card and the keyboard again, which is most of the time between two cards.
 */
export function useTurnState<Value>(
  { turnNumber }: Turn,
  initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const [value, setValue] = useState(initialValue);
  const [valueTurnNumber, setValueTurnNumber] = useState(turnNumber);
  if (valueTurnNumber !== turnNumber) {
    setValueTurnNumber(turnNumber);
    setValue(initialValue);
  }
  return [value, setValue];
}
