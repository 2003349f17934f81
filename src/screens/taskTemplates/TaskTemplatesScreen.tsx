import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { ListGroup } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { CATEGORY_LABELS, formatCount } from '../../domain/labels';
import { TASK_CATEGORIES } from '../../domain/records';
import {
  findAddedTemplates,
  TASK_TEMPLATES,
  type TaskTemplate,
} from '../../domain/taskTemplates';
import { useDialogs } from '../../hooks/useDialogs';
import { useSelection } from '../../hooks/useSelection';
import { useServices } from '../../hooks/useServices';
import { createTasks } from '../../services/tasks';
import { CATEGORY_STYLES } from '../../theme';

export function TaskTemplatesScreen({
  navigation,
}: ScreenProps<'TaskTemplates'>): ReactElement {
  const services = useServices();
  const { runWrite } = useDialogs();
  const [addedTemplates] = useState(() =>
    findAddedTemplates(services.database.listRecords('tasks')),
  );
  const { selectedItems, toggleItem } = useSelection<TaskTemplate>([]);
  const countLabel = formatCount(selectedItems.length, 'task');

  async function handleAdd(): Promise<void> {
    const inputs = TASK_TEMPLATES.filter(template =>
      selectedItems.includes(template),
    ).map(({ title, category }) => ({ title, category }));
    if (
      await runWrite(() => createTasks(services, inputs), `${countLabel} added`)
    ) {
      navigation.goBack();
    }
  }

  function renderTemplate(template: TaskTemplate): ReactElement {
    const isAdded = addedTemplates.includes(template);
    return (
      <CheckboxRow
        {...CATEGORY_STYLES[template.category]}
        key={template.title}
        title={template.title}
        subtitle={isAdded ? 'Already added' : template.description}
        isChecked={isAdded || selectedItems.includes(template)}
        isDisabled={isAdded}
        onChange={() => toggleItem(template)}
      />
    );
  }

  return (
    <ScrollScreen
      title="Common tasks"
      footer={
        <Button
          label={
            selectedItems.length > 0
              ? `Add ${countLabel}`
              : 'Choose tasks to add'
          }
          isDisabled={selectedItems.length === 0}
          onPress={handleAdd}
        />
      }
    >
      <Text variant="small" color="textSecondary">
        Tick what applies to you. Add deadlines from your own contracts
        afterwards.
      </Text>
      {TASK_CATEGORIES.map(category => (
        <Card key={category} title={CATEGORY_LABELS[category]}>
          <ListGroup>
            {TASK_TEMPLATES.filter(
              template => template.category === category,
            ).map(renderTemplate)}
          </ListGroup>
        </Card>
      ))}
    </ScrollScreen>
  );
}
