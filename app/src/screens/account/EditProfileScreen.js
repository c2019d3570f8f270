import { profileBody } from '@private-driver/core/contracts';
import { formatPhone } from '@private-driver/core/phone';
import { useSelector } from 'react-redux';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { SubmitButton } from '../../components/ui/Form';
import { PersonFields } from '../../components/person/PersonFields';
import { Screen } from '../../components/ui/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUpdateMeMutation } from '../../store/accountApi';
import { selectUser } from '../../store/session';

export function EditProfileScreen({ navigation }) {
  const { displayName, phone, kind } = useSelector(selectUser);
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm({
    schema: profileBody,
    defaultValues: { displayName, phone: formatPhone(phone) ?? '', kind },
    async onSubmit(body) {
      await updateMe(body).unwrap();
      navigation.goBack();
    },
  });

  return (
    <Screen title="Edit profile" footer={<SubmitButton form={form} label="Save" />}>
      <PersonFields form={form} />
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}
