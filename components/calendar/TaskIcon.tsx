import { Icon, type IconName } from '@/components/ui/Icon';
import type { Task } from '@/services/model/plant';

const TASK_ICONS: Record<Task, IconName> = {
  sowIndoor: 'home',
  sowDirect: 'seed',
  transplant: 'shovel',
  harvest: 'basket',
};

/** Each task has a shape as well as a colour. */
export const TaskIcon = ({ task, size }: { readonly task: Task; readonly size?: number }) => (
  <Icon name={TASK_ICONS[task]} color={task} size={size} />
);
