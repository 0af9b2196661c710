import { ErrorScreen } from '@/components/shell/ErrorScreen';

export { RootLayout as default } from '@/components/shell/RootLayout';

// The anchor puts the beds under a screen that was opened by its address, so that Back leads there.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorScreen };
