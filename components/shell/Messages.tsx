import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BAR_TEXT_SCALE, MaxTextScale, Text } from '@/components/ui/Text';
import { layout, RADIUS } from '@/components/ui/theme';
import { useRuntime } from '@/contexts/runtime';
import type { Message } from '@/services/runtime/messages';

/** Toasts show under the header, because the bottom of the screen belongs to the panels and the keyboard. */
const BELOW_HEADER_PX = 108;

const readingTimeMs = (text: string) => 1500 + 55 * text.length;

/** iOS has no live regions. */
function useSpoken(message: Message | null) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);
}

function Toast() {
  const { messages } = useRuntime();
  const toast = useStore(messages.store, (state) => state.toast);
  const top = useSafeAreaInsets().top + BELOW_HEADER_PX;
  useSpoken(toast);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      role="status"
      duration={readingTimeMs(toast.text)}
      wrapperStyle={[styles.wrapper, { top }]}
      style={styles.toast}
      onDismiss={messages.dismissToast}
    >
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <Text variant="label" color="background">
          {toast.text}
        </Text>
      </MaxTextScale>
    </Snackbar>
  );
}

function Announcement() {
  const announcement = useStore(useRuntime().messages.store, (state) => state.announcement);
  useSpoken(announcement);
  return (
    <View role="status" aria-live="polite" testID="announcement" style={styles.unseen}>
      {announcement && <Text key={announcement.id}>{announcement.text}</Text>}
    </View>
  );
}

export function Messages() {
  return (
    <View style={layout.veil}>
      <Toast />
      <Announcement />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', alignItems: 'center' },
  toast: { maxWidth: 480, borderRadius: RADIUS.field },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
