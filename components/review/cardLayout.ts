import { GUTTER, SPACE } from '@/constants/layout';

/** The width that the gutters and the card's padding take from text on a review card. */
export const CARD_TEXT_INSET = 2 * (GUTTER + SPACE.lg);
