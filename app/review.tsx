export { DailyReviewScreen as default } from '@/components/review/DailyReviewScreen';
