import { formatMonthDay } from '../../domain/dateFormat';
import { countDays, toInstant, toLocalDate, type DateRange } from '../../domain/dates';
import { parseReportRange, rangePresetLabels } from '../../domain/reportOptions';
import type { ReportForm } from '../../hooks/useReportForm';
import { Card, RowGroup } from '../ui/Card';
import { RadioChips } from '../ui/Chips';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { toOptions } from '../ui/options';
import { Section } from '../ui/Section';

interface RangeSectionProps {
  form: ReportForm;
  recordedDayCount: number | undefined;
}

export function RangeSection({ form, recordedDayCount }: RangeSectionProps) {
  const { range, preset, setValue } = form;
  const presetOptions = toOptions(rangePresetLabels).filter(
    ({ value }) => form.hasLastVisit || value !== 'sinceLastVisit',
  );
  const { error } = parseReportRange(range);
  const summary = `${countDays(range)}日間${recordedDayCount === undefined ? '' : `・症状の記録 ${recordedDayCount}日`}`;

  function setCustomRange({ from, to }: DateRange) {
    setValue('from', from);
    setValue('to', to);
    setValue('preset', 'custom');
  }

  return (
    <Section title="期間">
      <RadioChips
        label="期間"
        options={presetOptions}
        value={preset}
        onChange={(value) =>
          value === 'custom' ? setCustomRange(range) : setValue('preset', value)
        }
      />
      {preset === 'custom' ? (
        <Card>
          <DateTimeField
            label="開始日"
            mode="date"
            isPastOnly
            value={toInstant(range.from)}
            onChange={(date) => setValue('from', toLocalDate(date))}
          />
          <DateTimeField
            label="終了日"
            mode="date"
            isPastOnly
            value={toInstant(range.to)}
            onChange={(date) => setValue('to', toLocalDate(date))}
          />
          {error ? (
            <FieldError message={error} />
          ) : (
            <AppText variant="secondary" isMuted>
              {summary}
            </AppText>
          )}
        </Card>
      ) : (
        <RowGroup>
          <ListRow
            icon="calendar-range"
            title={`${formatMonthDay(range.from)} 〜 ${formatMonthDay(range.to)}`}
            subtitle={summary}
            onPress={() => setCustomRange(range)}
          />
        </RowGroup>
      )}
    </Section>
  );
}
