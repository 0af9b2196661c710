import { useCallback } from 'react';

import { Stage } from '@/components/canvas/Stage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/contexts/format';
import { useShapeEditor } from '@/contexts/shapeEditor';
import { useKeys } from '@/hooks/useKeys';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useLiveOutline, useShape } from '@/hooks/useShape';
import { nameField } from '@/services/forms/fields';
import type { Outline } from '@/services/model/bed';
import { pressKey } from '@/services/outline/keys';
import { selectSide } from '@/services/outline/shapeState';

import { ShapeCanvas, type Planted } from './ShapeCanvas';
import { ShapePanel } from './ShapePanel';
import { ShapeTools, TemplateChoice } from './ShapeTools';
import { SideLabels } from './SideLabels';

const PANEL_PX = { metric: 130, imperial: 170 };

/** Stores the result, and returns how to go on to the next screen. */
type Finish = (name: string, outline: Outline) => () => void;

interface Props {
  readonly guard: LeaveGuard;
  readonly planted?: Planted;
  readonly onSave: Finish;
  readonly onTakeToPlan?: Finish;
}

export function ShapeEditorView({ guard, planted, onSave, onTakeToPlan }: Props) {
  const format = useFormat();
  const { t } = format;
  const editor = useShapeEditor();
  const outline = useLiveOutline(editor);
  const isClosed = useShape((state) => state.isClosed);
  const name = nameField(format).safeParse(useShape((state) => state.name));
  useKeys(useCallback((press) => pressKey(editor, press), [editor]));

  const title = name.data ?? t('shape.edit');
  const measures = outline.vertices.length ? format.outline(outline.vertices) : format.area(0);
  const nameError = name.error?.issues[0]?.message;
  const leftOutText = planted?.leftOut.length
    ? t('shape.leftOut', { count: planted.leftOut.length })
    : undefined;
  const obstacle = isClosed ? (nameError ?? leftOutText) : t('shape.notClosed');

  function finishBy(finish?: Finish) {
    editor.run(selectSide(null));
    const settled = editor.store.getState();
    if (finish && name.success && !settled.problem) guard.leaveBy(finish(name.data, settled.outline));
    else guard.stay();
  }
  const panel = (
    <>
      {leftOutText && (
        <Banner
          tone="danger"
          text={leftOutText}
          action={{ label: t('shape.fixOnPlan'), onPress: () => finishBy(onTakeToPlan) }}
        />
      )}
      <ShapePanel nameError={nameError} />
    </>
  );
  return (
    <Screen title={title}>
      <Header title={title} subtitle={measures}>
        <Button label={t('common.save')} disabled={obstacle !== undefined} onPress={() => finishBy(onSave)} />
      </Header>
      <TemplateChoice keepsCorners={!!planted} />
      <Stage
        canvas={editor.canvas}
        label={t('shape.canvas', { measures })}
        panel={panel}
        panelPx={PANEL_PX[format.units]}
        tools={<ShapeTools />}
        controls={<SideLabels />}
      >
        <ShapeCanvas planted={planted} />
      </Stage>
      {guard.isAsking && (
        <Overlay onClose={guard.stay}>
          <LeaveDialog obstacle={obstacle} onSave={() => finishBy(onSave)} onDiscard={guard.proceed} />
        </Overlay>
      )}
    </Screen>
  );
}
