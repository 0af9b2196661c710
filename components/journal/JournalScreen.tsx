import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { HeadedList } from '@/components/ui/HeadedList';
import { TabHeader } from '@/components/ui/Header';
import { Screen, usePageStyle } from '@/components/ui/Screen';
import { SelectChip } from '@/components/ui/SelectChip';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { byId, unique } from '@/services/collections';
import { yearOf } from '@/services/measures/day';
import { journalOf, type JournalLine } from '@/services/rules/journal';

import { JournalRow } from './JournalRow';

const dateOf = ({ date }: JournalLine) => date;

export function JournalScreen() {
  const { t, day } = useFormat();
  const today = useToday();
  const { beds, plantings, harvests } = useRecords();
  const [filters, setFilters] = useState<{ bedId?: string; year?: number }>({});

  const journal = useMemo(() => journalOf(plantings, harvests, today), [plantings, harvests, today]);
  const years = useMemo(() => unique(unique(journal.map(dateOf)).map(yearOf)), [journal]);
  const bed = byId(beds).get(filters.bedId ?? '');
  const { year } = filters;
  const lines = useMemo(
    () =>
      journal.filter(
        ({ planting, date }) => (!bed || planting.bedId === bed.id) && (!year || yearOf(date) === year),
      ),
    [journal, bed, year],
  );

  const filterBar = (
    <View style={layout.wrap}>
      <SelectChip
        label={t('journal.bed')}
        options={[undefined, ...beds]}
        value={bed}
        textOf={(each) => each?.name ?? t('journal.allBeds')}
        onChange={(each) => setFilters({ year, bedId: each?.id })}
      />
      <SelectChip
        label={t('journal.year')}
        options={[undefined, ...years]}
        value={year}
        textOf={(each) => String(each ?? t('journal.allYears'))}
        onChange={(each) => setFilters({ ...filters, year: each })}
      />
    </View>
  );
  const empty = journal.length
    ? {
        title: t('journal.noMatch.title'),
        message: t('journal.noMatch.message'),
        action: { label: t('journal.noMatch.action'), onPress: () => setFilters({}) },
      }
    : {
        title: t('journal.empty.title'),
        message: t('journal.empty.message'),
        action: { label: t('common.toBeds'), onPress: () => router.navigate('/') },
      };
  return (
    <Screen title={t('common.tab.journal')}>
      <TabHeader title={t('common.tab.journal')} />
      <HeadedList
        items={lines}
        groupOf={dateOf}
        headingOf={day}
        keyOf={({ id }) => id}
        rowOf={(line) => <JournalRow line={line} />}
        contentContainerStyle={usePageStyle()}
        ListHeaderComponent={journal.length ? filterBar : null}
        ListEmptyComponent={<EmptyState icon="notebook-outline" {...empty} />}
      />
    </Screen>
  );
}
