import { t } from '@lingui/core/macro';
import { formatEmail } from '@private-driver/core/email';
import { useServerInfoQuery } from '../../store/accountApi';
import { Button } from '../ui/Button';
import { Callout, Failure } from '../ui/Callout';
import { FormControl } from '../ui/Form';
import { CODE_LENGTH, CodeBoxes } from './CodeBoxes';

export function codePrompt(address) {
  const email = formatEmail(address);
  return t`Enter the code that we sent to ${email}. It works for 10 minutes.`;
}

/**
 * The `code` of a form that also has its `email`, which is submitted with the last digit. `request`
 * is the result of the mutation hook that sends a new one.
 */
export function CodeFields({ form, request: [send, sending] }) {
  const { data: server } = useServerInfoQuery();

  async function sendAgain() {
    const { error } = await send({ email: form.api.getFieldValue('email') });
    if (error) return;
    // Changing the value also clears the server's refusal, and the reset clears the form's own.
    form.api.setFieldValue('code', '');
    form.api.reset();
  }

  return (
    <>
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
      {server?.demo && <Callout message={t`The demo prints the code where it was started`} />}
      <Failure error={sending.error} />
      {sending.isSuccess && <Callout tone="success" message={t`A new code is on its way`} />}
      <Button
        compact
        variant="quiet"
        label={t`Send a new code`}
        busy={sending.isLoading}
        onPress={sendAgain}
      />
    </>
  );
}
