export { LemmaScreen as default } from '@/components/lexicon/LemmaScreen';
