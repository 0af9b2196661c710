import { router } from 'expo-router';
import { useState } from 'react';

import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';
import { ShapeEditorContext } from '@/contexts/shapeEditor';
import { useChangeGarden, useGarden } from '@/hooks/useGarden';
import { useShapeSession } from '@/hooks/useShape';
import { useToday } from '@/hooks/useToday';
import { putBed, unusedBedName } from '@/services/garden/beds';
import type { Outline } from '@/services/model/bed';
import { atOrigin } from '@/services/outline/edits';
import { templateOutline } from '@/services/outline/templates';

import { ShapeEditorView } from './ShapeEditorView';

export function NewBedScreen() {
  const { t, units } = useFormat();
  const { newId } = useRuntime().services;
  // Made once, so that a second tap on Save cannot create the bed twice.
  const [id] = useState(newId);
  const today = useToday();
  const changeGarden = useChangeGarden();
  const suggestedName = useGarden(({ beds }) =>
    unusedBedName(beds, (number) => t('beds.defaultName', { number })),
  );
  const { editor, guard } = useShapeSession('new', suggestedName, templateOutline('rect', units));

  function save(name: string, outline: Outline) {
    changeGarden(putBed({ id, name, ...atOrigin(outline), createdAt: today }));
    return () => router.replace(`/beds/${id}`);
  }
  return (
    <ShapeEditorContext value={editor}>
      <ShapeEditorView guard={guard} onSave={save} />
    </ShapeEditorContext>
  );
}
