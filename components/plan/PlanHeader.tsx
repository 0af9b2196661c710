import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { useFormat } from '@/contexts/format';
import { usePlan } from '@/hooks/usePlan';
import { useSavePlan } from '@/hooks/useSavePlan';
import { canSave } from '@/services/plan/misfits';
import { shownOutlineOf } from '@/services/plan/selectors';

function SaveButton() {
  const { t } = useFormat();
  const save = useSavePlan();
  return <Button label={t('common.save')} disabled={!usePlan(canSave)} onPress={() => save()} />;
}

export function PlanHeader({ children }: PropsWithChildren) {
  const format = useFormat();
  const bed = usePlan((state) => state.bed);
  const vertices = usePlan(shownOutlineOf);
  const isEditing = usePlan(({ asOf }) => !asOf);
  const edit = { label: format.t('shape.edit'), onPress: () => router.push(`/beds/${bed.id}/shape`) };
  return (
    <Header title={bed.name} subtitle={format.outline(vertices)} edit={isEditing ? edit : undefined}>
      {children}
      {isEditing && <SaveButton />}
    </Header>
  );
}
