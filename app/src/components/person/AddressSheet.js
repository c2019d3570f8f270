import { t } from '@lingui/core/macro';
import { codeRequestBody, codeVerifyBody } from '@private-driver/core/contracts';
import { formatEmail } from '@private-driver/core/email';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestAddressCodeMutation, useVerifyAddressMutation } from '../../store/accountApi';
import { codeDropped, selectCodeAddress } from '../../store/entrance';
import { selectUser } from '../../store/session';
import { Button } from '../ui/Button';
import { FormField, SubmitButton } from '../ui/Form';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { EMAIL_INPUT } from '../ui/TextField';
import { CodeFields, codePrompt } from './CodeFields';

function Step({ lead, actions, children }) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        className="grow-0"
        contentContainerClassName="gap-4 px-5 pb-2"
        keyboardShouldPersistTaps="handled"
      >
        <Text tone="muted">{lead}</Text>
        {children}
      </ScrollView>
      <View className="gap-1 px-5 py-3">{actions}</View>
    </>
  );
}

function AddressStep({ user, reason, onClose }) {
  const [requestCode] = useRequestAddressCodeMutation();
  const form = useSchemaForm({
    schema: codeRequestBody,
    defaultValues: { email: user.emailProved ? '' : formatEmail(user.email) },
    onSubmit: (body) => requestCode(body).unwrap(),
  });

  return (
    <Step
      lead={reason}
      actions={
        <>
          <SubmitButton form={form} label={t`Send code`} />
          <Button compact variant="quiet" label={t`Not now`} onPress={onClose} />
        </>
      }
    >
      <FormField
        form={form}
        name="email"
        label={user.emailProved ? t`New e-mail address` : t`E-mail`}
        hint={user.emailProved ? undefined : t`If it is mistyped, correct it here`}
        onSubmitEditing={form.submit}
        {...EMAIL_INPUT}
      />
    </Step>
  );
}

function CodeStep({ email, onProved }) {
  const dispatch = useDispatch();
  const request = useRequestAddressCodeMutation();
  const [verify] = useVerifyAddressMutation();
  const form = useSchemaForm({
    schema: codeVerifyBody,
    defaultValues: { email, code: '' },
    onSubmit: (body) => verify(body).unwrap().then(onProved),
  });

  return (
    <Step
      lead={codePrompt(email)}
      actions={
        <>
          <SubmitButton form={form} label={t`Confirm`} />
          <Button
            compact
            variant="quiet"
            label={t`Use another address`}
            onPress={() => dispatch(codeDropped())}
          />
        </>
      }
    >
      <CodeFields form={form} request={request} />
    </Step>
  );
}

/** Proves the user's e-mail address with a code, or moves the account to another. */
export function AddressSheet({ reason, onClose, onProved = onClose }) {
  const user = useSelector(selectUser);
  const sentTo = useSelector(selectCodeAddress);

  return (
    <Sheet
      title={user.emailProved ? t`Change e-mail address` : t`Confirm your e-mail`}
      onClose={onClose}
    >
      {sentTo ? (
        <CodeStep email={sentTo} onProved={onProved} />
      ) : (
        <AddressStep user={user} reason={reason} onClose={onClose} />
      )}
    </Sheet>
  );
}
