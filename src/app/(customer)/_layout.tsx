export { StackLayout as default } from '@/components/app/StackLayout';

// A screen opened by a link or a notification has the tabs beneath it, so Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
