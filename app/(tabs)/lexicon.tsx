export { LexiconScreen as default } from '@/components/lexicon/LexiconScreen';
