import type { Picture } from '../model/plant';

/** Picks or mixes one colour from a picture's three. */
export type Paint = (colors: Picture['colors']) => string;

export const outer: Paint = (colors) => colors[0];
export const inner: Paint = (colors) => colors[1];
export const accent: Paint = (colors) => colors[2];
export const white: Paint = () => '#FFFDF4';
const shadow: Paint = () => '#14180E';

const CHANNEL_OFFSETS = [1, 3, 5];

function mix(from: string, to: string, share: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const read = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * share);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export const blend =
  (from: Paint, to: Paint, share: number): Paint =>
  (colors) =>
    mix(from(colors), to(colors), share);

export const darker = (paint: Paint, share = 0.25): Paint => blend(paint, shadow, share);

export const lighter = (paint: Paint, share = 0.35): Paint => blend(paint, white, share);
