import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { RADIUS, themedStyles, TOUCH_TARGET } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/contexts/format';
import { useBedPlantings, useGarden } from '@/hooks/useGarden';
import { useIdealToday } from '@/hooks/useIdealToday';
import { useToday } from '@/hooks/useToday';
import { findDraft } from '@/services/garden/plans';
import { polygonArea } from '@/services/geometry/polygon';
import type { Bed } from '@/services/model/bed';
import { totalCount } from '@/services/rules/count';
import { countToSow } from '@/services/rules/idealToday';
import { isFinishedBy } from '@/services/rules/span';

import { BedThumbnail, THUMBNAIL_PX } from './BedThumbnail';

interface Props {
  readonly bed: Bed;
  readonly width: number;
  onMenu(bed: Bed): void;
}

export const BedCard = memo(function BedCard({ bed, width, onMenu }: Props) {
  const { t, area } = useFormat();
  const styles = useStyles();
  const today = useToday();
  const plantings = useBedPlantings(bed.id);
  const current = useMemo(
    () => plantings.filter((planting) => !isFinishedBy(planting, today)),
    [plantings, today],
  );
  const hasDraft = useGarden((garden) => !!findDraft(garden, bed.id));

  const summary = `${area(polygonArea(bed.vertices))} · ${t('common.plants', { count: totalCount(current) })}`;
  const sowCount = countToSow(useIdealToday(), bed.id);
  const toSow = sowCount > 0 && t('beds.toSow', { number: sowCount });
  const unsaved = hasDraft && t('beds.unsaved');
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        label={[bed.name, summary, toSow, unsaved].filter(Boolean).join(', ')}
        style={styles.open}
        onPress={() => router.push(`/beds/${bed.id}`)}
      >
        <View style={styles.picture}>
          <BedThumbnail outline={bed.vertices} plantings={current} width={width - 2} />
        </View>
        <View style={styles.caption}>
          <View style={styles.names}>
            <Text variant="title">{bed.name}</Text>
            <Text variant="caption" color="muted">
              {summary}
            </Text>
          </View>
          {toSow && <Tag icon="seed-outline" text={toSow} />}
          {unsaved && <Tag icon="pencil-outline" ground="warningTint" text={unsaved} />}
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={t('beds.menu', { name: bed.name })}
        style={styles.menu}
        onPress={() => onMenu(bed)}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  open: { flexGrow: 1, justifyContent: 'flex-start', borderRadius: RADIUS.card },
  picture: {
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
    overflow: 'hidden',
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: TOUCH_TARGET + 4,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  menu: { position: 'absolute', right: 4, top: THUMBNAIL_PX + 10 },
}));
