import { router } from 'expo-router';
import { memo } from 'react';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeadedList } from '@/components/ui/HeadedList';
import { Row } from '@/components/ui/Row';
import { usePageStyle } from '@/components/ui/Screen';
import { useFormat } from '@/contexts/format';
import { useGarden } from '@/hooks/useGarden';
import { useIdealToday } from '@/hooks/useIdealToday';
import type { TodayTask } from '@/services/rules/idealToday';

import { TaskIcon } from './TaskIcon';

const TaskRow = memo(function TaskRow({ plant, task, bedIds }: TodayTask) {
  const format = useFormat();
  const bedNames = useGarden(({ beds }) =>
    format.list(beds.filter(({ id }) => bedIds.includes(id)).map(({ name }) => name)),
  );
  return (
    <Row
      leading={<PlantPicture plant={plant} />}
      title={format.plant(plant)}
      detail={[format.t(`plants.task.${task}`), bedNames].filter(Boolean).join(' · ')}
      trailing={<TaskIcon task={task} />}
      onPress={() => router.push(`/plants/${plant.id}`)}
    />
  );
});

const sourceOf = ({ source }: TodayTask) => source;

export function TodayList({ onShowYear }: { onShowYear(): void }) {
  const { t } = useFormat();
  return (
    <HeadedList
      items={useIdealToday()}
      groupOf={sourceOf}
      headingOf={(source) => t(`calendar.source.${source}`)}
      keyOf={({ plant, task }) => `${plant.id} ${task}`}
      rowOf={(task) => <TaskRow {...task} />}
      contentContainerStyle={usePageStyle()}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-check-outline"
          title={t('calendar.restDay.title')}
          message={t('calendar.restDay.message')}
          action={{ label: t('calendar.restDay.action'), onPress: onShowYear }}
        />
      }
    />
  );
}
