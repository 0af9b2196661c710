import * as fc from 'fast-check';

import { toScreen } from '@/services/canvas/camera';
import { edgesOf } from '@/services/geometry/polygon';
import { segmentLength } from '@/services/geometry/segment';
import { sidesThatFollow } from '@/services/outline/edits';
import { problemOfOutline } from '@/services/outline/problems';
import { createShapeEditor } from '@/services/outline/shapeEditor';
import {
  addCorner,
  chooseShape,
  closeOutline,
  takeBackCorner,
  typeSide,
  undo,
} from '@/services/outline/shapeState';
import { templateOutline } from '@/services/outline/templates';

import { corners } from '../support/records';

function openEditor(shapeType) {
  const editor = createShapeEditor('Bed', templateOutline('rect', 'metric'), () => 'metric');
  editor.canvas.resize({ width: 390, height: 720 }, 120);
  editor.run(chooseShape(shapeType, 'metric'));
  const touch = (type, x, y) =>
    editor.canvas.pointer({
      type,
      finger: { id: 0, at: toScreen(editor.canvas.store.getState().camera, { x, y }) },
    });
  const state = editor.store.getState;
  return {
    ...editor,
    touch,
    state,
    vertices: () => state().outline.vertices,
    sides: () => edgesOf(state().outline.vertices).map(segmentLength),
  };
}

test('a typed side gets its length and keeps every corner square, or is refused and changes nothing', () => {
  const edits = fc.array(fc.tuple(fc.nat(7), fc.integer({ min: 10, max: 400 })));
  fc.assert(
    fc.property(fc.constantFrom('rect', 'L', 'U'), edits, (shapeType, typed) => {
      const editor = openEditor(shapeType);
      for (const [side, cm] of typed) {
        const before = editor.sides();
        const index = side % before.length;
        editor.run(typeSide(index, cm));
        if (editor.state().problem) expect(editor.sides()).toEqual(before);
        else expect(editor.sides()[index]).toBe(cm);
        expect(edgesOf(editor.vertices()).every(({ from, to }) => from.x === to.x || from.y === to.y)).toBe(
          true,
        );
        expect(problemOfOutline(editor.vertices())).toBeNull();
      }
    }),
  );
});

test('the left side of an L follows its inner upright', () => {
  expect(sidesThatFollow(templateOutline('L', 'metric'), 3)).toEqual([5]);
});

test('a dragged corner moves in whole centimetres, is one undo step, and cannot turn an L inside out', () => {
  const editor = openEditor('L');
  const drag = (from, to) =>
    ['down', 'move', 'up'].forEach((type) => editor.touch(type, ...(type === 'down' ? from : to)));
  drag([100, 100], [120.3, 79.8]);
  expect(editor.sides()).toEqual([180, 80, 60, 140, 120, 220]);
  drag([120, 80], [215, 80]);
  expect(editor.state().problem).toBe('sideTooShort');
  editor.run(undo);
  expect(editor.sides()).toEqual([180, 100, 80, 120, 100, 220]);
});

test('a free outline closes on its first corner, and a typed side moves its end corner', () => {
  const editor = openEditor('free');
  const tap = ({ x, y }) => ['down', 'up'].forEach((type) => editor.touch(type, x, y));
  corners([0, 0], [200, 3], [280, 280]).forEach(tap);
  editor.run(takeBackCorner);
  corners([100, 150], [2, 2]).forEach(tap);
  expect(editor.state().isClosed).toBe(true);
  editor.run(typeSide(0, 250));
  expect(editor.vertices()).toEqual(corners([0, 0], [250, 0], [100, 150]));
});

test.each([
  ['crossesItself', addCorner({ x: 50, y: -50 })],
  ['foldsBack', addCorner({ x: 100, y: 40 })],
  ['sideTooShort', addCorner({ x: 91, y: 100 })],
  ['sideTooLong', addCorner({ x: 2101, y: 100 })],
])('a sketch that %s is refused, and the drawing stays', (problem, command) => {
  const editor = openEditor('free');
  const drawn = corners([0, 0], [100, 0], [100, 100]);
  drawn.forEach((corner) => editor.run(addCorner(corner)));
  editor.run(command);
  expect(editor.state()).toMatchObject({ problem, outline: { vertices: drawn } });
});

test('a closing side that crosses the sketch is refused', () => {
  const editor = openEditor('free');
  corners([0, 0], [100, 0], [0, 100], [100, 100]).forEach((corner) => editor.run(addCorner(corner)));
  editor.run(closeOutline);
  expect(editor.state()).toMatchObject({ problem: 'crossesItself', isClosed: false });
});

test('every side of a free outline keeps the length that was typed for it', () => {
  const editor = openEditor('rect');
  editor.run(chooseShape('free', 'metric', true));
  const lengths = [150, 110, 220, 110];
  lengths.forEach((cm, index) => editor.run(typeSide(index, cm)));
  expect(editor.sides()).toEqual(lengths.map((cm) => expect.closeTo(cm)));
});

test('a U’s outer width changes its path and keeps its arms', () => {
  const editor = openEditor('U');
  editor.run(typeSide(6, 200));
  expect(editor.sides()).toEqual([80, 120, 40, 120, 80, 200, 200, 200]);
});

test('an outline has at most 64 corners', () => {
  const ring = (count) =>
    Array.from({ length: count }, (_, index) => (2 * Math.PI * index) / count).map((angle) => ({
      x: 500 * Math.cos(angle),
      y: 500 * Math.sin(angle),
    }));
  expect([64, 65].map((count) => problemOfOutline(ring(count)))).toEqual([null, 'tooManyCorners']);
});
