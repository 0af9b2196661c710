import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useFormat } from '@/contexts/format';

export function usePageTitle(title: string): void {
  const { language } = useFormat();
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Hortelo`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
}
