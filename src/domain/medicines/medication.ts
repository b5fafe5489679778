import { toSearchKey } from '../catalog/searchKey';
import type { Dose, DoseStatus } from '../doses/doses';
import { createVersion, type ChangeContext } from '../doses/scheduleChanges';
import type { Content, DoseSchedule, Draft, Medication } from '../records';
import { toDosePattern, type Regimen } from './regimen';

export type Route = Medication['route'];

export const routeLabels = {
  oral: '飲み薬',
  infusion: '点滴',
  injection: '注射',
  topical: '塗り薬・貼り薬など',
  other: 'その他',
} as const satisfies Record<Route, string>;

/** The label of the button that records a dose. */
export const getTakeLabel = (route: Route) =>
  route === 'oral' ? '飲んだ' : route === 'infusion' ? '点滴した' : '使った';

/** The label of the button that records several doses. */
export const getTakeAllLabel = (doses: readonly Dose[]) =>
  doses.every((dose) => dose.medication.route === 'oral') ? 'すべて飲んだ' : 'すべて記録';

export const getStatusLabel = (status: DoseStatus, route: Route) =>
  ({
    taken: route === 'oral' ? '服用済み' : route === 'infusion' ? '点滴済み' : '使用済み',
    skipped: 'スキップ',
    missed: '未記録',
    pending: '予定',
  })[status];

export const isActive = (medication: Medication) => medication.endDate === undefined;

const routePatterns: [RegExp, Route][] = [
  [/点滴/, 'infusion'],
  [/注射|(皮下|静|筋)注|注(\d|用|$)/, 'injection'],
  [
    /軟膏|クリーム|ローション|ゲル(\d|$)|テープ|パップ|貼付|外用|点[眼鼻耳]|坐[剤薬]|吸入/,
    'topical',
  ],
];

/** Returns the route that a product name states (`点滴静注` is an infusion), or else `oral`. */
export function getDefaultRoute(name: string): Route {
  const normalizedName = name.normalize('NFKC').replace(/\s/g, '');
  return routePatterns.find(([pattern]) => pattern.test(normalizedName))?.[1] ?? 'oral';
}

/** Returns the active medicine that has the same code or the same normalized name. */
export function findActiveDuplicate(
  medications: readonly Medication[],
  { name, drugCode }: Pick<Medication, 'name' | 'drugCode'>,
): Medication | undefined {
  const nameKey = toSearchKey(name);
  return medications.find(
    (medication) =>
      isActive(medication) &&
      ((!!drugCode && medication.drugCode === drugCode) ||
        toSearchKey(medication.name) === nameKey),
  );
}

/** The fields of a medicine that are not part of its regimen. */
export type MedicationDetails = Omit<Content<Medication>, keyof Regimen | 'endDate'>;

/** Returns a new medicine and its first schedule version, from which doses are due. */
export function createMedicationDrafts(
  profileId: string,
  details: MedicationDetails,
  regimen: Regimen,
  { now, createId }: ChangeContext,
): [Draft<Medication>, Draft<DoseSchedule>] {
  const { dosePerTake, unit, alarmOn } = regimen;
  const medication: Draft<Medication> = {
    ...details,
    entityType: 'medication',
    id: createId(),
    profileId,
    dosePerTake,
    unit,
    alarmOn,
  };
  const pattern = toDosePattern(regimen, details.startDate);
  return [medication, createVersion(medication, pattern, now, createId())];
}
