import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Page, Screen } from '@/components/ui/Screen';
import { BAR_TEXT_SCALE, MaxTextScale } from '@/components/ui/Text';
import { GUTTER, layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCalendar } from '@/hooks/useCalendar';

import { FrostBanner } from './FrostBanner';
import { Timeline } from './Timeline';
import { TodayList } from './TodayList';

const VIEWS = ['today', 'year'] as const;

export function CalendarScreen() {
  const { t } = useFormat();
  const calendar = useCalendar();
  const [view, setView] = useState<(typeof VIEWS)[number]>('today');
  return (
    <Screen title={t('common.tab.calendar')}>
      <TabHeader title={t('common.tab.calendar')} />
      {calendar ? (
        <>
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <View style={[layout.readable, styles.views]}>
              <Choice
                hidesLabel
                label={t('summary.view')}
                options={VIEWS}
                value={view}
                textOf={(each) => t(`calendar.${each}`)}
                onChange={(each) => setView(each)}
              />
            </View>
          </MaxTextScale>
          {view === 'today' ? (
            <TodayList onShowYear={() => setView('year')} />
          ) : (
            <Timeline calendar={calendar} />
          )}
        </>
      ) : (
        <Page>
          <FrostBanner />
          <EmptyState
            icon="snowflake"
            title={t('calendar.noFrost.title')}
            message={t('calendar.noFrost.message')}
          />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: GUTTER } });
