import { DayTabScreen } from '../../../components/home/DayTabScreen';
import { HomeDay } from '../../../components/home/HomeDay';
import { MedicalDisclaimer } from '../../../components/ui/MedicalDisclaimer';
import { formatDay } from '../../../domain/dateFormat';
import { useSelectedDate } from '../../../hooks/useSelectedDate';

export default function HomeRoute() {
  const [date, selectDate] = useSelectedDate();
  return (
    <DayTabScreen title={formatDay(date)} markScope="all">
      <HomeDay date={date} onSelectDate={selectDate} />
      <MedicalDisclaimer />
    </DayTabScreen>
  );
}
