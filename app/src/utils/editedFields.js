/** The fields of `body` that were edited in `form`. The rest may have changed on another device. */
export const editedFields = (form, body) =>
  Object.fromEntries(Object.entries(body).filter(([name]) => form.api.getFieldMeta(name)?.isDirty));
