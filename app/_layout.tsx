export { App as default } from '@/features/shell/App';

// A screen reached by a link has the tabs beneath it, for Back to return to.
export const unstable_settings = { anchor: '(tabs)' };
