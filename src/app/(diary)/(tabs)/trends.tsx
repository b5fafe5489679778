import { TabScreen } from '../../../components/layout/TabScreen';
import { MealTrends } from '../../../components/trends/MealTrends';
import { MedicineTrends } from '../../../components/trends/MedicineTrends';
import { SymptomTrends } from '../../../components/trends/SymptomTrends';
import { VitalTrends } from '../../../components/trends/VitalTrends';
import { toOptions } from '../../../components/ui/options';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useTrendPeriod, useTrendTab, type TrendTab } from '../../../hooks/useTrends';

const tabOptions = toOptions<TrendTab>({
  symptoms: '症状',
  vitals: 'バイタル',
  meals: '食事',
  medicines: 'お薬',
});

export default function TrendsRoute() {
  const [tab, selectTab] = useTrendTab();
  const period = useTrendPeriod();
  return (
    <TabScreen
      isFixed
      title="ふりかえり"
      headerContent={
        <SegmentedControl
          isOnBrand
          label="記録の種類"
          options={tabOptions}
          value={tab}
          onChange={selectTab}
        />
      }
    >
      {tab === 'symptoms' && <SymptomTrends period={period} />}
      {tab === 'vitals' && <VitalTrends period={period} />}
      {tab === 'meals' && <MealTrends period={period} />}
      {tab === 'medicines' && <MedicineTrends period={period} />}
    </TabScreen>
  );
}
