import { t } from '@lingui/core/macro';
import { profileBody } from '@private-driver/core/contracts';
import { isAnotherName } from '@private-driver/core/papers';
import { useSelector } from 'react-redux';
import { PersonFields } from '../../components/person/PersonFields';
import { Callout } from '../../components/ui/Callout';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { SubmitButton } from '../../components/ui/Form';
import { Screen } from '../../components/ui/Screen';
import { useFormValues, useSchemaForm } from '../../hooks/useSchemaForm';
import { useMeQuery, useUpdateMeMutation } from '../../store/accountApi';
import { useOwnDriverQuery } from '../../store/ownDriverApi';
import { selectUser } from '../../store/session';
import { editedFields } from '../../utils/editedFields';

export function EditProfileScreen({ navigation }) {
  useMeQuery();
  const { role, displayName, phone, kind } = useSelector(selectUser);
  const { data: driver } = useOwnDriverQuery(undefined, { skip: role !== 'driver' });
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm({
    schema: profileBody,
    defaultValues: { displayName, phone: phone ?? '', kind },
    async onSubmit(body) {
      await updateMe(editedFields(form, body)).unwrap();
      navigation.goBack();
    },
  });
  const { displayName: newName = displayName } = editedFields(form, useFormValues(form));
  const renames = isAnotherName(displayName, newName);

  const footer = (
    <>
      {renames && driver?.status === 'approved' && (
        <Callout
          tone="accent"
          message={t`With a new name we check your licences and ID card again. Until then your quotes say that they are not checked.`}
        />
      )}
      <SubmitButton form={form} label={t`Save`} />
    </>
  );
  return (
    <Screen title={t`Edit profile`} footer={footer}>
      <PersonFields form={form} />
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}
