import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';
import { useDayChanges } from '@/hooks/useToday';

import { DeadEnd } from './DeadEnd';

void SplashScreen.preventAutoHideAsync();

/** Shows the app once the fonts and the garden are there. Until the garden is read, nothing can write over it. */
export function Startup({ children }: PropsWithChildren) {
  const { t } = useFormat();
  const { garden } = useRuntime();
  const status = useStore(garden.store, (state) => state.status);
  const [hasFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Fraunces_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  const isLoading = status === 'loading' || !(hasFonts || fontError);

  useDayChanges();
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'ready') return children;
  return (
    <DeadEnd
      title={t(`storage.${status}.title`)}
      message={t(`storage.${status}.message`)}
      action={{ label: t('common.retry'), onPress: garden.open }}
    />
  );
}
