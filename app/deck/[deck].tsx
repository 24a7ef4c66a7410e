export { DeckFilterScreen as default } from '@/components/decks/DeckFilterScreen';
