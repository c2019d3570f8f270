import { t } from '@lingui/core/macro';
import { savedPlaceBody } from '@private-driver/core/contracts';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Dialog } from '../../../components/ui/Dialog';
import { FormField, SubmitButton } from '../../../components/ui/Form';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { newClientKey } from '../../../services/keys';
import {
  useRemoveSavedPlaceMutation,
  useSavedPlacesQuery,
  useSavePlaceMutation,
} from './savedPlacesApi';

const nameBody = savedPlaceBody.pick({ name: true });

function SavePlaceDialog({ saved, placeId, placeLabel, detail, onClose }) {
  const [id] = useState(() => saved?.id ?? newClientKey());
  const [savePlace] = useSavePlaceMutation();
  const [remove, removing] = useRemoveSavedPlaceMutation();
  const form = useSchemaForm({
    schema: nameBody,
    defaultValues: { name: saved?.name ?? '' },
    onSubmit: ({ name }) => savePlace({ id, name, placeId, detail }).unwrap().then(onClose),
  });

  return (
    <Dialog
      title={saved ? t`Saved place` : t`Save this place`}
      message={[detail, placeLabel].filter(Boolean).join(', ')}
      onClose={onClose}
      actions={
        <>
          <Failure error={removing.error} />
          <SubmitButton form={form} label={t`Save`} />
          {saved && (
            <Button
              compact
              variant="danger"
              label={t`Remove from saved places`}
              busy={removing.isLoading}
              onPress={() => remove(id).then(({ error }) => error || onClose())}
            />
          )}
          <Button compact variant="quiet" label={t`Not now`} onPress={onClose} />
        </>
      }
    >
      <FormField
        autoFocus
        form={form}
        name="name"
        label={t`Name of the place`}
        placeholder={t`My hotel`}
        hint={t`It comes first in search, on all your devices`}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}

/** Keeps a place and its line with the account, or renames or removes one that is kept. */
export function SavePlaceButton({ label, place, placeLabel, line }) {
  const [open, setOpen] = useState(false);
  const { data: places } = useSavedPlacesQuery(undefined, { refetchOnMountOrArgChange: false });
  const detail = line.trim() || null;
  const saved = places?.find((other) => other.placeId === place.id && other.detail === detail);
  const name = saved?.name;

  return (
    <>
      <IconButton
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        tone={saved ? 'accent' : 'hint'}
        label={saved ? t`Saved as ${name}` : label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SavePlaceDialog
          {...{ saved, placeLabel, detail }}
          placeId={place.id}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
