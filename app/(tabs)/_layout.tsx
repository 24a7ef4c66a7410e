export { MainTabs as default } from '@/components/app/MainTabs';
