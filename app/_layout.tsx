import { Crashed } from '@/shell/Crashed';

export { App as default } from '@/shell/App';

// A list is drawn by its tab's layout, which is no screen and so has a boundary of its own.
export const unstable_settings = { screenErrorBoundary: Crashed };
