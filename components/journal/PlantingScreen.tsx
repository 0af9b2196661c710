import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { HeadedList } from '@/components/ui/HeadedList';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen, usePageStyle } from '@/components/ui/Screen';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useBed, useBedPlantings, useGarden, usePlanting } from '@/hooks/useGarden';
import { sortBy } from '@/services/collections';
import type { Harvest } from '@/services/model/harvest';
import type { Planting } from '@/services/model/planting';
import { positionText } from '@/services/plan/describe';
import { lineMates, type JournalLine } from '@/services/rules/journal';
import { harvestsOf, movesIn, recordIdsOf } from '@/services/rules/moves';

import { PlantingActions } from './PlantingActions';
import { PlantingSummary } from './PlantingSummary';

function HarvestRow({ harvest }: { readonly harvest: Harvest }) {
  const format = useFormat();
  const detail = [format.day(harvest.date), harvest.note].filter(Boolean).join(' · ');
  return (
    <Row
      title={format.harvest(harvest)}
      detail={detail}
      trailing={<Icon name="pencil-outline" color="muted" />}
      onPress={() => router.push(`/harvests/${harvest.id}`)}
    />
  );
}

function MemberRow({ planting }: { readonly planting: Planting }) {
  const format = useFormat();
  const outline = useBed(planting.bedId);
  const { lifeOf, latestOf } = movesIn(useBedPlantings(planting.bedId));
  return (
    <Row
      title={format.span(lifeOf(planting))}
      detail={outline && positionText(format, outline, [latestOf(planting)])}
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() => router.push(`/plantings/${planting.id}`)}
    />
  );
}

const kindOf = (record: Harvest | Planting) => ('amount' in record ? 'harvests' : 'plantings');

function Plantings({
  planting,
  event,
}: {
  readonly planting: Planting;
  readonly event?: JournalLine['type'];
}) {
  const { t } = useFormat();
  const all = useBedPlantings(planting.bedId);
  const group = event ? lineMates(event, planting, all) : [planting];
  const harvests = harvestsOf(
    useGarden((garden) => garden.harvests),
    recordIdsOf(group, all),
  );
  const lists = {
    harvests: sortBy(harvests, ({ date }) => date).reverse(),
    plantings: group.length > 1 ? group : [],
  };
  return (
    <Screen title={t('journal.planting')}>
      <Header title={t('journal.planting')} />
      <HeadedList
        items={[...lists.harvests, ...lists.plantings]}
        groupOf={kindOf}
        headingOf={(kind) => t(`common.${kind}`, { count: lists[kind].length })}
        keyOf={({ id }) => id}
        rowOf={(record) =>
          'amount' in record ? <HarvestRow harvest={record} /> : <MemberRow planting={record} />
        }
        contentContainerStyle={usePageStyle()}
        ListHeaderComponent={
          <View style={layout.stack}>
            <PlantingSummary planting={planting} group={group} />
            <PlantingActions bedId={planting.bedId} group={group} harvestCount={harvests.length} />
          </View>
        }
      />
    </Screen>
  );
}

/** The plantings behind one line of the journal or, without an `event` in the address, one planting alone. */
export function PlantingScreen() {
  const { id, event } = useLocalSearchParams<{ id: string; event?: JournalLine['type'] }>();
  const planting = usePlanting(id);
  // Deleting it, here or on the plan that was opened from here, leads back to the journal.
  const [wasThere] = useState(!!planting);
  const isDeleted = wasThere && !planting;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) router.dismissTo('/journal');
    }, [isDeleted]),
  );
  if (isDeleted) return null;
  return planting ? <Plantings planting={planting} event={event} /> : <NotFoundScreen />;
}
