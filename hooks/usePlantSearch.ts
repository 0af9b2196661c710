import { useState } from 'react';

import type { PlantFilters } from '@/services/catalogue/search';

export function usePlantSearch() {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<PlantFilters>({});
  function clear() {
    setQuery('');
    setFilters({});
  }
  return { query, setQuery, filters, setFilters, clear };
}

export type PlantSearch = ReturnType<typeof usePlantSearch>;
