import { logInBody } from '@private-driver/core/contracts';
import { FormField, SubmitButton } from '../../components/ui/Form';
import { PasswordField } from '../../components/ui/PasswordField';
import { EMAIL_INPUT } from '../../components/ui/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLogInMutation } from '../../store/accountApi';
import { CodeInsteadButton } from './CodeInsteadButton';
import { EntranceFrame } from './EntranceFrame';

export function SignInScreen() {
  const [logIn] = useLogInMutation();
  const form = useSchemaForm({
    schema: logInBody,
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => logIn(body).unwrap(),
  });

  return (
    <EntranceFrame
      title="Welcome back"
      lead="Sign in with your password, or with a code if you have none or forgot it."
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <FormField form={form} name="email" label="E-mail" {...EMAIL_INPUT} />
      <FormField
        form={form}
        name="password"
        label="Password"
        as={PasswordField}
        onSubmitEditing={form.submit}
      />
      <CodeInsteadButton form={form} label="E-mail me a code instead" />
    </EntranceFrame>
  );
}
