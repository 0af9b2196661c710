import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS } from '@/components/ui/theme';
import { PLAN_COLORS } from '@/services/drawing/ink';

const { good, bad, warning, selection, onBadge } = PLAN_COLORS;

const BADGES = {
  good: { icon: 'check-bold', ground: good.badge, ink: onBadge },
  bad: { icon: 'close-thick', ground: bad.badge, ink: onBadge },
  warning: { icon: 'alert', ground: warning.badge, ink: warning.onBadge },
  rotate: { icon: 'rotate-right', ground: selection.badge, ink: onBadge },
} satisfies Record<string, { icon: IconName; ground: string; ink: string }>;

export const Badge = memo(function Badge({
  kind,
  size = 22,
}: {
  readonly kind: keyof typeof BADGES;
  readonly size?: number;
}) {
  const { icon, ground, ink } = BADGES[kind];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={icon} size={Math.round(size * 0.62)} fixedColor={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: onBadge,
  },
});
