import { useId, useMemo, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { requiredContext } from '@/contexts/requiredContext';
import { useFocusReturn } from '@/hooks/useOverlayFocus';

import { MaxTextScale } from './Text';
import { layout, useColors } from './theme';

const [OverlayContext, useOverlay] = requiredContext<{ titleId: string; close(): void }>('Overlay');

export { useOverlay };

/**
 * Dims the screen behind a `Sheet` or a `Dialog`, and keeps focus and screen readers within it. Where one leads
 * to another, swap them inside one overlay: iOS does not present a modal while another is leaving.
 */
export function Overlay({ onClose, children }: PropsWithChildren<{ onClose(): void }>) {
  const titleId = useId();
  useFocusReturn();
  const overlay = useMemo(() => ({ titleId, close: onClose }), [titleId, onClose]);
  const { top, left, right } = useSafeAreaInsets();
  const frame = {
    paddingTop: top + 12,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: useColors().scrim,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-labelledby={titleId}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, frame]} onAccessibilityEscape={onClose}>
        <OverlayContext value={overlay}>
          <MaxTextScale value={Infinity}>{children}</MaxTextScale>
        </OverlayContext>
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

// It comes last so that focus enters the content first, and the content lifts itself above it.
const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, cursor: 'auto' } });
