import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { BedRoute } from '@/components/beds/BedRoute';
import { goBack } from '@/components/ui/Header';
import { usePlanEditor } from '@/contexts/planEditor';
import { ShapeEditorContext } from '@/contexts/shapeEditor';
import { useChangeGarden } from '@/hooks/useGarden';
import { usePlan } from '@/hooks/usePlan';
import { useLiveOutline, useShapeSession } from '@/hooks/useShape';
import { renameBed, reshapeBed } from '@/services/garden/beds';
import { together } from '@/services/garden/together';
import type { Outline } from '@/services/model/bed';
import { setOutline } from '@/services/plan/commands/reshape';
import { leftOutBy } from '@/services/rules/fit';
import { isFinishedBy } from '@/services/rules/span';

import { ShapeEditorView } from './ShapeEditorView';

function EditShape() {
  const plan = usePlanEditor();
  const { bed, draft, saved, today } = usePlan((state) => state);
  const changeGarden = useChangeGarden();
  const { editor, guard } = useShapeSession(bed.id, bed.name, draft.outline);
  const { vertices } = useLiveOutline(editor);
  const isClosed = useStore(editor.store, (state) => state.isClosed);
  const plantings = useMemo(
    () => draft.plantings.filter((planting) => !isFinishedBy(planting, today)),
    [draft, today],
  );

  function takeToPlan(name: string, outline: Outline) {
    if (name !== bed.name) changeGarden(renameBed(bed.id, name));
    plan.run(setOutline(outline));
    return () => router.dismissTo(`/beds/${bed.id}`);
  }

  function save(name: string, outline: Outline) {
    // If the outline fits only the plan's unsaved draft, the two can only be saved together.
    if (leftOutBy(outline.vertices, saved.plantings, today).length) return takeToPlan(name, outline);
    changeGarden(together(renameBed(bed.id, name), reshapeBed(bed.id, outline, today)));
    plan.run(setOutline(outline));
    return goBack;
  }

  const leftOut = isClosed ? leftOutBy(vertices, plantings, today) : [];
  return (
    <ShapeEditorContext value={editor}>
      <ShapeEditorView
        guard={guard}
        planted={{ plantings, leftOut }}
        onSave={save}
        onTakeToPlan={takeToPlan}
      />
    </ShapeEditorContext>
  );
}

export function EditShapeScreen() {
  return (
    <BedRoute>
      <EditShape />
    </BedRoute>
  );
}
