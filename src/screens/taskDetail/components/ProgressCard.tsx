import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useOverlays } from '../../../components/modals/overlayContexts';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { SplitRow } from '../../../components/ui/SplitRow';
import { TextButton } from '../../../components/ui/TextButton';
import type { Task, TaskStatus } from '../../../domain/records';
import { buildSteps, getNextStatus } from '../../../domain/steps';
import { useTaskRecords } from '../../../hooks/useDatabaseQuery';
import { FADE_IN, SPACING } from '../../../theme';
import { useStepActions } from '../hooks/useStepActions';
import { DeadlineButton } from './DeadlineButton';
import { DeadlineSheet } from './DeadlineSheet';
import { StepMarker } from './StepMarker';
import { StepRow } from './StepRow';

export function ProgressCard({ task }: { task: Task }): ReactElement {
  const { presentOverlay } = useOverlays();
  const steps = buildSteps(task.status, useTaskRecords('stepEvents', task.id));
  const { recordNextStep, markClosed, undoStep, editStepDate } =
    useStepActions(task);
  // The step that was just recorded, for which a new deadline is on offer.
  const [offeredStatus, setOfferedStatus] = useState<TaskStatus | null>(null);
  const isClosed = task.status === 'closed';

  async function handleRecord(): Promise<void> {
    if (await recordNextStep()) {
      setOfferedStatus(getNextStatus(task.status));
    }
  }

  function editDeadline(): Promise<unknown> {
    setOfferedStatus(null);
    return presentOverlay(onClose => (
      <DeadlineSheet task={task} onClose={onClose} />
    ));
  }

  return (
    <Card
      title="Progress"
      accessory={<DeadlineButton task={task} onPress={editDeadline} />}
    >
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step.status} style={styles.step}>
            <StepMarker
              state={step.state}
              followingState={steps[index + 1]?.state}
            />
            <StepRow
              step={step}
              isCurrent={step.status === task.status}
              onRecord={handleRecord}
              onEditDate={editStepDate}
            />
          </View>
        ))}
      </View>
      {offeredStatus === task.status && !isClosed && (
        <Animated.View entering={FADE_IN}>
          <Banner
            icon="calendar"
            tone="info"
            message={
              task.deadline
                ? 'Does the next step have a different deadline?'
                : 'Does the next step have a deadline?'
            }
          >
            <TextButton
              label="Set new deadline"
              color="info"
              onPress={editDeadline}
            />
            <TextButton
              label="Not now"
              color="info"
              onPress={() => setOfferedStatus(null)}
            />
          </Banner>
        </Animated.View>
      )}
      <Divider />
      <SplitRow style={styles.actions}>
        {task.status === 'not_started' ? (
          <View />
        ) : (
          <TextButton label="Undo last step" onPress={undoStep} />
        )}
        {!isClosed && <TextButton label="Mark closed" onPress={markClosed} />}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  step: { flexDirection: 'row', gap: SPACING.md },
  actions: { marginVertical: -SPACING.md },
});
