import { formatVisitTime, reminderLabels } from '../../domain/visits/visitLabels';
import { getReminderTime, type ReminderMinutes } from '../../domain/visits/visitReminder';
import { useNow, useToday } from '../../hooks/useClock';
import { AppText } from '../ui/AppText';
import { RadioChips } from '../ui/Chips';
import { Section } from '../ui/Section';

const options = [
  { value: undefined, label: 'なし' },
  ...([0, 60, 1440, 2880] as const).map((value) => ({ value, label: reminderLabels[value] })),
];

interface ReminderFieldProps {
  startAt: Date;
  minutesBefore: ReminderMinutes | undefined;
  onChange(minutesBefore: ReminderMinutes | undefined): void;
}

export function ReminderField({ startAt, minutesBefore, onChange }: ReminderFieldProps) {
  const today = useToday();
  const reminderTime = getReminderTime(startAt, minutesBefore, useNow());
  return (
    <Section title="お知らせ">
      <RadioChips label="お知らせ" options={options} value={minutesBefore} onChange={onChange} />
      {minutesBefore !== undefined && (
        <AppText variant="secondary" isMuted aria-live="polite">
          {reminderTime
            ? `${formatVisitTime(reminderTime, today)}にお知らせします`
            : 'この時刻は過ぎているため、お知らせは届きません'}
        </AppText>
      )}
    </Section>
  );
}
