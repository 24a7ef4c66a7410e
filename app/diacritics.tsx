export { DiacriticsScreen as default } from '@/components/settings/DiacriticsScreen';
