import { t } from '@lingui/core/macro';
import { passwordBody } from '@private-driver/core/contracts';
import { useSelector } from 'react-redux';
import { FormField, SubmitButton } from '../../components/ui/Form';
import { PasswordField } from '../../components/ui/PasswordField';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useChangePasswordMutation, useServerInfoQuery } from '../../store/accountApi';
import { selectUser } from '../../store/session';

export function PasswordScreen({ navigation }) {
  const { hasPassword } = useSelector(selectUser);
  const { data: server } = useServerInfoQuery();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: passwordBody,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      await changePassword(body).unwrap();
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={hasPassword ? t`Change password` : t`Set a password`}
      footer={<SubmitButton form={form} label={t`Save password`} />}
    >
      {hasPassword && (
        <FormField
          form={form}
          name="currentPassword"
          label={t`Current password`}
          hint={
            server?.mail
              ? t`Forgot it? Sign in with an e-mailed code, then leave this empty`
              : undefined
          }
          as={PasswordField}
        />
      )}
      <FormField
        form={form}
        name="password"
        label={t`New password`}
        as={PasswordField}
        isNew
        onSubmitEditing={form.submit}
      />
      <Text tone="muted">{t`Saving signs you out on every other device.`}</Text>
    </Screen>
  );
}
