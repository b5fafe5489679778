import { useDosesById } from '../../hooks/useTreatment';
import { StackScreen } from '../layout/StackScreen';
import { QueryView } from '../ui/QueryView';
import { MedicineNotFound } from './MedicineNotFound';
import { TAKE_DIALOG_TITLE, TakeDialog } from './TakeDialog';

export function TakeDialogLoader({ doseIds }: { doseIds: string[] }) {
  const query = useDosesById(doseIds);
  const [dose, ...otherDoses] = query.data?.doses ?? [];
  if (query.data && dose) {
    return <TakeDialog doses={[dose, ...otherDoses]} schedules={query.data.schedules} />;
  }
  return (
    <StackScreen title={TAKE_DIALOG_TITLE}>
      <QueryView query={query}>
        {() => <MedicineNotFound title="この予定は見つかりません" />}
      </QueryView>
    </StackScreen>
  );
}
