import type { Visit } from '../../domain/records';
import { reminderLabels } from '../../domain/visits/visitLabels';
import { getReminderTime } from '../../domain/visits/visitReminder';
import { useNow } from '../../hooks/useClock';
import { useIsCalendarEnabled } from '../../hooks/useVisits';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** A planned visit's reminder and calendar settings. */
export function VisitReminderRows({ visit }: { visit: Visit }) {
  const { id, startAt, reminderMinutesBefore } = visit;
  const reminderTime = getReminderTime(startAt, reminderMinutesBefore, useNow());
  const isCalendarEnabled = useIsCalendarEnabled(id).data;
  return (
    <>
      {reminderTime && <NotificationBanner />}
      <RowGroup>
        <ListRow
          icon="bell-outline"
          title="お知らせ"
          value={
            reminderMinutesBefore === undefined ? 'なし' : reminderLabels[reminderMinutesBefore]
          }
        />
        {isCalendarEnabled !== undefined && (
          <ListRow
            icon="calendar-blank-outline"
            title="カレンダーに追加"
            value={isCalendarEnabled ? 'オン' : 'オフ'}
          />
        )}
      </RowGroup>
    </>
  );
}
