import { useLocalSearchParams } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { PlanEditorContext } from '@/contexts/planEditor';
import { useBed } from '@/hooks/useGarden';
import { useOpenPlanEditor } from '@/hooks/usePlan';
import type { Bed } from '@/services/model/bed';

function OpenBed({ bed, children }: PropsWithChildren<{ readonly bed: Bed }>) {
  const openEditor = useOpenPlanEditor();
  const [editor] = useState(() => openEditor(bed));
  return <PlanEditorContext value={editor}>{children}</PlanEditorContext>;
}

/** Gives its children the editor of the bed in the address, or shows the way back if there is no such bed. */
export function BedRoute({ children }: PropsWithChildren) {
  const bed = useBed(useLocalSearchParams<{ id: string }>().id);
  if (!bed) return <NotFoundScreen />;
  return (
    <OpenBed key={bed.id} bed={bed}>
      {children}
    </OpenBed>
  );
}
