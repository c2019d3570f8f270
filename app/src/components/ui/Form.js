import { Button } from './Button';
import { Failure } from './Callout';
import { TextField } from './TextField';

/** Binds one field of a `useSchemaForm` form. Its child gets `{value, onChange, error}`. */
export function FormControl({ form, name, children }) {
  return (
    <form.api.Field name={name}>
      {(field) =>
        children({
          value: field.state.value,
          onChange: field.handleChange,
          error: field.state.meta.errors[0]?.message ?? form.failure?.fields?.[name],
        })
      }
    </form.api.Field>
  );
}

/** A text field, or the one given in `as`, bound to a form. */
export function FormField({ form, name, as: Field = TextField, ...props }) {
  return (
    <FormControl form={form} name={name}>
      {({ onChange, ...state }) => <Field {...state} onChangeText={onChange} {...props} />}
    </FormControl>
  );
}

/** The form's button, under any refusal that no field shows. */
export function SubmitButton({ form, ...props }) {
  const shownByField = Object.keys(form.failure?.fields ?? {}).some((name) =>
    form.api.getFieldMeta(name),
  );
  return (
    <>
      <Failure error={shownByField ? null : form.failure} />
      <Button busy={form.submitting} onPress={form.submit} {...props} />
    </>
  );
}
