import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogs } from '../../hooks/useDialogs';
import { SPACING } from '../../theme';
import { Button } from '../ui/Button';
import type { CloseOverlay } from './overlayContexts';
import { Sheet, SheetHeader } from './Sheet';

interface FormSheetProps<
  Values extends FieldValues,
  Output,
> extends PropsWithChildren {
  title: string;
  /** Names the edited thing in buttons and messages, such as "Payment". */
  subject: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** When this throws, the sheet stays open with its values. */
  onSave(values: Output): void;
  /** Adds a delete button. message names what will be lost. */
  deletion?: { message: string; onDelete(): void };
  onClose: CloseOverlay;
}

/** A sheet that saves or deletes one record, and asks before discarding changes. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  subject,
  form,
  onSave,
  deletion,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactElement {
  const insets = useSafeAreaInsets();
  const { confirmDeletion, confirmDiscard, runWrite } = useDialogs();
  const { isDirty } = useFormState({ control: form.control });
  const noun = subject.toLowerCase();

  async function handleDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  async function handleSave(values: Output): Promise<void> {
    if (await runWrite(() => onSave(values), `${subject} saved`)) {
      onClose();
    }
  }

  async function handleDelete(): Promise<void> {
    if (
      deletion &&
      (await confirmDeletion(`Delete this ${noun}?`, deletion.message)) &&
      (await runWrite(deletion.onDelete, `${subject} deleted`))
    ) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onDismiss={handleDismiss} isSwipeEnabled={!isDirty}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetHeader title={title} onDismiss={handleDismiss} />
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {children}
          <Button
            label={`Save ${noun}`}
            onPress={form.handleSubmit(handleSave)}
            style={styles.saveButton}
          />
          {deletion && (
            <Button
              label={`Delete ${noun}`}
              variant="destructiveTinted"
              onPress={handleDelete}
            />
          )}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  saveButton: { marginTop: SPACING.xs },
});
