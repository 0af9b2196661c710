import { memo, type PropsWithChildren } from 'react';
import Svg from 'react-native-svg';

import { layout } from '@/components/ui/theme';
import type { Viewport } from '@/services/canvas/camera';
import type { Ink } from '@/services/drawing/ink';

import { renderPath } from './renderPath';

const InkPath = memo(function InkPath({ id, d, fill = 'none', stroke, strokeWidth, dash, isSharp }: Ink) {
  const line = stroke && {
    stroke,
    strokeWidth,
    strokeDasharray: dash,
    ...(!isSharp && ({ strokeLinecap: 'round', strokeLinejoin: 'round' } as const)),
  };
  return renderPath(id, { d, fill, ...line });
});

export const Inks = memo(function Inks({ inks }: { readonly inks: readonly Ink[] }) {
  return inks.filter(({ d }) => d).map((ink) => <InkPath key={ink.id} {...ink} />);
});

/** Android draws each `Svg` into one bitmap, so none may be larger than the screen. */
export function Drawing({ viewport, children }: PropsWithChildren<{ readonly viewport: Viewport }>) {
  return (
    <Svg aria-hidden width={viewport.width} height={viewport.height} style={layout.veil}>
      {children}
    </Svg>
  );
}
