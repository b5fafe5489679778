import type { Visit } from '../../domain/records';
import {
  formatVisitLocation,
  formatVisitTime,
  visitTypeLabels,
} from '../../domain/visits/visitLabels';
import { findFollowUp } from '../../domain/visits/visitLists';
import { useToday } from '../../hooks/useClock';
import { useCompletionForm } from '../../hooks/useVisitCompletion';
import { useVisits } from '../../hooks/useVisits';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { RowGroup } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/ToggleRows';
import { InfusionOffers } from './InfusionOffers';
import { visitIcons } from './visitIcons';
import { VisitNotesField } from './VisitNotesField';

export function CompletionForm({ visit }: { visit: Visit }) {
  const today = useToday();
  const followUp = findFollowUp(useVisits().data ?? [], visit);
  const form = useCompletionForm(visit);
  const { values, errors, setValue } = form;

  return (
    <RecordFormScreen title="通院を記録" form={form}>
      <RowGroup>
        <ListRow
          icon={visitIcons[visit.visitType]}
          tone="visit"
          title={formatVisitLocation(visit)}
          subtitle={visit.purpose || visitTypeLabels[visit.visitType]}
        />
      </RowGroup>
      <DateTimeField
        label="受診した日時"
        isLabelHidden
        isPastOnly
        value={values.startAt}
        error={errors.startAt}
        onChange={(time) => setValue('startAt', time)}
      />
      {visit.visitType === 'infusion' && <InfusionOffers profileId={visit.profileId} form={form} />}
      <RowGroup>
        <SwitchRow
          title="次回の予定を追加"
          subtitle={
            followUp
              ? `${formatVisitTime(followUp.startAt, today)}の予定は登録済みです`
              : '今回と同じ内容で追加します'
          }
          isChecked={values.hasNextVisit}
          onChange={(hasNextVisit) => setValue('hasNextVisit', hasNextVisit)}
        />
      </RowGroup>
      {values.hasNextVisit && (
        <DateTimeField
          label="次回の日時"
          minimumDate={values.startAt}
          value={values.nextStartAt}
          error={errors.nextStartAt}
          onChange={(time) => setValue('nextStartAt', time)}
        />
      )}
      <VisitNotesField {...form.getTextProps('notes')} />
    </RecordFormScreen>
  );
}
