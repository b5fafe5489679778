import { formatShortDate, formatShortDay } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { routeLabels } from '../../domain/medicines/medication';
import type { MedicineStatistics } from '../../domain/statistics/doses';
import type { Infusion } from '../../domain/statistics/infusions';
import { NO_VALUE } from '../format';
import { createEmptySection, type Section } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { ReportData } from '../reportData';

const formatYearDate = (date: LocalDate) => `${date.slice(0, 4)}/${formatShortDate(date)}`;

function toMedicineRow({
  medication,
  regimenText,
  counts,
  asNeeded,
  extraCount,
  changes,
}: MedicineStatistics): string[] {
  const { name, strength, route, otc, startDate, endDate } = medication;
  const details = [
    strength && !name.includes(strength) && strength,
    route !== 'oral' && routeLabels[route],
    otc && '市販薬',
  ].filter(Boolean);
  const history = [
    `${formatYearDate(startDate)}${medication.startDateUnknown ? ' から記録' : ' 開始'}`,
    ...changes
      .filter(({ kind }) => kind === 'dose' || kind === 'schedule')
      .map(({ date, description }) => `${formatYearDate(date)} ${description}`),
    ...(endDate ? [`${formatYearDate(endDate)} 終了`] : []),
  ];
  const usage = [
    counts.total > 0 &&
      `${route === 'oral' ? '服用' : '実施'} ${counts.taken} / 予定 ${counts.total}`,
    counts.total > counts.taken && `スキップ ${counts.skipped}・未記録 ${counts.missed}`,
    asNeeded.doseCount > 0 && `頓服 ${asNeeded.doseCount}回（${asNeeded.dates.length}日）`,
    extraCount > 0 && `予定のない回 ${extraCount}回`,
  ].filter(Boolean);
  return [
    name,
    [regimenText, ...details].join('\n'),
    history.join('\n'),
    usage.join('\n') || NO_VALUE,
  ];
}

const outcomeLabels = { taken: NO_VALUE, skipped: 'スキップ', missed: '未記録' };

const toInfusionRow = ({
  status,
  plannedDate,
  actualDate,
  intervalDays,
  note,
}: Infusion): string[] => [
  plannedDate ? formatShortDay(plannedDate) : NO_VALUE,
  actualDate ? formatShortDay(actualDate) : outcomeLabels[status],
  intervalDays ? `${intervalDays}日` : NO_VALUE,
  note ?? '',
];

const medicineColumns = [
  { label: 'お薬', className: 'bold' },
  { label: '使い方', width: 170 },
  { label: '期間と変更', width: 186 },
  { label: '回数', width: 160 },
];

const infusionColumns = [
  { label: '予定日', width: 100 },
  { label: '実施日', width: 100, className: 'bold' },
  { label: '前回から', width: 76, className: 'right' },
  { label: 'メモ' },
];

export function createMedicineSections({ medicines }: ReportData): Section[] {
  if (!medicines) return [];
  if (medicines.medicines.length === 0) return [createEmptySection('お薬')];
  const { items } = medicines.infusions;
  return [
    {
      title: 'お薬',
      note: '未記録は、飲んだかどうかの入力がない回',
      blocks: createTable(medicineColumns, medicines.medicines.map(toMedicineRow)),
    },
    ...(items.length > 0
      ? [{ title: '点滴', blocks: createTable(infusionColumns, items.map(toInfusionRow)) }]
      : []),
  ];
}
