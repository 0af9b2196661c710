import type { Outline } from '../../model/bed';
import type { Size } from '../../rules/footprint';
import { resizeArea, rotateAll, straightenAll } from '../edits';
import type { Command } from '../state';
import { editSelection } from './put';

export const rotateBy = (degrees: number): Command =>
  editSelection((selected) => rotateAll(selected, degrees));

export const straighten = editSelection(straightenAll);

/** Gives every selected area an exact size. Its own top left corner stays where it is. */
export const resizeTo = (size: Size): Command =>
  editSelection((selected) =>
    selected.filter(({ shape }) => shape === 'polygon').map((area) => resizeArea(area, size, { x: 1, y: 1 })),
  );

/** No planting moves with the walls: those that no longer fit are hatched. */
export const setOutline =
  (outline: Outline): Command =>
  ({ draft }) => ({ draft: { ...draft, outline } });
