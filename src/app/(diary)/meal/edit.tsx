import { RecordLoader } from '../../../components/layout/RecordLoader';
import { MealForm } from '../../../components/meals/MealForm';

export default function MealEditRoute() {
  return (
    <RecordLoader entityType="meal" title="食事">
      {(meal) => <MealForm meal={meal} />}
    </RecordLoader>
  );
}
