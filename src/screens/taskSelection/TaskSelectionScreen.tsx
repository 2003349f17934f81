import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import type { ScreenProps } from '../../app/navigation/routes';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { SplitRow } from '../../components/ui/SplitRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { sortTasks } from '../../domain/checklist';
import { formatCount, joinLabels, STATUS_LABELS } from '../../domain/labels';
import type { Task } from '../../domain/records';
import { useTasks } from '../../hooks/useDatabaseQuery';
import { useSelection } from '../../hooks/useSelection';
import { useServices } from '../../hooks/useServices';
import { CATEGORY_STYLES, RADII, SPACING } from '../../theme';
import { useArchiveExport } from './hooks/useArchiveExport';

/** Chooses the contents of a closure report or an evidence pack. */
export function TaskSelectionScreen({
  navigation,
  route,
}: ScreenProps<'TaskSelection'>): ReactElement {
  const { output, taskId } = route.params;
  const { database } = useServices();
  const exportArchive = useArchiveExport();
  const tasks = useTasks();
  const sortedTasks = useMemo(
    () =>
      sortTasks(tasks).sort(
        (left, right) =>
          Number(right.id === taskId) - Number(left.id === taskId),
      ),
    [tasks, taskId],
  );
  const allTaskIds = tasks.map(({ id }) => id);
  const {
    selectedItems: taskIds,
    setSelectedItems,
    toggleItem,
  } = useSelection(taskId ? [taskId] : allTaskIds);
  const [includesEntries, setIncludesEntries] = useState(true);
  const title = output === 'report' ? 'Closure report' : 'Evidence pack';
  const areAllSelected = taskIds.length === tasks.length;

  if (tasks.length === 0) {
    return (
      <ScrollScreen title={title}>
        <EmptyState
          icon="document-text"
          tone="secondary"
          title="Nothing to report yet"
          message="Add a task first. Its steps, payments and files then appear here."
        />
      </ScrollScreen>
    );
  }

  function renderTask({ item }: ListRenderItemInfo<Task>): ReactElement {
    const fileCount = database.listRecordsByTask('attachments', item.id).length;
    return (
      <Card style={styles.rowCard}>
        <CheckboxRow
          {...CATEGORY_STYLES[item.category]}
          title={item.title}
          subtitle={joinLabels([
            item.provider ?? STATUS_LABELS[item.status],
            fileCount > 0 && formatCount(fileCount, 'file'),
          ])}
          isChecked={taskIds.includes(item.id)}
          onChange={() => toggleItem(item.id)}
        />
      </Card>
    );
  }

  const options = { taskIds, includesEntries };
  const action =
    output === 'report'
      ? {
          label: 'Preview report',
          onPress: () => navigation.navigate('ReportPreview', options),
        }
      : {
          label: 'Create evidence pack',
          onPress: () => exportArchive(options),
        };

  return (
    <ListScreen
      title={title}
      data={sortedTasks}
      keyExtractor={({ id }) => id}
      renderItem={renderTask}
      footer={<Button {...action} isDisabled={taskIds.length === 0} />}
      ListHeaderComponent={
        <>
          <Card style={styles.rowCard}>
            <SwitchRow
              title="Include activity entries"
              subtitle="Your task notes are never included"
              isChecked={includesEntries}
              onChange={setIncludesEntries}
            />
          </Card>
          <SplitRow style={styles.selectionRow}>
            <Text variant="rowTitle" role="heading">
              {taskIds.length} of {formatCount(tasks.length, 'task')}
            </Text>
            <TextButton
              label={areAllSelected ? 'Select none' : 'Select all'}
              onPress={() => setSelectedItems(areAllSelected ? [] : allTaskIds)}
            />
          </SplitRow>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  rowCard: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  selectionRow: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
