import { memo } from 'react';
import { View as NativeView } from 'react-native';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { useCatalogue } from '@/hooks/useGarden';
import { toScreen, type View } from '@/services/canvas/camera';
import { inView } from '@/services/drawing/outlines';
import type { Planting } from '@/services/model/planting';
import { sizeOf } from '@/services/rules/footprint';

import { placedAt } from './Pill';

/** Each is a view of its own. Past these limits, a custom plant shows only the leaves that are drawn under it. */
const MAX_PICTURES = 80;
const MIN_PICTURE_PX = 14;
const MAX_PICTURE_PX = 200;

/** The photo or category icon of each custom plant, which a path cannot show. */
export const OwnPlantPictures = memo(function OwnPlantPictures({
  plantings,
  view,
}: {
  readonly plantings: readonly Planting[];
  readonly view: View;
}) {
  const catalogue = useCatalogue();
  const own = inView(
    plantings.filter(({ plantId }) => catalogue.get(plantId).isCustom),
    view,
  );
  return own.slice(0, MAX_PICTURES).map((planting) => {
    const { width, depth } = sizeOf(planting);
    const size = Math.min(MAX_PICTURE_PX, Math.round(0.72 * Math.min(width, depth) * view.camera.pxPerCm));
    const place = placedAt({ at: toScreen(view.camera, planting.center), width: size, height: size });
    return size < MIN_PICTURE_PX ? null : (
      <NativeView
        key={planting.id}
        style={[place, { transform: [{ rotate: `${planting.rotationDeg}deg` }] }]}
      >
        <PlantPicture plant={catalogue.get(planting.plantId)} size={size} />
      </NativeView>
    );
  });
});
