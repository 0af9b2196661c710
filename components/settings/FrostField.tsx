import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';
import { countUpTo } from '@/services/collections';
import { mostDaysIn } from '@/services/measures/day';
import type { Hemisphere, MonthDay } from '@/services/model/settings';

const USUAL_FROST_MONTH: Record<Hemisphere, number> = { N: 4, S: 9 };

interface Props {
  readonly value: MonthDay | null;
  readonly hemisphere: Hemisphere;
  onChange(value: MonthDay | null): void;
}

/** A day of the year, so it has neither a year nor weekdays. */
function FrostSheet({ value, hemisphere, onChange }: Props) {
  const format = useFormat();
  const { t } = format;
  const [month, setMonth] = useState(value?.month ?? USUAL_FROST_MONTH[hemisphere]);
  return (
    <Sheet title={t('settings.frost.label')} content="form">
      <Choice
        label={t('settings.frost.month')}
        columns={4}
        options={countUpTo(12)}
        value={month}
        textOf={(each) => format.month(each, 'short')}
        onChange={(chosen) => setMonth(chosen)}
      />
      <Choice
        label={t('settings.frost.day')}
        columns={useLayout().width < 360 ? 5 : 6}
        options={countUpTo(mostDaysIn(month))}
        value={value?.month === month ? value.day : undefined}
        textOf={String}
        onChange={(day) => onChange({ month, day })}
      />
    </Sheet>
  );
}

export function FrostField({ value, hemisphere, onChange }: Props) {
  const { t, monthDay } = useFormat();
  const [isPicking, setPicking] = useState(false);
  const text = value ? monthDay(value) : t('settings.frost.choose');
  function pick(picked: MonthDay | null) {
    onChange(picked);
    setPicking(false);
  }
  return (
    <View>
      <Text variant="label">{t('settings.frost.label')}</Text>
      <View style={layout.wrap}>
        <Chip
          icon="snowflake"
          label={`${t('settings.frost.label')}: ${text}`}
          text={text}
          isOn={!!value}
          onPress={() => setPicking(true)}
        />
        {value && <Button look="plain" label={t('common.clear')} onPress={() => pick(null)} />}
      </View>
      <Text variant="caption" color="muted">
        {t('settings.frost.hint')}
      </Text>
      {isPicking && (
        <Overlay onClose={() => setPicking(false)}>
          <FrostSheet value={value} hemisphere={hemisphere} onChange={pick} />
        </Overlay>
      )}
    </View>
  );
}
