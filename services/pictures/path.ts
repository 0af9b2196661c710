import type { Shape } from './shapes';
import { direction } from '../geometry/angle';
import { ORIGIN, type Point } from '../geometry/point';

const COMMAND_BY_POINT_COUNT = { 1: 'l', 2: 'q', 3: 'c' } as const;

/** From this radius, whole pixels are fine enough. Smaller pictures need tenths. */
const WHOLE_PIXELS_FROM_PX = 150;

/**
 * Relative SVG commands that draw the shapes around the pen's position. Positions are rounded before they are
 * subtracted, so rounding errors do not add up along the path.
 */
export function relativePath(shapes: readonly Shape[], radiusPx: number, rotationDeg: number): string {
  const ticksPerPx = radiusPx < WHOLE_PIXELS_FROM_PX ? 10 : 1;
  const ticksPerUnit = radiusPx * ticksPerPx;
  const { x: cos, y: sin } = direction(rotationDeg);
  let pen = ORIGIN;
  let path = '';

  function draw(command: string, points: readonly Point[], shiftX = 0): void {
    const from = pen;
    const offsets = points.map(({ x, y }) => {
      pen = {
        x: Math.round((x * cos - y * sin) * ticksPerUnit) + shiftX,
        y: Math.round((x * sin + y * cos) * ticksPerUnit),
      };
      return `${(pen.x - from.x) / ticksPerPx} ${(pen.y - from.y) / ticksPerPx}`;
    });
    path += command + offsets.join(' ');
  }

  for (const shape of shapes) {
    if (shape.kind === 'disc') {
      const radiusTicks = Math.max(1, Math.round(shape.radius * ticksPerUnit));
      const radius = radiusTicks / ticksPerPx;
      const halfTurn = `a${radius} ${radius} 0 0 1`;
      draw('m', [shape.center], -radiusTicks);
      path += `${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0`;
    } else {
      draw('m', [shape.start]);
      for (const step of shape.steps) draw(COMMAND_BY_POINT_COUNT[step.length], step);
    }
  }
  return path.replace(/ -/g, '-');
}
