import { memo, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import type { PlantFilters } from '@/services/catalogue/search';
import { CATEGORIES, NUTRIENT_DEMANDS, SUN_LEVELS } from '@/services/model/plant';

const OPTIONS = { category: CATEGORIES, sun: SUN_LEVELS, nutrientDemand: NUTRIENT_DEMANDS };
const FILTERS = ['category', 'sun', 'nutrientDemand'] as const;

interface Props {
  readonly filters: PlantFilters;
  onChange(filters: PlantFilters): void;
}

export const PlantFilterBar = memo(function PlantFilterBar({ filters, onChange }: Props) {
  const { t } = useFormat();
  const [open, setOpen] = useState<keyof PlantFilters | null>(null);
  return (
    <View>
      <View style={layout.wrap}>
        {FILTERS.map((name) => {
          const title = t(`plants.filter.${name}`);
          const value = filters[name] && t(`plants.trait.${filters[name]}`);
          return (
            <Chip
              key={name}
              label={value ? `${title}: ${value}` : title}
              text={value}
              isOn={!!value || open === name}
              aria-expanded={open === name}
              onPress={() => setOpen(open === name ? null : name)}
            />
          );
        })}
      </View>
      {open && (
        <Choice
          hidesLabel
          label={t(`plants.filter.${open}`)}
          options={['any' as const, ...OPTIONS[open]]}
          value={filters[open] ?? 'any'}
          textOf={(option) => t(`plants.trait.${option}`)}
          onChange={(option) => {
            onChange({ ...filters, [open]: option === 'any' ? undefined : option });
            setOpen(null);
          }}
        />
      )}
    </View>
  );
});
