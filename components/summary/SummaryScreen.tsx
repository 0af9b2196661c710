import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeadedList } from '@/components/ui/HeadedList';
import { TabHeader } from '@/components/ui/Header';
import { Page, Screen, usePageStyle } from '@/components/ui/Screen';
import { SelectChip } from '@/components/ui/SelectChip';
import { BAR_TEXT_SCALE, MaxTextScale } from '@/components/ui/Text';
import { GUTTER, layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { sortBy, unique } from '@/services/collections';
import { yearOf } from '@/services/measures/day';
import { yearSummary, type PlantTotal } from '@/services/rules/summary';

import { ChartHeading, ChartRow } from './SummaryChart';
import { TableHeading, TableRow } from './SummaryTable';

const VIEWS = ['chart', 'table'] as const;

const measureOf = ({ measure }: PlantTotal) => measure;

export function SummaryScreen() {
  const { t } = useFormat();
  const { plantings, harvests } = useRecords();
  const pageStyle = usePageStyle();
  const thisYear = yearOf(useToday());
  const [chosenYear, setChosenYear] = useState<number>();
  const [view, setView] = useState<(typeof VIEWS)[number]>('chart');

  const year = chosenYear ?? thisYear;
  const years = useMemo(
    () => sortBy(unique([thisYear, ...harvests.map(({ date }) => yearOf(date))]), (each) => -each),
    [harvests, thisYear],
  );
  const totals = useMemo(() => yearSummary(plantings, harvests, year), [plantings, harvests, year]);
  const [Heading, Row] = view === 'chart' ? [ChartHeading, ChartRow] : [TableHeading, TableRow];

  return (
    <Screen title={t('summary.title')}>
      <TabHeader title={t('summary.title')} />
      {harvests.length > 0 && (
        <MaxTextScale value={BAR_TEXT_SCALE}>
          <View style={[layout.readable, layout.wrap, styles.controls]}>
            <SelectChip
              label={t('journal.year')}
              options={years}
              value={year}
              textOf={String}
              onChange={(each) => setChosenYear(each)}
            />
            <Choice
              hidesLabel
              label={t('summary.view')}
              options={VIEWS}
              value={view}
              textOf={(each) => t(`summary.${each}`)}
              onChange={(each) => setView(each)}
            />
          </View>
        </MaxTextScale>
      )}
      {totals.length ? (
        <HeadedList
          key={view}
          {...(view === 'table' && { role: 'table', 'aria-label': t('summary.title') })}
          tabIndex={0}
          items={totals}
          groupOf={measureOf}
          headingOf={(measure) => <Heading measure={measure} year={year} />}
          keyOf={({ plantId, measure }) => `${plantId} ${measure}`}
          rowOf={(total) => <Row total={total} year={year} />}
          contentContainerStyle={pageStyle}
        />
      ) : (
        <Page>
          <EmptyState
            icon="chart-bar"
            title={t('summary.empty.title', { year })}
            message={t('summary.empty.message')}
            action={{ label: t('common.toBeds'), onPress: () => router.navigate('/') }}
          />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', paddingHorizontal: GUTTER },
});
