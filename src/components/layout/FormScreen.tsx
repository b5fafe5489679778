import { useEffect, useEffectEvent } from 'react';
import type { FormStatus } from '../../hooks/useForm';
import { goBack, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from '../ui/Button';
import { StackScreen, type StackScreenProps } from './StackScreen';
import { SubmitFooter } from './SubmitFooter';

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

  return (
    <StackScreen {...screen} footer={<SubmitFooter form={form} label={saveLabel} />}>
      {children}
      {deleteAction && <Button variant="dangerText" icon="trash-can-outline" {...deleteAction} />}
    </StackScreen>
  );
}
