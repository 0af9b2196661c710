import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/hooks/usePageTitle';

import { StorageNotices } from './StorageNotices';
import { GUTTER, layout, useColors } from './theme';

/** Keeps clear of the system bars and the keyboard. The bottom inset is left to what touches that edge. */
export function Screen({ title, children }: PropsWithChildren<{ readonly title: string }>) {
  const { top, left, right } = useSafeAreaInsets();
  const frame = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: useColors().background,
  };
  usePageTitle(title);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[layout.fill, frame]}>
      <StorageNotices />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The content style of a screen's scroll view or list. */
export function usePageStyle() {
  return [layout.readable, styles.page, { paddingBottom: useSafeAreaInsets().bottom + 2 * GUTTER }];
}

export function Page({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[usePageStyle(), styles.gaps]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 },
  gaps: { gap: GUTTER },
});
