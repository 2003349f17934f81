import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { ListGroup, ListRow } from '../../../components/ui/ListRow';
import type { Task } from '../../../domain/records';
import {
  useRefundSummary,
  useTaskRecords,
} from '../../../hooks/useDatabaseQuery';

/** Renders nothing until the task has something to follow up or to prove. */
export function SendCard({ task }: { task: Task }): ReactElement | null {
  const navigation = useNavigation();
  const { outstandingMinor } = useRefundSummary(task);
  const hasAttachments = useTaskRecords('attachments', task.id).length > 0;
  const canFollowUp =
    outstandingMinor > 0 ||
    (task.status !== 'not_started' && task.status !== 'closed');
  if (!canFollowUp && !hasAttachments) {
    return null;
  }
  return (
    <Card title="Send">
      <ListGroup>
        {canFollowUp && (
          <ListRow
            icon="chatbubble-ellipses"
            tone="secondary"
            title="Follow-up message"
            subtitle="A polite draft, ready to edit"
            onPress={() => navigation.navigate('FollowUp', { taskId: task.id })}
          />
        )}
        {hasAttachments && (
          <ListRow
            icon="archive"
            tone="info"
            title="Evidence pack"
            subtitle="This task’s report and files in one ZIP"
            onPress={() =>
              navigation.navigate('TaskSelection', {
                output: 'archive',
                taskId: task.id,
              })
            }
          />
        )}
      </ListGroup>
    </Card>
  );
}
