import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../app/navigation/routes';
import { FormCard } from '../../components/forms/FormCard';
import {
  MoveFields,
  moveFormSchema,
  type MoveFormValues,
} from '../../components/forms/MoveFields';
import { TextField } from '../../components/forms/TextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMove } from '../../hooks/useMove';
import { useServices } from '../../hooks/useServices';
import { updateMove } from '../../services/moves';

export function MoveEditScreen({
  navigation,
}: ScreenProps<'MoveEdit'>): ReactElement {
  const services = useServices();
  const { runWrite } = useDialogs();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(moveFormSchema),
    defaultValues: useMove(),
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function saveMove(values: MoveFormValues): Promise<void> {
    if (await runWrite(() => updateMove(services, values), 'Move saved')) {
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen
      title="Edit move"
      isForm
      footer={<Button label="Save" onPress={handleSubmit(saveMove)} />}
    >
      <FormCard>
        <MoveFields control={control} />
        {formState.dirtyFields.departureDate && (
          <Text variant="small" color="textSecondary">
            Task deadlines keep their own dates.
          </Text>
        )}
      </FormCard>
      <FormCard title="Your details">
        <Text variant="small" color="textSecondary">
          Shown in reports and follow-up messages.
        </Text>
        <TextField
          control={control}
          name="senderName"
          label="Your name"
          isOptional
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="forwardingAddress"
          label="Forwarding address"
          isOptional
          multiline
          autoCapitalize="words"
        />
      </FormCard>
    </ScrollScreen>
  );
}
