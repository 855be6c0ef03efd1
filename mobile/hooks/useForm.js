import { useRef, useState } from 'react';
import { errorText } from '../services/errorText';
import { haptics } from '../services/haptics';

/**
 * A form's values and errors.
 *
 *   check(values)   gives each field's error text, or nothing for a field that is fine
 *   send(values)    saves them; what it throws is shown, and the values stay
 *   fieldByCode     for the server's error codes that belong beside one field
 */
export function useForm({ initialValues = {}, check = () => ({}), send, fieldByCode = {} }) {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [isBusy, setBusy] = useState(false);
  // Enter can be pressed twice before the next render disables anything.
  const isSending = useRef(false);

  function setValue(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((shown) => ({ ...shown, [name]: null, form: null }));
  }

  function refuse(newErrors) {
    haptics.error();
    setErrors(newErrors);
  }

  async function submit() {
    if (isSending.current) return;
    const problems = check(values);
    if (Object.values(problems).some(Boolean)) {
      refuse(problems);
      return;
    }

    isSending.current = true;
    setBusy(true);
    setErrors({});
    try {
      await send(values);
    } catch (error) {
      const field = fieldByCode[error.code] ?? (error.field in values ? error.field : 'form');
      refuse({ [field]: errorText(error) });
    } finally {
      isSending.current = false;
      setBusy(false);
    }
  }

  return {
    values,
    setValues,
    setValue,
    submit,
    isBusy,
    /** By field, and under `form` what belongs to none. */
    errors,
    isChanged: Object.keys(values).some((name) => values[name] !== initialValues[name]),
    /** The props that tie a TextField to one value. */
    textField: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setValue(name, text),
    }),
  };
}
