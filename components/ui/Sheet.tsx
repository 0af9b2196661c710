import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';

import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { useOverlay } from './Overlay';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from './Text';
import { GUTTER, layout, RADIUS, themedStyles } from './theme';

interface Props extends PropsWithChildren {
  readonly title: string;
  /** `form` spaces its children out; `list` takes the full height and leaves scrolling to its child. */
  readonly content?: 'menu' | 'form' | 'list';
  /** Stays in sight above the keyboard. */
  readonly actions?: ReactNode;
  /** For a sheet that leads back to another, instead of closing its overlay. */
  onClose?(): void;
}

export function Sheet({ title, content = 'menu', actions, onClose, children }: Props) {
  const { t } = useFormat();
  const { titleId, close } = useOverlay();
  const styles = useStyles();
  const { isWide, isShort } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Entrance
      style={[
        styles.sheet,
        isWide ? styles.floating : { paddingBottom: bottom },
        content === 'list' && layout.fill,
      ]}
    >
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <View style={styles.header}>
          <Text id={titleId} variant="title" heading={2} style={layout.fill}>
            {title}
          </Text>
          {isShort && actions}
          <IconButton icon="close" label={t('common.close')} onPress={onClose ?? close} />
        </View>
      </MaxTextScale>
      {content === 'list' ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, content === 'form' && layout.stack]}
        >
          {children}
        </ScrollView>
      )}
      {actions && !isShort && (
        <MaxTextScale value={BAR_TEXT_SCALE}>
          <View style={styles.actions}>{actions}</View>
        </MaxTextScale>
      )}
    </Entrance>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  floating: { maxHeight: '88%', marginBottom: 'auto', borderRadius: RADIUS.panel, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + 4,
    paddingRight: 8,
    paddingTop: 10,
    paddingBottom: 2,
  },
  body: { paddingHorizontal: GUTTER + 4, paddingTop: 2, paddingBottom: GUTTER },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: GUTTER + 4,
    paddingTop: 4,
    paddingBottom: GUTTER,
  },
}));
