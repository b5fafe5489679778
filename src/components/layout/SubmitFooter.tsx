import { Keyboard } from 'react-native';
import type { FormStatus } from '../../hooks/useForm';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';

/** A form's pinned button. Its message points to field messages that may be scrolled out of view. */
export function SubmitFooter({ form, label }: { form: FormStatus; label: string }) {
  function submitForm() {
    Keyboard.dismiss();
    return form.submit();
  }

  const hasErrors = Object.values(form.errors).some(Boolean);
  return (
    <>
      <FieldError message={hasErrors ? '入力内容を確かめてください' : undefined} />
      <Button label={label} isBusy={form.isSaving} onPress={submitForm} />
    </>
  );
}
