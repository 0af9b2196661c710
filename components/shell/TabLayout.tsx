import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from '@/components/ui/Text';
import { layout, RADIUS, themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';

const TABS = [
  { name: 'index', icon: 'sprout' },
  { name: 'calendar', icon: 'calendar-month-outline' },
  { name: 'journal', icon: 'notebook-outline' },
  { name: 'summary', icon: 'chart-bar' },
] as const satisfies { name: string; icon: IconName }[];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useFormat();
  const { isShort, isCramped } = useLayout();
  const styles = useStyles();
  return (
    <MaxTextScale value={isCramped ? 1.2 : BAR_TEXT_SCALE}>
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={[layout.readable, styles.tabs]}>
          {TABS.map(({ name, icon }) => {
            const isOpen = state.routes[state.index]?.name === name;
            const label = t(`common.tab.${name}`);
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isOpen}
                label={label}
                style={[styles.tab, isShort && styles.flatTab]}
                onPress={() => navigation.navigate(name)}
              >
                <View style={[styles.icon, isOpen && styles.open]}>
                  <Icon name={icon} />
                </View>
                <Text variant="tiny">{label}</Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </MaxTextScale>
  );
}

export function TabLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 10, borderRadius: RADIUS.field },
  flatTab: { flexDirection: 'row', paddingVertical: 0 },
  icon: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: RADIUS.pill },
  open: { backgroundColor: colors.tint },
}));
