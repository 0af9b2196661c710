import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from './Text';
import { GUTTER, layout, RADIUS } from './theme';
import { Touchable } from './Touchable';

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  /** Makes the title a way to edit what it names. */
  readonly edit?: { readonly label: string; onPress(): void };
}

/** The top of a screen that was opened from another. Its children are the screen's actions. */
export function Header({ title, subtitle, edit, children }: Props) {
  const { t, units } = useFormat();
  const { width, isNarrow, isShort } = useLayout();
  // The measures never wrap: that would resize the canvas in the middle of a drag. Feet and inches are the longer.
  const hasOwnLine = isNarrow || (units === 'imperial' && width < 440);
  const measures = subtitle && (
    <MaxTextScale value={isNarrow ? 1.2 : BAR_TEXT_SCALE}>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={hasOwnLine && [styles.ownLine, !isNarrow && styles.underTitle]}
      >
        {subtitle}
      </Text>
    </MaxTextScale>
  );
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View style={[styles.header, isShort && styles.short, !subtitle && layout.readable]}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        <View style={layout.fill}>
          <View style={layout.row}>
            <MaxTextScale value={isNarrow ? 1 : BAR_TEXT_SCALE}>
              <Text variant="title" heading={1} numberOfLines={subtitle ? 1 : 2}>
                {title}
              </Text>
            </MaxTextScale>
            {edit && <Icon name="pencil-outline" size={16} color="muted" />}
          </View>
          {!hasOwnLine && measures}
          {edit && <Touchable style={styles.edit} {...edit} />}
        </View>
        {children}
      </View>
      {hasOwnLine && measures}
    </MaxTextScale>
  );
}

/** The top of one of the four tabs. */
export function TabHeader({
  title,
  isFullWidth,
}: {
  readonly title: string;
  readonly isFullWidth?: boolean;
}) {
  const { t } = useFormat();
  return (
    <View
      style={[
        styles.header,
        styles.tab,
        useLayout().isShort && styles.short,
        !isFullWidth && layout.readable,
      ]}
    >
      <Text variant="display" heading={1} style={layout.fill}>
        {title}
      </Text>
      <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => router.push('/settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 12,
    paddingTop: 10,
    paddingBottom: 4,
  },
  short: { paddingTop: 4, paddingBottom: 4 },
  tab: { paddingLeft: GUTTER + 4, paddingRight: 6, paddingTop: 14, paddingBottom: 8 },
  ownLine: { paddingHorizontal: GUTTER, flexShrink: 0 },
  underTitle: { marginTop: -6, paddingLeft: 56, pointerEvents: 'none' },
  edit: { position: 'absolute', inset: 0, borderRadius: RADIUS.field },
});
