import { memo } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useShapeEditor } from '@/contexts/shapeEditor';
import { useShape } from '@/hooks/useShape';
import { segmentLength } from '@/services/geometry/segment';
import { MAX_CORNERS, MAX_SIDE_CM, MIN_SIDE_CM } from '@/services/model/limits';
import { sideAt } from '@/services/outline/edits';
import { closeOutline, rename, startSketch, takeBackCorner } from '@/services/outline/shapeState';

import { SideForm } from './SideForm';

function SketchControls({ cornerCount }: { readonly cornerCount: number }) {
  const { t } = useFormat();
  const { run } = useShapeEditor();
  return (
    <>
      <Text variant="label">{t(cornerCount < 3 ? 'shape.hint.sketch' : 'shape.hint.close')}</Text>
      <View style={[layout.wrap, { rowGap: 8 }]}>
        <Button
          look="tonal"
          label={t('shape.takeBack')}
          disabled={!cornerCount}
          onPress={() => run(takeBackCorner)}
        />
        <Button label={t('shape.close')} disabled={cornerCount < 3} onPress={() => run(closeOutline)} />
      </View>
    </>
  );
}

function NameControls({ error }: { readonly error?: string }) {
  const { t } = useFormat();
  const { run } = useShapeEditor();
  const name = useShape((state) => state.name);
  const isFree = useShape(({ outline }) => outline.shapeType === 'free');
  return (
    <>
      <Field label={t('beds.name')} error={error}>
        <Input
          label={t('beds.name')}
          selectTextOnFocus
          isInvalid={!!error}
          value={name}
          onChangeText={(text) => run(rename(text))}
        />
      </Field>
      <View style={layout.row}>
        <Text variant="caption" color="muted" style={layout.fill}>
          {t('shape.hint.edit')}
        </Text>
        {isFree && <Button look="plain" label={t('shape.redraw')} onPress={() => run(startSketch)} />}
      </View>
    </>
  );
}

export const ShapePanel = memo(function ShapePanel({ nameError }: { readonly nameError?: string }) {
  const { t, length } = useFormat();
  const { outline, isClosed, selectedSide, problem } = useShape((state) => state);
  const limits = { min: length(MIN_SIDE_CM), max: length(MAX_SIDE_CM), corners: MAX_CORNERS };

  function controls() {
    if (!isClosed) return <SketchControls cornerCount={outline.vertices.length} />;
    if (selectedSide === null) return <NameControls error={nameError} />;
    const lengthCm = segmentLength(sideAt(outline.vertices, selectedSide));
    return (
      <SideForm
        key={`${selectedSide} ${lengthCm}`}
        index={selectedSide}
        lengthCm={lengthCm}
        isFree={outline.shapeType === 'free'}
      />
    );
  }
  return (
    <>
      {problem && <Banner tone="danger" text={t(`shape.problem.${problem}`, limits)} />}
      {controls()}
    </>
  );
});
