import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan } from '@/hooks/usePlan';
import { sortBy } from '@/services/collections';
import type { Planting } from '@/services/model/planting';
import { openSheet } from '@/services/plan/commands/modes';
import { pickFromList } from '@/services/plan/commands/select';
import { nameOf, positionText } from '@/services/plan/describe';
import { misfitsOf } from '@/services/plan/misfits';
import { shownOf } from '@/services/plan/selectors';

export function PlantingListSheet() {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const state = usePlan((whole) => whole);
  const shown = shownOf(state);
  const misfits = misfitsOf(state);
  const offenders = useMemo(() => new Set(misfits.map(({ planting }) => planting)), [misfits]);
  const plantings = useMemo(
    () => sortBy(shown, (planting) => (offenders.has(planting) ? 0 : 1)),
    [shown, offenders],
  );

  function rowFor(planting: Planting) {
    const isSelected = state.selection.has(planting.id);
    const position = positionText(format, state.draft.outline, [planting]);
    return (
      <Row
        title={nameOf(format, state, [planting])}
        detail={offenders.has(planting) ? `${position} · ${t('plan.doesNotFit')}` : position}
        color={offenders.has(planting) ? 'danger' : undefined}
        leading={<PlantPicture plant={state.catalogue.get(planting.plantId)} />}
        trailing={isSelected && <Icon name="check-circle" color="primary" />}
        {...(state.tool.name === 'multiSelect' && { role: 'checkbox', 'aria-checked': isSelected })}
        onPress={() => run(pickFromList(planting.id))}
      />
    );
  }

  const add = { label: t('plan.add'), onPress: () => run(openSheet({ name: 'picker' })) };
  return (
    <Sheet title={t('plan.list.title')} content="list">
      <FlatList
        data={plantings}
        extraData={state}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => rowFor(item)}
        ListEmptyComponent={
          <EmptyState title={t('plan.list.emptyTitle')} message={t('plan.list.emptyMessage')} action={add} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: GUTTER + 4, paddingBottom: GUTTER },
});
