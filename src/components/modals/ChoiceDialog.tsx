import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Button, type ButtonVariant } from '../ui/Button';
import { Dialog, type DialogContent } from './Dialog';
import type { CloseOverlay } from './overlayContexts';

export interface ChoiceDialogOptions<
  Value extends string,
> extends DialogContent {
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  choices: readonly { label: string; value: Value; variant?: ButtonVariant }[];
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
}

export function ChoiceDialog<Value extends string>({
  details,
  choices,
  cancelLabel = 'Cancel',
  onClose,
  ...content
}: ChoiceDialogOptions<Value> & {
  onClose: CloseOverlay<Value>;
}): ReactElement {
  const styles = useStyles();
  return (
    <Dialog {...content} onDismiss={() => onClose()}>
      {details && <View style={styles.details}>{details}</View>}
      <View style={styles.buttons}>
        {choices.map(({ label, value, variant }) => (
          <Button
            key={value}
            label={label}
            variant={variant}
            onPress={() => onClose(value)}
          />
        ))}
        {cancelLabel !== null && (
          <Button
            label={cancelLabel}
            variant="neutral"
            onPress={() => onClose()}
          />
        )}
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  details: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
