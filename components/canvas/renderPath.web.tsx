import type { SVGProps } from 'react';

/** react-native-svg's web `Path` resolves styles and touch handlers for each path, which a list of pictures has hundreds of. */
export const renderPath = (id: string, props: SVGProps<SVGPathElement>) => (
  <path data-testid={id} {...props} />
);
