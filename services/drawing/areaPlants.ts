import { visibleBox, type View } from '../canvas/camera';
import { rotate } from '../geometry/angle';
import { boxAround, boxCorners } from '../geometry/box';
import { add, subtract, type Point } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import type { Planting } from '../model/planting';
import { sizeOf } from '../rules/footprint';

/** Below this, or beyond that many on the screen, an area is drawn as rows instead of as plants. */
const MIN_CELL_PX = 4;
const MAX_PLANTS = 2500;

/** The indices of the cells, along one side, that lie between `from` and `to`. */
function cellsBetween(from: number, to: number, side: number, count: number): number[] {
  const indexAt = (position: number) => clamp((position / side + 0.5) * count, 0, count);
  const first = Math.floor(indexAt(from));
  return Array.from({ length: Math.ceil(indexAt(to)) - first }, (_, index) => first + index);
}

/** Where an area's plants stand, as far as they are in view. Null when they are too small or many to draw. */
export function plantsOfArea(area: Planting, view: View): Point[] | null {
  const { center, rotationDeg, spacing, count } = area;
  if (spacing.inRow * view.camera.pxPerCm < MIN_CELL_PX) return null;

  const { width, depth } = sizeOf(area);
  const rowCount = Math.max(1, Math.round(depth / spacing.betweenRows));
  const columnCount = Math.ceil(count / rowCount);
  const visible = boxAround(
    boxCorners(visibleBox(view)).map((corner) => rotate(subtract(corner, center), -rotationDeg)),
  );
  const rows = cellsBetween(visible.minY, visible.maxY, depth, rowCount);
  const columns = cellsBetween(visible.minX, visible.maxX, width, columnCount);
  if (rows.length * columns.length > MAX_PLANTS) return null;

  return rows.flatMap((row) =>
    columns
      .filter((column) => row * columnCount + column < count)
      .map((column) => {
        const offset = {
          x: ((column + 0.5) / columnCount - 0.5) * width,
          y: ((row + 0.5) / rowCount - 0.5) * depth,
        };
        return add(center, rotate(offset, rotationDeg));
      }),
  );
}
