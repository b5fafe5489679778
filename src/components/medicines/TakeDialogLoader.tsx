import { useDosesById } from '../../hooks/useTreatment';
import { StackScreen } from '../layout/StackScreen';
import { QueryView } from '../ui/QueryView';
import { NotFoundState } from '../layout/NotFoundState';
import { TAKE_DIALOG_TITLE, TakeDialog } from './TakeDialog';

export function TakeDialogLoader({ doseIds }: { doseIds: string[] }) {
  const query = useDosesById(doseIds);
  const [dose, ...otherDoses] = query.data?.doses ?? [];
  if (query.data && dose) {
    return <TakeDialog doses={[dose, ...otherDoses]} schedules={query.data.schedules} />;
  }
  return (
    <StackScreen title={TAKE_DIALOG_TITLE}>
      <QueryView query={query}>{() => <NotFoundState noun="予定" />}</QueryView>
    </StackScreen>
  );
}
