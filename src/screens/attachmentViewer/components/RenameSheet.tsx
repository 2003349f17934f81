import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '../../../components/forms/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import type { CloseOverlay } from '../../../components/modals/overlayContexts';
import { attachmentSchema, type Attachment } from '../../../domain/records';
import { useServices } from '../../../hooks/useServices';
import { renameAttachment } from '../../../services/attachments/attachments';

const renameFormSchema = attachmentSchema.pick({ filename: true });

export function RenameSheet({
  attachment,
  onClose,
}: {
  attachment: Attachment;
  onClose: CloseOverlay;
}): ReactElement {
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: attachment,
  });
  return (
    <FormSheet
      title="Rename attachment"
      subject="Name"
      form={form}
      onSave={({ filename }) =>
        renameAttachment(services, attachment.id, filename)
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="filename"
        label="File name"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
