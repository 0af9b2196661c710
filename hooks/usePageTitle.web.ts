import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useFormat } from '@/contexts/format';

export function usePageTitle(title: string): void {
  const { language } = useFormat();
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Hortelo`;
      // Setting it restyles the whole page, even to the same value.
      if (document.documentElement.lang !== language) document.documentElement.lang = language;
    }, [title, language]),
  );
}
