export { RootStack as default } from '@/components/app/RootStack';

/** A screen opened by a link has the tabs below it. */
export const unstable_settings = { anchor: '(tabs)' };
