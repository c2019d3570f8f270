import { codeRequestBody, codeVerifyBody } from '@private-driver/core/contracts';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Callout, Failure } from '../../components/ui/Callout';
import { FormControl, FormField, SubmitButton } from '../../components/ui/Form';
import { EMAIL_INPUT } from '../../components/ui/TextField';
import { BackButton } from '../../components/ui/TopBar';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/accountApi';
import { CODE_LENGTH, CodeBoxes } from '../../components/person/CodeBoxes';
import { EntranceFrame } from './EntranceFrame';

export function CodeScreen({ route }) {
  const [{ email, sent }, setProgress] = useState({ email: route.params?.email ?? '' });
  return sent ? (
    <CodeEntry email={email} onBack={() => setProgress({ email })} />
  ) : (
    <AddressEntry email={email} onSent={(address) => setProgress({ email: address, sent: true })} />
  );
}

function AddressEntry({ email, onSent }) {
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: codeRequestBody,
    defaultValues: { email },
    async onSubmit(body) {
      await requestCode(body).unwrap();
      onSent(body.email);
    },
  });

  return (
    <EntranceFrame
      title="Sign in by code"
      lead="We e-mail you six digits. A new address gets a new account."
      footer={<SubmitButton form={form} label="Send code" />}
    >
      <FormField
        form={form}
        name="email"
        label="E-mail"
        onSubmitEditing={form.submit}
        {...EMAIL_INPUT}
      />
    </EntranceFrame>
  );
}

function CodeEntry({ email, onBack }) {
  const [verifyCode] = useVerifyCodeMutation();
  const [resend, resending] = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: codeVerifyBody,
    defaultValues: { email, code: '' },
    onSubmit: (body) => verifyCode(body).unwrap(),
  });

  return (
    <EntranceFrame
      title="Check your e-mail"
      lead={`Enter the code that we sent to ${email}. It works for 10 minutes.`}
      back={<BackButton onPress={onBack} />}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <FormControl form={form} name="code">
        {({ onChange, ...field }) => (
          <CodeBoxes
            {...field}
            onChange={(code) => {
              onChange(code);
              if (code.length === CODE_LENGTH && code !== field.value) form.submit();
            }}
          />
        )}
      </FormControl>
      <Failure error={resending.error} />
      {resending.isSuccess && <Callout tone="success" message="A new code is on its way" />}
      <Button
        compact
        variant="quiet"
        label="Send a new code"
        busy={resending.isLoading}
        onPress={() => resend({ email })}
      />
    </EntranceFrame>
  );
}
