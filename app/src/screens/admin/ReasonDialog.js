import { t } from '@lingui/core/macro';
import { reasonBody } from '@private-driver/core/contracts';
import { LIMITS } from '@private-driver/core/limits';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { FormField, SubmitButton } from '../../components/ui/Form';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** Asks why, and closes once `onConfirm({reason})` has succeeded. */
export function ReasonDialog({ confirmLabel, onConfirm, onClose, ...props }) {
  const form = useSchemaForm({
    schema: reasonBody,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await onConfirm(body);
      onClose();
    },
  });

  return (
    <Dialog
      // A stray tap beside the dialog must not cost what was typed.
      onClose={() => form.unsaved || onClose()}
      actions={
        <>
          <SubmitButton form={form} variant="danger" label={confirmLabel} />
          <Button compact variant="quiet" label={t`Cancel`} onPress={onClose} />
        </>
      }
      {...props}
    >
      <FormField form={form} name="reason" label={t`Reason`} multiline limit={LIMITS.reason} />
    </Dialog>
  );
}
