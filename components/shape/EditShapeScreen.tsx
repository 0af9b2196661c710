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
import { sameOutline, type Outline } from '@/services/model/bed';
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

  // Only what was edited here is written, since another tab may have changed the rest meanwhile.
  const start = editor.store.getInitialState();
  const renaming = (name: string) => (name === start.name ? null : renameBed(bed.id, name));

  function takeToPlan(name: string, outline: Outline) {
    changeGarden(together(renaming(name)));
    plan.run(setOutline(outline));
    return () => router.dismissTo(`/beds/${bed.id}`);
  }

  function save(name: string, edited: Outline) {
    const outline = sameOutline(edited, start.outline) ? draft.outline : edited;
    // An outline that does not hold both the saved plan and its draft can only be saved together with the draft.
    if (leftOutBy(outline.vertices, [...saved.plantings, ...plantings], today).length)
      return takeToPlan(name, outline);
    changeGarden(together(renaming(name), reshapeBed(bed.id, outline, today)));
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
