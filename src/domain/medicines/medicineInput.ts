import { formatRelativeDay } from '../dateFormat';
import { addDays, toLocalDate, toTimeOfDay, type LocalDate } from '../dates';
import {
  changeSchedule,
  hasSameAmounts,
  hasSameTiming,
  isDeferredToTomorrow,
  type ChangeContext,
  type RecordChanges,
} from '../doses/scheduleChanges';
import { findVersionAt, getNextDoseDate, listVersions } from '../doses/schedules';
import { combineFields, parseLabel, type FieldResult, type FormResult } from '../input';
import type { DoseSchedule, Medication } from '../records';
import {
  findActiveDuplicate,
  getDefaultRoute,
  routeLabels,
  type MedicationDetails,
  type Route,
} from './medication';
import {
  createRegimenInput,
  parseRegimenInput,
  toDosePattern,
  toRegimenInput,
  type Regimen,
  type RegimenInput,
} from './regimen';
import { formatTimeOfDay } from './regimenText';

export interface MedicineInput extends Omit<MedicationDetails, 'strength' | 'prescriber'> {
  strength: string;
  prescriber: string;
  regimen: RegimenInput;
}

export interface ParsedMedicine {
  details: MedicationDetails;
  regimen: Regimen;
}

/** The route parameters that prefill a new medicine. */
export type MedicineDefaults = Partial<
  Record<'name' | 'drugCode' | 'strength' | 'unit' | 'route' | 'otc' | 'source', string>
>;

const isRoute = (text = ''): text is Route => Object.keys(routeLabels).includes(text);

export function createMedicineInput(defaults: MedicineDefaults, today: LocalDate): MedicineInput {
  const { name = '', source } = defaults;
  const route = isRoute(defaults.route) ? defaults.route : getDefaultRoute(name);
  const regimen = createRegimenInput(route, today);
  return {
    name,
    drugCode: defaults.drugCode || undefined,
    strength: defaults.strength ?? '',
    route,
    source: source === 'scan' || source === 'database' ? source : 'manual',
    otc: defaults.otc === 'true',
    prescriber: '',
    startDate: today,
    startDateUnknown: true,
    regimen: { ...regimen, unit: defaults.unit || regimen.unit },
  };
}

/** For a stopped `medication`, returns a new medicine that starts today with the same regimen. */
export function toMedicineInput(
  medication: Medication,
  regimen: DoseSchedule | undefined,
  today: LocalDate,
): MedicineInput {
  const { name, drugCode, strength = '', route, source, otc, prescriber = '' } = medication;
  const input = { name, drugCode, strength, route, source, otc, prescriber };
  const regimenInput = toRegimenInput(medication, regimen, today);
  if (medication.endDate) {
    return { ...input, startDate: today, regimen: { ...regimenInput, firstDate: today } };
  }
  const { startDate, startDateUnknown, dispensedOn } = medication;
  return { ...input, startDate, startDateUnknown, dispensedOn, regimen: regimenInput };
}

const parseFirstDate = (
  { frequency, firstDate }: RegimenInput,
  startDate: LocalDate,
): FieldResult<LocalDate> =>
  frequency === 'interval' && firstDate < startDate
    ? { error: '開始日より前の日は選べません' }
    : { value: firstDate };

/** `otherMedications` are the profile's medicines without the one that is being edited. */
export function parseMedicineInput(
  { regimen: regimenInput, ...input }: MedicineInput,
  otherMedications: readonly Medication[],
): FormResult<ParsedMedicine> {
  const duplicate = findActiveDuplicate(otherMedications, input);
  const texts = combineFields({
    name: duplicate
      ? { error: `「${duplicate.name}」はすでに使用中のお薬にあります` }
      : parseLabel(input.name, { label: 'お薬の名前', isRequired: true }),
    firstDate: parseFirstDate(regimenInput, input.startDate),
    strength: parseLabel(input.strength, { label: '規格' }),
    prescriber: parseLabel(input.prescriber, { label: '処方した医療機関' }),
  });
  const regimen = parseRegimenInput(regimenInput);
  if (texts.errors || regimen.errors) return { errors: { ...texts.errors, ...regimen.errors } };

  const details = {
    ...input,
    name: texts.value.name ?? input.name,
    strength: texts.value.strength || undefined,
    prescriber: (!input.otc && texts.value.prescriber) || undefined,
  };
  return { value: { details, regimen: regimen.value } };
}

export function editMedication(
  schedules: readonly DoseSchedule[],
  medication: Medication,
  { details, regimen }: ParsedMedicine,
  context: ChangeContext,
): RecordChanges {
  const { dosePerTake, unit, alarmOn } = regimen;
  const pattern = toDosePattern(regimen, details.startDate);
  const { saved, deleted } = changeSchedule(schedules, medication, pattern, context);
  return { saved: [{ ...medication, ...details, dosePerTake, unit, alarmOn }, ...saved], deleted };
}

/** Returns the sentence that tells when a new medicine's first dose is due. */
function describeFirstDose(regimen: Regimen, startDate: LocalDate, now: Date) {
  const [firstTime] = regimen.times;
  if (!firstTime) return undefined;
  const pattern = toDosePattern(regimen, startDate);
  const today = toLocalDate(now);
  const todayTime =
    getNextDoseDate(pattern, today) === today
      ? regimen.times.find((time) => time.timeOfDay > toTimeOfDay(now))
      : undefined;
  const date = todayTime ? today : getNextDoseDate(pattern, addDays(today, 1));
  const time = formatTimeOfDay((todayTime ?? firstTime).timeOfDay);
  return `最初の予定は ${formatRelativeDay(date, today)} ${time} です。`;
}

/** Returns the sentence that tells when saving `input` takes effect, if it changes any dose. */
export function describeEffect(
  schedules: readonly DoseSchedule[],
  medication: Medication | undefined,
  input: MedicineInput,
  now: Date,
): string | undefined {
  const regimen = parseRegimenInput(input.regimen).value;
  if (!regimen) return undefined;
  if (!medication) return describeFirstDose(regimen, input.startDate, now);

  const versions = listVersions(schedules, medication.id);
  const current = findVersionAt(versions, now.toISOString());
  if (!current) return undefined;
  const pattern = toDosePattern(regimen, input.startDate);
  const amountText = hasSameAmounts(current, pattern) ? '' : '量は、次の回から変わります。';
  const day = isDeferredToTomorrow(versions, pattern, now) ? '明日' : '今日';
  const timingText = hasSameTiming(current, pattern, toLocalDate(now))
    ? ''
    : `日にちと時刻は、${day}から変わります。`;
  const text = amountText + timingText;
  return text ? `${text}これまでの記録は変わりません。` : undefined;
}
