import { DayTabScreen } from '../../../components/home/DayTabScreen';
import { MealDay } from '../../../components/meals/MealDay';
import { useSelectedDate } from '../../../hooks/useSelectedDate';

export default function MealsRoute() {
  const [date] = useSelectedDate();
  return (
    <DayTabScreen title="食事" markScope="meals">
      <MealDay date={date} />
    </DayTabScreen>
  );
}
