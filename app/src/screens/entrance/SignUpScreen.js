import { t } from '@lingui/core/macro';
import { signUpBody } from '@private-driver/core/contracts';
import { FormField, SubmitButton } from '../../components/ui/Form';
import { PasswordField } from '../../components/ui/PasswordField';
import { EMAIL_INPUT } from '../../components/ui/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignUpMutation } from '../../store/accountApi';
import { CodeInsteadButton } from './CodeInsteadButton';
import { EntranceFrame } from './EntranceFrame';

export function SignUpScreen() {
  const [signUp] = useSignUpMutation();
  const form = useSchemaForm({
    schema: signUpBody,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: (body) => signUp(body).unwrap(),
  });

  return (
    <EntranceFrame
      title={t`Create account`}
      lead={t`Free for passengers, hotels and drivers.`}
      footer={<SubmitButton form={form} label={t`Create account`} />}
    >
      <FormField form={form} name="displayName" label={t`Name`} autoComplete="name" />
      <FormField form={form} name="email" label={t`E-mail`} {...EMAIL_INPUT} />
      <FormField
        form={form}
        name="password"
        label={t`Password`}
        as={PasswordField}
        isNew
        onSubmitEditing={form.submit}
      />
      <CodeInsteadButton form={form} label={t`Use an e-mailed code instead`} />
    </EntranceFrame>
  );
}
