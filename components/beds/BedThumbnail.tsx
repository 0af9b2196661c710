import { memo } from 'react';
import { View } from 'react-native';

import { BedGround } from '@/components/canvas/BedGround';
import { Drawing, Inks } from '@/components/canvas/Inks';
import { OwnPlantPictures } from '@/components/canvas/OwnPlantPictures';
import { useColors } from '@/components/ui/theme';
import { useCatalogue } from '@/hooks/useGarden';
import { fitCamera } from '@/services/canvas/camera';
import { drawPlantings } from '@/services/drawing/plants';
import { boxAround } from '@/services/geometry/box';
import type { Polygon } from '@/services/geometry/polygon';
import type { Planting } from '@/services/model/planting';

export const THUMBNAIL_PX = 188;
const MARGIN_PX = 20;

interface Props {
  readonly outline: Polygon;
  readonly plantings: readonly Planting[];
  readonly width: number;
}

export const BedThumbnail = memo(function BedThumbnail({ outline, plantings, width }: Props) {
  const catalogue = useCatalogue();
  const viewport = { width, height: THUMBNAIL_PX };
  const view = { viewport, camera: fitCamera(boxAround(outline), viewport, MARGIN_PX) };
  return (
    <View aria-hidden style={[viewport, { backgroundColor: useColors().sunken }]}>
      <Drawing viewport={viewport}>
        <BedGround isThumbnail outline={outline} view={view} />
        <Inks inks={drawPlantings(plantings, catalogue, view)} />
      </Drawing>
      <OwnPlantPictures plantings={plantings} view={view} />
    </View>
  );
});
