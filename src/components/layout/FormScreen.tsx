import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import type { FormStatus } from '../../hooks/useForm';
import { goBack, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { StackScreen, type StackScreenProps } from './StackScreen';

export interface FormScreenProps extends Omit<StackScreenProps, 'footer'> {
  form: FormStatus;
  saveLabel: string;
  deleteAction?: { label: string; onPress(): unknown };
  /** Runs once the form is complete. The default returns to the previous screen. */
  onComplete?: () => void;
}

export function FormScreen({
  form,
  saveLabel,
  deleteAction,
  onComplete = goBack,
  children,
  ...screen
}: FormScreenProps) {
  useLeaveGuard(form.isDirty && !form.isComplete);
  const leaveScreen = useEffectEvent(onComplete);
  useEffect(() => {
    if (form.isComplete) leaveScreen();
  }, [form.isComplete]);

  function submitForm() {
    Keyboard.dismiss();
    return form.submit();
  }

  const hasErrors = Object.values(form.errors).some(Boolean);
  const footer = (
    <>
      <FieldError message={hasErrors ? '入力内容を確かめてください' : undefined} />
      <Button label={saveLabel} isBusy={form.isSaving} onPress={submitForm} />
    </>
  );
  return (
    <StackScreen {...screen} footer={footer}>
      {children}
      {deleteAction && <Button variant="dangerText" icon="trash-can-outline" {...deleteAction} />}
    </StackScreen>
  );
}
