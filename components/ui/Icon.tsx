import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
  /** A colour of the plan, which does not follow the theme. */
  readonly fixedColor?: string;
}

/** Always decoration: what it means is in a label beside it. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text', fixedColor }: Props) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={fixedColor ?? colors[color]} />;
});
