import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/canvas/Badge';
import { placedAt } from '@/components/canvas/Pill';
import { SYMBOL_PX, type PlanSymbol } from '@/services/plan/symbols';

const PlacedBadge = memo(function PlacedBadge({ kind, ...at }: Pick<PlanSymbol, 'kind'> & PlanSymbol['at']) {
  return (
    <View testID={`symbol-${kind}`} style={placedAt({ at, width: SYMBOL_PX, height: SYMBOL_PX })}>
      <Badge kind={kind} size={SYMBOL_PX} />
    </View>
  );
});

export const Symbols = ({ symbols }: { readonly symbols: readonly PlanSymbol[] }) =>
  symbols.map(({ kind, at, plantings }) => (
    <PlacedBadge key={plantings.map(({ id }) => id).join()} kind={kind} {...at} />
  ));
