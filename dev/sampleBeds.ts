import type { HarvestUnit } from '@/services/model/harvest';
import type { Template } from '@/services/outline/templates';

type Pair = readonly [number, number];

export interface Crop {
  readonly plantId: string;
  readonly at: readonly Pair[];
  /** Of an area. */
  readonly size?: Pair;
  /** The first picking. */
  readonly crop?: readonly [number, HarvestUnit];
}

interface SampleBed {
  readonly id: string;
  readonly name: string;
  readonly shape: Template;
  /** This season first, then the two before it. */
  readonly seasons: readonly (readonly Crop[])[];
}

const row = (x: number, y: number, step: number, count: number) =>
  Array.from({ length: count }, (_, index): Pair => [x + index * step, y]);

// prettier-ignore
export const SAMPLE_BEDS: readonly SampleBed[] = [
  {
    id: 'kitchen', name: 'Kitchen bed', shape: 'L',
    seasons: [
      [
        { plantId: 'tomato', at: row(25, 25, 72, 2) },
        { plantId: 'basil', at: [[61, 12.5], [61, 37.5]] },
        { plantId: 'fennel', at: [[137, 16]] },
        { plantId: 'cabbage', at: [[155, 75]] },
        { plantId: 'marigold', at: row(12, 68, 28, 4) },
        { plantId: 'lettuce', at: [...row(18, 108, 32, 3), ...row(18, 140, 32, 3)], crop: [1, 'unit'] },
        { plantId: 'carrot', at: [[30, 195]], size: [60, 50], crop: [1, 'bunch'] },
        { plantId: 'onion', at: [[80, 195]], size: [40, 50] },
      ],
      [
        { plantId: 'bush-bean', at: [[60, 30]], size: [120, 60], crop: [450, 'g'] },
        { plantId: 'kale', at: [[155, 25], [155, 75]], crop: [300, 'g'] },
        { plantId: 'zucchini', at: [[50, 170]], crop: [3, 'unit'] },
      ],
      [
        { plantId: 'beetroot', at: [[90, 25]], size: [160, 40], crop: [0.8, 'kg'] },
        { plantId: 'pea', at: [[50, 150]], size: [75, 90], crop: [250, 'g'] },
      ],
    ],
  },
  {
    id: 'salad', name: 'Salad bed', shape: 'rect',
    seasons: [
      [
        { plantId: 'lettuce', at: row(17, 17, 62, 2), crop: [1, 'unit'] },
        { plantId: 'red-lettuce', at: row(48, 17, 62, 2), crop: [1, 'unit'] },
        { plantId: 'radish', at: [[35, 57]], size: [60, 30], crop: [2, 'bunch'] },
        { plantId: 'spinach', at: [[102, 57]], size: [60, 30], crop: [180, 'g'] },
        { plantId: 'strawberry', at: row(17, 102, 33, 4), crop: [150, 'g'] },
        { plantId: 'zucchini', at: [[192, 47]] },
        { plantId: 'marigold', at: row(160, 107, 30, 3) },
      ],
      [
        { plantId: 'tomato', at: row(30, 28, 60, 4), crop: [1.5, 'kg'] },
        { plantId: 'carrot', at: [[120, 95]], size: [200, 40], crop: [3, 'bunch'] },
      ],
      [{ plantId: 'leek', at: [[120, 60]], size: [210, 90], crop: [8, 'unit'] }],
    ],
  },
  {
    id: 'herbs', name: 'Herb corner', shape: 'U',
    seasons: [
      [
        { plantId: 'rosemary', at: [[40, 32]] },
        { plantId: 'sage', at: [[25, 88]] },
        { plantId: 'thyme', at: [[64, 78], [64, 106]] },
        { plantId: 'lavender', at: [[185, 25]] },
        { plantId: 'cosmos', at: [[224, 18], [224, 52]] },
        { plantId: 'chard', at: row(180, 95, 38, 2), crop: [1, 'bunch'] },
        { plantId: 'chives', at: row(15, 135, 24, 4), crop: [1, 'bunch'] },
        { plantId: 'parsley', at: row(150, 135, 24, 4) },
        { plantId: 'kohlrabi', at: row(15, 182, 24, 4), crop: [1, 'unit'] },
        { plantId: 'bush-bean', at: [[170, 180]], size: [120, 30] },
      ],
      [
        { plantId: 'lettuce', at: [...row(20, 25, 38, 2), ...row(20, 65, 38, 2)], crop: [1, 'unit'] },
        { plantId: 'radish', at: [[200, 40]], size: [60, 60], crop: [1, 'bunch'] },
        { plantId: 'spinach', at: [[120, 170]], size: [200, 40], crop: [260, 'g'] },
      ],
      [{ plantId: 'tomato', at: row(30, 165, 60, 4), crop: [1.1, 'kg'] }],
    ],
  },
];
