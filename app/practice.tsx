export { PracticeScreen as default } from '@/components/progress/PracticeScreen';
