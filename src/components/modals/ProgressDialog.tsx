import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Dialog, type DialogContent } from './Dialog';

export interface ProgressDialogHandle {
  setProgress(fraction: number): void;
}

interface ProgressDialogProps extends DialogContent {
  ref: Ref<ProgressDialogHandle>;
  onCancel(): void;
}

export function ProgressDialog({
  ref,
  onCancel,
  ...content
}: ProgressDialogProps): ReactElement {
  const [percentage, setPercentage] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);
  useImperativeHandle(
    ref,
    () => ({
      setProgress: fraction => setPercentage(Math.floor(fraction * 100)),
    }),
    [],
  );

  function handleCancel(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <Dialog {...content}>
      <View
        accessible
        role="progressbar"
        aria-label={content.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <ProgressBar
          segments={[{ fraction: percentage / 100, color: 'progressPrimary' }]}
        />
        <Text variant="smallMedium" color="textSecondary" isCentered isNumeric>
          {isCancelling ? 'Stopping…' : `${percentage}%`}
        </Text>
      </View>
      <Button
        label="Cancel"
        variant="neutral"
        isDisabled={isCancelling}
        onPress={handleCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
