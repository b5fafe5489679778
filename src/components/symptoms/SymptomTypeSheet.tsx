import type { ReactNode } from 'react';
import type { SymptomType } from '../../domain/records';
import type { Symptom } from '../../domain/symptoms/symptomTypes';
import { useSymptomTypeForm } from '../../hooks/useSymptoms';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface SymptomTypeSheetProps {
  symptomType?: SymptomType;
  symptoms: readonly Symptom[];
  onSaved(id: string): void;
  onClose(): void;
  children?: ReactNode;
}

export function SymptomTypeSheet({ onClose, children, ...options }: SymptomTypeSheetProps) {
  const form = useSymptomTypeForm(options);
  return (
    <Sheet title={options.symptomType ? '症状を編集' : '症状を追加'} onClose={onClose}>
      <TextField
        label="症状の名前"
        placeholder="例：目のかすみ"
        autoFocus={!options.symptomType}
        {...form.getTextProps('labelJa')}
      />
      <Button
        label={options.symptomType ? '名前を保存' : '追加する'}
        isBusy={form.isSaving}
        onPress={form.submit}
      />
      {children}
    </Sheet>
  );
}
