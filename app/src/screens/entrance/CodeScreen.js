import { t } from '@lingui/core/macro';
import { codeRequestBody, codeVerifyBody } from '@private-driver/core/contracts';
import { formatEmail } from '@private-driver/core/email';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CodeFields, codePrompt } from '../../components/person/CodeFields';
import { Button } from '../../components/ui/Button';
import { FormField, SubmitButton } from '../../components/ui/Form';
import { EMAIL_INPUT } from '../../components/ui/TextField';
import { BackButton } from '../../components/ui/TopBar';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  useRequestCodeMutation,
  useServerInfoQuery,
  useVerifyCodeMutation,
} from '../../store/accountApi';
import { codeDropped, selectCodeAddress } from '../../store/entrance';
import { EntranceFrame } from './EntranceFrame';

export function CodeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { data: server } = useServerInfoQuery();
  const sentTo = useSelector(selectCodeAddress);
  const [typed, setTyped] = useState(route.params?.email ?? '');

  if (server?.mail === false) {
    return (
      <EntranceFrame
        title={t`Sign in by code`}
        lead={t`This server sends no e-mail, so it cannot offer codes.`}
        footer={<Button label={t`Use a password`} onPress={() => navigation.popTo('SignIn')} />}
      />
    );
  }
  if (!sentTo) return <AddressEntry email={typed} />;

  function changeAddress() {
    setTyped(formatEmail(sentTo));
    dispatch(codeDropped());
  }
  return <CodeEntry email={sentTo} onBack={changeAddress} />;
}

function AddressEntry({ email }) {
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: codeRequestBody,
    defaultValues: { email },
    onSubmit: (body) => requestCode(body).unwrap(),
  });

  return (
    <EntranceFrame
      title={t`Sign in by code`}
      lead={t`We e-mail you six digits. A new address gets a new account.`}
      footer={<SubmitButton form={form} label={t`Send code`} />}
    >
      <FormField
        form={form}
        name="email"
        label={t`E-mail`}
        onSubmitEditing={form.submit}
        {...EMAIL_INPUT}
      />
    </EntranceFrame>
  );
}

function CodeEntry({ email, onBack }) {
  const [verifyCode] = useVerifyCodeMutation();
  const request = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: codeVerifyBody,
    defaultValues: { email, code: '' },
    onSubmit: (body) => verifyCode(body).unwrap(),
  });

  return (
    <EntranceFrame
      title={t`Check your e-mail`}
      lead={codePrompt(email)}
      back={<BackButton onPress={onBack} />}
      footer={<SubmitButton form={form} label={t`Continue`} />}
    >
      <CodeFields form={form} request={request} />
    </EntranceFrame>
  );
}
