import type { ReactElement } from 'react';
import { useFileDelivery } from '../../hooks/useFileDelivery';
import type { OutputFile } from '../../services/outputFiles';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface FileActionsProps {
  /** The buttons are disabled while this is null. */
  file: OutputFile | null;
  savedMessage: string;
}

export function FileActions({
  file,
  savedMessage,
}: FileActionsProps): ReactElement {
  const { saveFile, shareFile } = useFileDelivery();
  return (
    <ButtonRow>
      <Button
        label="Save a copy"
        icon="download-outline"
        variant="tinted"
        isDisabled={!file}
        onPress={() => file && saveFile(file, savedMessage)}
      />
      <Button
        label="Share"
        icon="share-outline"
        isDisabled={!file}
        onPress={() => file && shareFile(file)}
      />
    </ButtonRow>
  );
}
