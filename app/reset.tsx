export { ResetScreen as default } from '@/components/settings/ResetScreen';
