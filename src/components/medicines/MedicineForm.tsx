import { router } from 'expo-router';
import { toInstant, toLocalDate } from '../../domain/dates';
import { routeLabels } from '../../domain/medicines/medication';
import { describeEffect } from '../../domain/medicines/medicineInput';
import { useNow } from '../../hooks/useClock';
import { useMedicineForm, type MedicineFormOptions } from '../../hooks/useMedicineForm';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { RadioChips } from '../ui/Chips';
import { DateTimeField } from '../ui/DateTimeField';
import { toOptions } from '../ui/options';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { CheckboxRow } from '../ui/ToggleRows';
import { openMedicine } from './doseRoutes';
import { LabeledField } from './LabeledField';
import { RegimenFields } from './RegimenFields';

const supplyOptions = [
  { value: false, label: '処方薬' },
  { value: true, label: '市販薬' },
];

const returnToMedicines = () => router.dismissTo('/medicines');

export function MedicineForm(props: MedicineFormOptions) {
  const { medication, medicines } = props;
  const now = useNow();
  const form = useMedicineForm(props);
  const { values, errors, setValue, duplicate } = form;
  const effect = describeEffect(medicines.schedules, medication, values, now);

  return (
    <RecordFormScreen
      title={medication ? 'お薬を編集' : 'お薬を追加'}
      noun="お薬"
      form={form}
      onComplete={medication ? undefined : returnToMedicines}
    >
      <Card>
        <TextField
          label="お薬の名前"
          placeholder="例：テグレトール錠100mg"
          {...form.getTextProps('name')}
          onChangeText={form.setName}
        />
        {duplicate && (
          <Banner
            icon="information-outline"
            tone="medicine"
            message="同じお薬を使用中です。続きを受け取っただけなら、追加しなくても予定は続きます。"
            action={{ label: '使用中のお薬を見る', onPress: () => openMedicine(duplicate) }}
          />
        )}
        <LabeledField label="種類">
          <RadioChips
            label="種類"
            options={toOptions(routeLabels)}
            value={values.route}
            onChange={form.setRoute}
          />
        </LabeledField>
      </Card>
      <Section title="量と予定">
        <Card>
          <RegimenFields
            key={form.regimenKey}
            value={values.regimen}
            errors={errors}
            onChange={form.setRegimen}
          />
        </Card>
      </Section>
      {effect && <Banner icon="calendar-clock" tone="medicine" message={effect} />}
      <Section title="くわしい情報">
        <Card>
          <RadioChips
            label="処方薬か市販薬か"
            options={supplyOptions}
            value={values.otc}
            onChange={(otc) => setValue('otc', otc)}
          />
          <DateTimeField
            label="開始日"
            mode="date"
            value={toInstant(values.startDate)}
            onChange={(date) => {
              setValue('startDate', toLocalDate(date));
              setValue('startDateUnknown', false);
            }}
          />
          <CheckboxRow
            title="この日に使いはじめた"
            subtitle="レポートに「開始」とのせます"
            isChecked={!values.startDateUnknown}
            onChange={(isChecked) => setValue('startDateUnknown', !isChecked)}
          />
          <TextField
            label="規格（任意）"
            placeholder="例：100mg"
            {...form.getTextProps('strength')}
          />
          {!values.otc && (
            <TextField label="処方した医療機関（任意）" {...form.getTextProps('prescriber')} />
          )}
        </Card>
      </Section>
    </RecordFormScreen>
  );
}
