import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field, FieldError } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { unique } from '@/services/collections';
import type { DatesPurpose } from '@/services/plan/commands/dates';
import type { Span } from '@/services/rules/span';

import { DateChip } from './DatePicker';
import { DaySheet } from './DaySheet';

interface Props {
  readonly purpose: DatesPurpose;
  readonly spans: readonly Span[];
  readonly suggested?: Partial<Span>;
  problemOf(dates: Partial<Span>): string | undefined;
  onApply(dates: Partial<Span>): void;
}

/** Changes only the dates that are picked, so plantings whose other dates differ keep their own. */
export function DatesSheet({ purpose, spans, suggested = {}, problemOf, onApply }: Props) {
  const { t, day } = useFormat();
  const [dates, setDates] = useState(suggested);
  const [picking, setPicking] = useState<keyof Span | null>(null);
  const redated = spans.map((span) => ({ ...span, ...dates }));
  const problem = problemOf(dates);
  const ends = purpose === 'finish' ? (['finishedOn'] as const) : (['plantedOn', 'finishedOn'] as const);

  if (picking) {
    return (
      <DaySheet
        title={t(`dates.${picking}`)}
        value={redated[0]?.[picking] ?? null}
        onChange={(picked) => setDates({ ...dates, [picking]: picked })}
        onClose={() => setPicking(null)}
      />
    );
  }
  return (
    <FormSheet
      title={t(`dates.${purpose}.title`)}
      hint={t(`dates.${purpose}.hint`)}
      submitLabel={purpose === 'finish' ? t('dates.finish.title') : undefined}
      isBlocked={!!problem}
      onSubmit={() => onApply(dates)}
    >
      {ends.map((end) => {
        const [value = null, ...others] = unique(redated.map((span) => span[end]));
        const text = others.length ? t('dates.mixed') : value ? day(value) : t('dates.noEnd');
        const canClear = purpose === 'edit' && end === 'finishedOn' && (value !== null || others.length > 0);
        return (
          <Field key={end} label={t(`dates.${end}`)}>
            <View style={layout.wrap}>
              <DateChip label={t(`dates.${end}`)} text={text} onPress={() => setPicking(end)} />
              {canClear && (
                <Button
                  look="plain"
                  label={t('common.clear')}
                  onPress={() => setDates({ ...dates, finishedOn: null })}
                />
              )}
            </View>
          </Field>
        );
      })}
      <FieldError message={problem} />
    </FormSheet>
  );
}
