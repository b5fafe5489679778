import { View } from 'react-native';
import type { VitalReading } from '../../domain/records';
import {
  formatMeasure,
  formatPressure,
  getPressure,
  getVitalWindow,
  measures,
  parseVitalInput,
  toVitalInput,
  vitalWindowLabels,
} from '../../domain/vitals';
import { useLatestVitals } from '../../hooks/useLatestVitals';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useDefaultRecordTime } from '../../hooks/useRecordParams';
import { RecordFormScreen } from '../layout/RecordFormScreen';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';
import { NumberField } from '../ui/TextField';

export function VitalForm({ reading }: { reading: VitalReading | undefined }) {
  const form = useRecordForm({
    entityType: 'vitalReading',
    record: reading,
    initialValues: toVitalInput(reading, useDefaultRecordTime()),
    parse: parseVitalInput,
  });
  const { values, errors, getTextProps } = form;
  const latestVitals = useLatestVitals().data;
  const previous = reading ? undefined : latestVitals;
  const previousPressure = previous?.systolic && getPressure(previous.systolic);
  const previousBodyValues = (['temperatureC', 'weightKg'] as const).flatMap((name) => {
    const value = previous?.[name]?.[name];
    return value === undefined ? [] : formatMeasure(name, value) + measures[name].unit;
  });
  const window = getVitalWindow(values.at);

  return (
    <RecordFormScreen title={reading ? 'バイタルを編集' : 'バイタルを記録'} form={form}>
      <DateTimeField
        label="日時"
        isLabelHidden
        isPastOnly
        value={values.at}
        error={errors.at}
        trailing={window !== 'other' && <Badge tone="vital" label={vitalWindowLabels[window]} />}
        onChange={(time) => form.setValue('at', time)}
      />
      <FieldError message={errors.form} />
      <Card>
        <CardHeading icon="heart-pulse" tone="vital" title="血圧と脈拍">
          <PreviousValue text={previousPressure && formatPressure(previousPressure)} />
        </CardHeading>
        <FieldRow>
          <NumberField
            label="上（最高）"
            unit="mmHg"
            isInvalid={!!errors.pressure}
            {...getTextProps('systolic')}
          />
          <NumberField
            label="下（最低）"
            unit="mmHg"
            isInvalid={!!errors.pressure}
            {...getTextProps('diastolic')}
          />
        </FieldRow>
        <FieldError message={errors.pressure} />
        <FieldRow>
          <NumberField label="脈拍" unit={measures.pulse.unit} {...getTextProps('pulse')} />
          <View />
        </FieldRow>
      </Card>
      <Card>
        <CardHeading icon="thermometer" tone="vital" title="体温と体重">
          <PreviousValue text={previousBodyValues.join('・')} />
        </CardHeading>
        <FieldRow>
          <NumberField
            isDecimal
            label="体温"
            unit={measures.temperatureC.unit}
            {...getTextProps('temperatureC')}
          />
          <NumberField
            isDecimal
            label="体重"
            unit={measures.weightKg.unit}
            {...getTextProps('weightKg')}
          />
        </FieldRow>
      </Card>
      <AppText variant="secondary" isMuted align="center">
        測ったものだけ入力してください
      </AppText>
    </RecordFormScreen>
  );
}

function PreviousValue({ text }: { text: string | undefined }) {
  return text ? <AppText variant="secondary" isMuted>{`前回 ${text}`}</AppText> : null;
}
