import { formatShortDate } from '../../domain/dateFormat';
import type { DoseStatistics } from '../../domain/statistics/doses';
import type { InfusionStatistics } from '../../domain/statistics/infusions';
import type { VitalStatistics } from '../../domain/statistics/vitals';
import { PAIN_CRISIS_ID } from '../../domain/symptoms/symptomTypes';
import { formatPressure, vitalWindowLabels, type VitalWindow } from '../../domain/vitals';
import { createBlock, type Block } from '../layout/blocks';
import { markup } from '../layout/html';
import type { ReportData, SymptomData } from '../reportData';

const FIGURES_HEIGHT = 98;

interface Figure {
  label: string;
  value: string;
  unit?: string;
  detail: string;
}

function listCrisisFigures({ summaries, recordedDates }: SymptomData): Figure[] {
  if (recordedDates.length === 0) return [];
  const crisis = summaries.find(({ symptom }) => symptom.id === PAIN_CRISIS_ID);
  const dayCount = crisis?.symptomDayCount ?? 0;
  const detail = crisis && dayCount > 0 ? `最大の強さ ${crisis.maximum.value}` : '発作の記録なし';
  return [
    {
      label: '痛みの発作',
      value: `${dayCount}`,
      unit: `日 / 記録${recordedDates.length}日`,
      detail,
    },
  ];
}

function listInfusionFigures({
  dates,
  plannedCount,
  receivedCount,
  items,
}: InfusionStatistics): Figure[] {
  if (items.length === 0) return [];
  const lastDate = dates.at(-1);
  const detail = lastDate ? `最終 ${formatShortDate(lastDate)}` : '実施の記録なし';
  if (plannedCount === 0) return [{ label: '点滴', value: `${dates.length}`, unit: '回', detail }];
  const unplannedCount = items.filter((item) => item.plannedDate === undefined).length;
  const label = unplannedCount > 0 ? `点滴（ほかに${unplannedCount}回）` : '点滴';
  return [{ label, value: `${receivedCount}`, unit: `回 / 予定${plannedCount}回`, detail }];
}

function listAsNeededFigures({ asNeeded, medicines }: DoseStatistics): Figure[] {
  if (
    asNeeded.doseCount === 0 &&
    !medicines.some((medicine) => medicine.isAsNeeded && medicine.medication.route !== 'infusion')
  )
    return [];
  return [
    {
      label: '頓服',
      value: `${asNeeded.doseCount}`,
      unit: '回',
      detail: `使用日数 ${asNeeded.dates.length}日`,
    },
  ];
}

function listPressureFigures({ pressure }: VitalStatistics): Figure[] {
  const windows: VitalWindow[] =
    pressure.morning.mean || pressure.evening.mean ? ['morning', 'evening'] : ['other'];
  return windows.flatMap((window) => {
    const { mean, days } = pressure[window];
    const label = `${vitalWindowLabels[window]}の血圧 平均`;
    return mean ? [{ label, value: formatPressure(mean), detail: `${days.length}日分・mmHg` }] : [];
  });
}

/** A figure that does not apply to the patient is omitted. */
export function createKeyFigures({ symptoms, medicines, vitals }: ReportData): Block[] {
  const figures = [
    ...(symptoms ? listCrisisFigures(symptoms) : []),
    ...(medicines
      ? [...listInfusionFigures(medicines.infusions), ...listAsNeededFigures(medicines)]
      : []),
    ...(vitals ? listPressureFigures(vitals) : []),
  ];
  if (figures.length === 0) return [];
  const cells = figures.map(
    ({ label, value, unit, detail }) =>
      markup`<div class="figure"><div class="muted">${label}</div><p><b>${value}</b> ${unit}</p><div class="muted">${detail}</div></div>`,
  );
  return [createBlock('figures', FIGURES_HEIGHT, markup`<div>${cells}</div>`)];
}
