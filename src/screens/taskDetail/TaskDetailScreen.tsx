import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { CATEGORY_LABELS, joinLabels } from '../../domain/labels';
import { useTask } from '../../hooks/useDatabaseQuery';
import { ActivityCard } from './components/ActivityCard';
import { AttachmentsCard } from './components/AttachmentsCard';
import { DetailsCard } from './components/DetailsCard';
import { ProgressCard } from './components/ProgressCard';
import { RefundCard } from './components/RefundCard';
import { SendCard } from './components/SendCard';

export function TaskDetailScreen({
  navigation,
  route,
}: ScreenProps<'TaskDetail'>): ReactElement | null {
  const { taskId } = route.params;
  const task = useTask(taskId);
  // Deleting the task removes this screen from the stack.
  if (!task) {
    return null;
  }
  return (
    <ScrollScreen
      key={taskId}
      title={task.title}
      subtitle={joinLabels([CATEGORY_LABELS[task.category], task.provider])}
      action={{
        label: 'Edit',
        onPress: () => navigation.navigate('TaskEdit', { taskId }),
      }}
    >
      <ProgressCard task={task} />
      <RefundCard task={task} />
      <DetailsCard task={task} />
      <AttachmentsCard taskId={taskId} />
      <ActivityCard taskId={taskId} />
      <SendCard task={task} />
    </ScrollScreen>
  );
}
