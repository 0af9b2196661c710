import { Platform } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/contexts/format';

const GESTURES = [
  ['tap', 'gesture-tap'],
  ['drag', 'gesture-swipe'],
  ['pinch', 'gesture-spread'],
  ['handles', 'rotate-right'],
  ['several', 'selection-drag'],
  ['duplicate', 'content-duplicate'],
] as const satisfies [string, IconName][];

const KEYS = [
  'arrows',
  'rotate',
  'remove',
  'escape',
  'duplicate',
  'clipboard',
  'all',
  'undo',
  'zoom',
  'shift',
  'alt',
] as const;

export function HelpSheet() {
  const { t } = useFormat();
  return (
    <Sheet title={t('help.title')}>
      {GESTURES.map(([name, icon]) => (
        <Row
          key={name}
          icon={icon}
          title={t(`help.gesture.${name}.how`)}
          detail={t(`help.gesture.${name}.what`)}
        />
      ))}
      {Platform.OS === 'web' &&
        KEYS.map((name) => (
          <Row
            key={name}
            icon="keyboard-outline"
            title={t(`help.key.${name}.how`)}
            detail={t(`help.key.${name}.what`)}
          />
        ))}
    </Sheet>
  );
}
