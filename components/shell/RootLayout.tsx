import { Stack } from 'expo-router';

import { useColors } from '@/components/ui/theme';
import { usePurchaseCheck } from '@/hooks/usePurchase';

/** iOS swipes back from anywhere on the screen, which would take drags away from a canvas. */
const CANVAS_SCREEN = { gestureEnabled: false };

export function RootLayout() {
  usePurchaseCheck();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="beds/new" options={CANVAS_SCREEN} />
      <Stack.Screen name="beds/[id]/index" options={CANVAS_SCREEN} />
      <Stack.Screen name="beds/[id]/shape" options={CANVAS_SCREEN} />
    </Stack>
  );
}
