import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { ScreenProps } from '../../app/navigation/routes';
import { TextField } from '../../components/forms/TextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { TextButton } from '../../components/ui/TextButton';
import {
  buildFollowUpMessage,
  type FollowUpMessage,
} from '../../domain/followUpMessage';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAmountFormat, useMove } from '../../hooks/useMove';
import { usePlatform } from '../../hooks/usePlatform';
import { readTaskDetails } from '../../services/taskDetails';

const messageSchema = z.object({
  subject: z.string().trim(),
  message: z.string().trim().min(1, 'Write a message'),
});

export function FollowUpScreen({
  navigation,
  route,
}: ScreenProps<'FollowUp'>): ReactElement {
  const { fileExporter } = usePlatform();
  const { runWithErrorDialog } = useDialogs();
  const move = useMove();
  const format = useAmountFormat();
  const draft = useDatabaseQuery(database => {
    const task = database.getRecord('tasks', route.params.taskId);
    return task
      ? buildFollowUpMessage(readTaskDetails(database, task), move, format)
      : undefined;
  });
  // A new draft, such as one with the sender's name, replaces only text that the user has not edited.
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(messageSchema),
    values: draft,
    resetOptions: { keepDirtyValues: true },
  });
  useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  function shareMessage(content: FollowUpMessage): Promise<boolean> {
    return runWithErrorDialog(() => fileExporter.shareText(content), {
      title: 'Couldn’t share the message',
      message: 'Try again, or copy the text into your mail app.',
    });
  }

  return (
    <ScrollScreen
      title="Follow-up message"
      isForm
      footer={
        <Button
          label="Share message"
          icon="share-outline"
          onPress={handleSubmit(shareMessage)}
        />
      }
    >
      {move.senderName === null && (
        <Banner
          icon="person"
          tone="info"
          message="Your name and forwarding address can be filled in for you."
        >
          <TextButton
            label="Add your details"
            color="info"
            onPress={() => navigation.navigate('MoveEdit')}
          />
        </Banner>
      )}
      <Card>
        <TextField control={control} name="subject" label="Subject" />
        <TextField
          control={control}
          name="message"
          label="Message"
          multiline
          style={styles.message}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 480 },
});
