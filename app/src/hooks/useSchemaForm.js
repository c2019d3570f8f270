import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';

/**
 * A form checked by a zod schema: on submitting, and from then on at each change. `onSubmit` gets
 * the parsed values. When it throws the server's failure, as `.unwrap()` does, `FormField` shows
 * the messages of its fields and `SubmitButton` the rest.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const [failure, setFailure] = useState(null);
  const api = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: () => setFailure(null) },
    async onSubmit({ value }) {
      setFailure(null);
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        if (error instanceof Error) throw error;
        setFailure(error);
      }
    },
  });
  const submitting = useStore(api.store, (state) => state.isSubmitting);
  const edited = useStore(api.store, (state) => !state.isDefaultValue);

  return {
    api,
    failure,
    submitting,
    unsaved: edited && !submitting,
    submit: () => (api.state.isSubmitting ? undefined : api.handleSubmit()),
  };
}

/** The form's current values, for the parts of a screen that follow them. */
export const useFormValues = (form) => useStore(form.api.store, (state) => state.values);
