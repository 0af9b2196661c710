import { signedArea } from '@/services/geometry/polygon';
import { GROWTH_FORMS } from '@/services/model/plant';
import { stampOf } from '@/services/pictures/stamp';

const RADII = [400, 70, 13, 12.9, 5, 4.9, 2];

const commandsOf = (path) => path.match(/[a-z][^a-z]*/gi);
const commandCount = (layers) => layers.flatMap(({ path }) => commandsOf(path)).length;
const paintsOf = (layers) => layers.map(({ fill, stroke, strokeWidth }) => [fill, stroke, strokeWidth]);

function halfwayAlong(points) {
  if (points.length === 1) return points[0];
  return halfwayAlong(
    points
      .slice(1)
      .map(({ x, y }, index) => ({ x: (x + points[index].x) / 2, y: (y + points[index].y) / 2 })),
  );
}

/** Follows the pen, and notes the middle and the end of every step of each subpath. */
function outlinesOf(path) {
  const outlines = [];
  let pen = { x: 0, y: 0 };
  for (const command of commandsOf(path)) {
    const numbers = command.match(/-?[\d.]+/g).map(Number);
    const offsets = command[0] === 'a' ? numbers.slice(-2) : numbers;
    const points = [pen];
    for (let index = 0; index < offsets.length; index += 2) {
      points.push({ x: pen.x + offsets[index], y: pen.y + offsets[index + 1] });
    }
    const middle = halfwayAlong(points);
    if (command[0] === 'a') middle.y += (numbers[4] ? -offsets[0] : offsets[0]) / 2;
    pen = points.at(-1);
    if (command[0] === 'm') outlines.push([pen]);
    else outlines.at(-1).push(middle, pen);
  }
  return outlines;
}

describe.each(GROWTH_FORMS)('the %s picture', (form) => {
  const picture = { form, colors: ['#3E8543', '#62A94F', '#E8483B'] };

  test.each(RADII)('holds only relative commands and plain colours at %d px', (radius) => {
    for (const { path, fill, stroke } of stampOf(picture, radius, 15)) {
      expect(path).toMatch(/^m[mlqca\d. -]+$/);
      expect(fill === 'none' ? stroke : fill).toMatch(/^#[0-9a-f]{6}$/i);
    }
  });

  test.each(RADII)('fills its circle without leaving it at %d px', (radius) => {
    const reaches = stampOf(picture, radius, 30).flatMap(({ path, strokeWidth = 0 }) =>
      outlinesOf(path)
        .flat()
        .map(({ x, y }) => Math.hypot(x, y) + strokeWidth / 2),
    );
    expect(Math.max(...reaches)).toBeGreaterThan(radius * 0.8);
    expect(Math.max(...reaches)).toBeLessThanOrEqual(radius);
  });

  test.each(RADII)('winds every filled shape clockwise at %d px', (radius) => {
    const filled = stampOf(picture, radius).filter(({ fill }) => fill !== 'none');
    const outlines = filled.flatMap(({ path }) => outlinesOf(path));
    expect(outlines.filter((outline) => signedArea(outline) <= 0)).toEqual([]);
  });

  test.each(RADII)('keeps its layers when turned at %d px', (radius) => {
    expect(paintsOf(stampOf(picture, radius, 105))).toEqual(paintsOf(stampOf(picture, radius)));
  });

  test('shows a turn of 15°', () => {
    expect(stampOf(picture, 24, 15)).not.toEqual(stampOf(picture, 24));
    expect(stampOf(picture, 9, 15)).not.toEqual(stampOf(picture, 9));
  });

  test('loses detail as it shrinks', () => {
    expect(stampOf(picture, 13).length).toBeGreaterThan(2);
    expect(stampOf(picture, 12.9)).toHaveLength(2);
    expect(commandCount(stampOf(picture, 12.9))).toBeLessThanOrEqual(9);
    expect(stampOf(picture, 4.9)).toHaveLength(2);
    expect(commandCount(stampOf(picture, 4.9))).toBeLessThanOrEqual(5);
  });
});
