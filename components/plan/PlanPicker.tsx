import { router, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { PlantPicker } from '@/components/plants/PlantPicker';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useLayout } from '@/hooks/useLayout';
import { usePlan } from '@/hooks/usePlan';
import { usePlantSearch } from '@/hooks/usePlantSearch';
import { closeSheet } from '@/services/plan/commands/modes';
import { arm } from '@/services/plan/commands/place';
import { bedPlantsOf } from '@/services/plan/selectors';

/** A sheet on a phone, and docked in a wide window. The search is kept here, so it outlasts a change between them. */
export function PlanPicker() {
  const { t } = useFormat();
  const { run } = usePlanEditor();
  const { isWide } = useLayout();
  const styles = useStyles();
  const isOpen = usePlan(({ sheet }) => sheet?.name === 'picker');
  const bedId = usePlan(({ bed }) => bed.id);
  const bedPlants = usePlan(useShallow(bedPlantsOf));
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const search = usePlantSearch();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!isOpen || !isWide) return;
    input.current?.focus();
    run(closeSheet);
  }, [isOpen, isWide, run]);

  const { setQuery } = search;
  const choose = useCallback(
    (plantId: string) => {
      run(arm(plantId));
      Keyboard.dismiss();
      if (!isWide) setQuery('');
    },
    [run, setQuery, isWide],
  );

  function addOwn() {
    router.push({ pathname: '/plants/new', params: { bedId, name: search.query.trim() } });
    search.clear();
  }

  const picker = (
    <PlantPicker search={search} bedPlants={bedPlants} inputRef={input} onChoose={choose} onAddOwn={addOwn} />
  );
  if (isWide) return <View style={[styles.dock, { paddingBottom: bottom }]}>{picker}</View>;
  // The sheet steps aside for a plant's page, and is back when the gardener returns.
  if (!isOpen || !isFocused) return null;
  return (
    <Overlay onClose={() => run(closeSheet)}>
      <Sheet title={t('plants.choose')} content="list">
        {picker}
      </Sheet>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    width: 330,
    marginTop: 4,
    paddingTop: 12,
    borderTopRightRadius: RADIUS.panel,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
