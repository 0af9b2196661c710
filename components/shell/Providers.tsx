import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { layout } from '@/components/ui/theme';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { FormatContext } from '@/contexts/format';
import { RuntimeContext, useRuntime } from '@/contexts/runtime';
import { useGarden } from '@/hooks/useGarden';
import { createFormat } from '@/services/i18n/format';
import { localeTag } from '@/services/i18n/locale';
import type { Language } from '@/services/model/settings';
import type { Runtime } from '@/services/runtime/createRuntime';

import { Messages } from './Messages';
import { Startup } from './Startup';

function FormatProvider({ children }: PropsWithChildren) {
  const { i18n, services } = useRuntime();
  const { t } = useTranslation(undefined, { i18n });
  const language = i18n.language as Language;
  const units = useGarden(({ settings }) => settings.units);
  const format = useMemo(
    () => createFormat(t, language, units, localeTag(language, services.locales())),
    [t, language, units, services],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function Providers({ runtime, children }: PropsWithChildren<{ readonly runtime: Runtime }>) {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <FormatProvider>
            <ThemeProvider>
              <Startup>{children}</Startup>
              <Messages />
            </ThemeProvider>
          </FormatProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
