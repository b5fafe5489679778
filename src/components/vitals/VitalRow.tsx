import { router } from 'expo-router';
import type { VitalReading } from '../../domain/records';
import {
  describeReading,
  getPressure,
  getVitalWindow,
  vitalWindowLabels,
} from '../../domain/vitals';
import { toRecordParams } from '../../hooks/useRecordParams';
import { TimelineRow } from '../ui/TimelineRow';

export function VitalRow({ reading }: { reading: VitalReading }) {
  const [title = '', ...otherValues] = describeReading(reading);
  const window = getVitalWindow(reading.at);
  const pressureName = window === 'other' ? '血圧' : `${vitalWindowLabels[window]}の血圧`;
  return (
    <TimelineRow
      at={reading.at}
      icon="heart-pulse"
      tone="vital"
      title={title}
      subtitle={[...(getPressure(reading) ? [pressureName] : []), ...otherValues].join('・')}
      subtitleLineCount={undefined}
      onPress={() => router.push({ pathname: '/vital-entry', params: toRecordParams(reading) })}
    />
  );
}
