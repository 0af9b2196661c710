import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing, Inks } from '@/components/canvas/Inks';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS } from '@/components/ui/theme';
import { PLAN_COLORS } from '@/services/drawing/ink';
import { drawPicture } from '@/services/drawing/picture';
import type { Category, Plant } from '@/services/model/plant';

const CATEGORY_ICONS: Record<Category, IconName> = {
  vegetable: 'carrot',
  herb: 'leaf',
  strawberry: 'fruit-cherries',
  flower: 'flower',
};

export const PlantPicture = memo(function PlantPicture({
  plant,
  size = 44,
}: {
  readonly plant: Plant;
  readonly size?: number;
}) {
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.soil, square]}>
      {plant.picture ? (
        <Drawing viewport={square}>
          <Inks inks={drawPicture(plant.picture, size)} />
        </Drawing>
      ) : (
        <View testID={`category-icon-${plant.category}`}>
          <Icon
            name={CATEGORY_ICONS[plant.category]}
            size={Math.round(size * 0.6)}
            fixedColor={PLAN_COLORS.good.line}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  soil: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PLAN_COLORS.soil,
  },
});
