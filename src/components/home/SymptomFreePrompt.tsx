import type { LocalDate } from '../../domain/dates';
import { useRecordSymptomFree } from '../../hooks/useTimeline';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SymptomFreePrompt({ date, dayName }: { date: LocalDate; dayName: string }) {
  const recording = useRecordSymptomFree(date);
  return (
    <RowGroup>
      <ListRow
        title={`${dayName}の体調は？`}
        action={
          <Button
            isCompact
            variant="outline"
            icon="check"
            label="症状なし"
            onPress={recording.run}
          />
        }
      />
    </RowGroup>
  );
}
