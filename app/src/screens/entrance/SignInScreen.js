import { t } from '@lingui/core/macro';
import { logInBody } from '@private-driver/core/contracts';
import { FormField, SubmitButton } from '../../components/ui/Form';
import { PasswordField } from '../../components/ui/PasswordField';
import { Text } from '../../components/ui/Text';
import { EMAIL_INPUT } from '../../components/ui/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLogInMutation, useServerInfoQuery } from '../../store/accountApi';
import { CodeInsteadButton } from './CodeInsteadButton';
import { EntranceFrame } from './EntranceFrame';
import { Farewell } from './Farewell';

export function SignInScreen() {
  const { data: server } = useServerInfoQuery();
  const [logIn] = useLogInMutation();
  const form = useSchemaForm({
    schema: logInBody,
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => logIn(body).unwrap(),
  });

  return (
    <EntranceFrame
      title={t`Welcome back`}
      lead={
        server?.mail
          ? t`Sign in with your password, or with a code if you have none or forgot it.`
          : t`Sign in with your password.`
      }
      footer={<SubmitButton form={form} label={t`Sign in`} />}
    >
      <Farewell />
      <FormField form={form} name="email" label={t`E-mail`} {...EMAIL_INPUT} />
      <FormField
        form={form}
        name="password"
        label={t`Password`}
        as={PasswordField}
        onSubmitEditing={form.submit}
      />
      <CodeInsteadButton form={form} label={t`E-mail me a code instead`} />
      {server?.mail === false && (
        <Text variant="small">{t`This server sends no e-mail, so it cannot offer codes.`}</Text>
      )}
    </EntranceFrame>
  );
}
