import { View } from 'react-native';

import { FrostBanner } from '@/components/calendar/FrostBanner';
import { TaskIcon } from '@/components/calendar/TaskIcon';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/contexts/format';
import { useCalendar } from '@/hooks/useCalendar';
import { periodsOf, type Plant } from '@/services/model/plant';

export function PlantDates({ plant }: { readonly plant: Plant }) {
  const { t, dayRange } = useFormat();
  const calendar = useCalendar();
  if (!periodsOf(plant).length) return null;
  if (!calendar) return <FrostBanner />;
  return (
    <Card title={t('plants.thisYear')}>
      <View>
        {periodsOf(plant).map(({ task, period }) => {
          const isOpen = calendar.openTasks(plant).includes(task);
          const title = [t(`plants.task.${task}`), isOpen && t('plants.now')].filter(Boolean).join(' · ');
          return (
            <Row
              key={task}
              leading={<TaskIcon task={task} />}
              title={title}
              color={isOpen ? 'primary' : undefined}
              detail={dayRange(calendar.windowOf(period))}
            />
          );
        })}
      </View>
    </Card>
  );
}
