import { Button } from './Button';
import { Notice } from './Notice';

/** Sends a form from `useForm`, under the reason why the last try failed. */
export function SubmitButton({ form, ...props }) {
  return (
    <>
      {form.errors.form ? <Notice tone="danger" message={form.errors.form} /> : null}
      <Button busy={form.isBusy} onPress={form.submit} {...props} />
    </>
  );
}
