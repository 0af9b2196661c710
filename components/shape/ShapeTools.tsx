import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { UndoButtons } from '@/components/canvas/UndoButtons';
import { Choice } from '@/components/ui/Choice';
import { Strip } from '@/components/ui/Strip';
import { BAR_TEXT_SCALE, MaxTextScale } from '@/components/ui/Text';
import { GUTTER } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useShapeEditor } from '@/contexts/shapeEditor';
import { useShape } from '@/hooks/useShape';
import { SHAPE_TYPES } from '@/services/model/bed';
import { chooseShape, redo, selectSide, undo } from '@/services/outline/shapeState';

export const TemplateChoice = memo(function TemplateChoice({
  keepsCorners,
}: {
  readonly keepsCorners: boolean;
}) {
  const { t, units } = useFormat();
  const { run } = useShapeEditor();
  const shapeType = useShape(({ outline }) => outline.shapeType);
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <Strip style={styles.inset}>
        <Choice
          hidesLabel
          label={t('shape.label')}
          options={SHAPE_TYPES}
          value={shapeType}
          textOf={(type) => t(`shape.type.${type}`)}
          onChange={(type) =>
            [selectSide(null), chooseShape(type, units, keepsCorners)].forEach((command) => run(command))
          }
        />
      </Strip>
    </MaxTextScale>
  );
});

export const ShapeTools = memo(function ShapeTools() {
  const { run } = useShapeEditor();
  return (
    <UndoButtons
      stack={useShape((state) => state.undoStack)}
      onUndo={() => run(undo)}
      onRedo={() => run(redo)}
    />
  );
});

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER },
});
