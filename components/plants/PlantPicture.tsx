import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing, Inks } from '@/components/canvas/Inks';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS } from '@/components/ui/theme';
import { usePhotoAddress } from '@/hooks/usePhoto';
import { PLAN_COLORS } from '@/services/drawing/ink';
import { drawPicture } from '@/services/drawing/picture';
import type { Category, Plant } from '@/services/model/plant';

const CATEGORY_ICONS: Record<Category, IconName> = {
  vegetable: 'carrot',
  herb: 'leaf',
  strawberry: 'fruit-cherries',
  flower: 'flower',
};

interface PhotoProps {
  readonly uri: string | null;
  readonly category: Category;
  readonly size: number;
}

export function PhotoOrIcon({ uri, category, size }: PhotoProps) {
  const [brokenUri, setBrokenUri] = useState<string>();
  const square = { width: size, height: size };
  const hasPhoto = uri !== null && uri !== brokenUri;
  return (
    <View
      aria-hidden
      testID={hasPhoto ? 'plant-photo' : `category-icon-${category}`}
      style={[styles.soil, square]}
    >
      {hasPhoto ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          style={[square, styles.soil]}
          onError={() => setBrokenUri(uri)}
        />
      ) : (
        <Icon
          name={CATEGORY_ICONS[category]}
          size={Math.round(size * 0.6)}
          fixedColor={PLAN_COLORS.good.line}
        />
      )}
    </View>
  );
}

export const PlantPicture = memo(function PlantPicture({
  plant,
  size = 44,
}: {
  readonly plant: Plant;
  readonly size?: number;
}) {
  const uri = usePhotoAddress(plant.photoUri);
  if (!plant.picture) return <PhotoOrIcon uri={uri} category={plant.category} size={size} />;
  const square = { width: size, height: size };
  return (
    <View style={[styles.soil, square]}>
      <Drawing viewport={square}>
        <Inks inks={drawPicture(plant.picture, size)} />
      </Drawing>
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
