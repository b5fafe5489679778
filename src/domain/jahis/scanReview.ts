import { recordLimits } from '../../types/recordLimits';
import { getProductRoute, type DrugProduct } from '../catalog/drugProducts';
import { toSearchKey } from '../catalog/searchKey';
import { sortBy } from '../collections';
import type { LocalDate } from '../dates';
import { parseText, type FieldErrors, type FormResult } from '../input';
import {
  findActiveDuplicate,
  getDefaultRoute,
  type MedicationDetails,
  type Route,
} from '../medicines/medication';
import type { ParsedMedicine } from '../medicines/medicineInput';
import {
  createRegimenInput,
  parseRegimenInput,
  type Regimen,
  type RegimenInput,
} from '../medicines/regimen';
import type { Medication } from '../records';
import { interpretDosage, type Dosage } from './dosage';
import type { DosageForm, ScannedDrug } from './notebook';

/** `active` and `newer` (a later dispensing lists it) cannot be selected. `sameDate` can. */
export type Duplicate = 'active' | 'newer' | 'sameDate';

/** One drug on the result screen, with what the user confirms. */
export interface ReviewItem {
  drug: ScannedDrug;
  details: MedicationDetails;
  duplicate?: Duplicate;
  isSelected: boolean;
  /** False while `regimen.frequency` is a placeholder, because the code does not state the days. */
  hasFrequency: boolean;
  regimen: RegimenInput;
}

interface ReviewContext {
  medications: readonly Medication[];
  products: readonly DrugProduct[];
  today: LocalDate;
}

const formRoutes: Partial<Record<DosageForm, Route>> = {
  oral: 'oral',
  oralDrops: 'oral',
  herbal: 'oral',
  injection: 'injection',
  topical: 'topical',
  material: 'other',
  other: 'other',
};

/** A YJ code often equals the price list code, which identifies a product only when unshared. */
function findProduct({ name, code }: ScannedDrug, products: readonly DrugProduct[]) {
  const byReceiptCode =
    code?.type === 'receipt' && products.find(({ receiptCode }) => receiptCode === code.value);
  const byPriceListCode = code ? products.filter((item) => item.priceListCode === code.value) : [];
  return (
    byReceiptCode ||
    (products.find((product) => product.name === name) ??
      (byPriceListCode.length === 1 ? byPriceListCode[0] : undefined))
  );
}

function getRoute({ name, form }: ScannedDrug, product: DrugProduct | undefined): Route {
  const namedRoute = getDefaultRoute(name);
  if (namedRoute === 'infusion') return namedRoute;
  return (form && formRoutes[form]) ?? (product ? getProductRoute(product) : namedRoute);
}

/** The user cannot edit scanned text, so it is made storable instead of rejected. */
function toLabel(text: string) {
  const maxLength = recordLimits.labelLength;
  return parseText([...text].slice(0, maxLength).join(''), { label: '', maxLength }).value ?? '';
}

function createDetails(drug: ScannedDrug, { products, today }: ReviewContext): MedicationDetails {
  const { code, dispensedOn } = drug;
  const product = findProduct(drug, products);
  // A 9-digit HOT code could be mistaken for another product's receipt code.
  const printedCode = code && code.type !== 'hot' ? toLabel(code.value) : undefined;
  return {
    name: toLabel(drug.name),
    drugCode: product?.receiptCode ?? printedCode,
    strength: product?.strength,
    route: getRoute(drug, product),
    source: 'scan',
    otc: drug.isOtc,
    prescriber: toLabel([drug.clinic, drug.department].join(' ')) || undefined,
    dispensedOn,
    startDate: dispensedOn && dispensedOn < today ? dispensedOn : today,
    startDateUnknown: true,
  };
}

function proposeRegimen(dosage: Dosage, route: Route, today: LocalDate): RegimenInput {
  const { frequency } = dosage;
  const defaults = createRegimenInput(route, today);
  // An ointment's printed unit measures the tube, not a dose.
  const hasDoseUnit = dosage.unit !== '' && (route !== 'topical' || !!dosage.dosePerTake);
  return {
    ...defaults,
    ...(frequency.kind !== 'unknown' && { frequency: frequency.kind }),
    ...(frequency.kind === 'weekdays' && { weekdays: frequency.weekdays }),
    ...(frequency.kind === 'interval' && { intervalDays: String(frequency.intervalDays) }),
    ...(hasDoseUnit && { unit: dosage.unit }),
    dosePerTake: dosage.dosePerTake?.toString() ?? '',
    times: dosage.times.map((timeOfDay) => ({ timeOfDay, dosePerTake: '' })),
    hasDosePerTime: dosage.hasUnequalDoses ?? false,
  };
}

export const isSelectable = ({ duplicate }: Pick<ReviewItem, 'duplicate'>) =>
  duplicate === undefined || duplicate === 'sameDate';

const isMedicine = ({ form, name }: ScannedDrug) => form !== 'material' && !name.includes('容器');

/** Returns the drugs newest first, with the newest dispensing's new medicines selected. */
export function createReviewItems(
  scannedDrugs: readonly ScannedDrug[],
  context: ReviewContext,
): ReviewItem[] {
  const drugs = sortBy(scannedDrugs, ({ dispensedOn, isOtc }) =>
    isOtc ? Infinity : -Date.parse(dispensedOn ?? context.today),
  );
  return drugs.map((drug) => {
    const details = createDetails(drug, context);
    const dosage = interpretDosage(drug);
    const sameNameDrugs = drugs.filter(({ name }) => toSearchKey(name) === toSearchKey(drug.name));

    let duplicate: Duplicate | undefined;
    if (findActiveDuplicate(context.medications, details)) duplicate = 'active';
    else if (sameNameDrugs[0]?.dispensedOn !== drug.dispensedOn) duplicate = 'newer';
    else if (sameNameDrugs[1] && sameNameDrugs[1].dispensedOn === drug.dispensedOn)
      duplicate = 'sameDate';

    const isNewest = !drug.isOtc && drug.dispensedOn === drugs[0]?.dispensedOn;
    return {
      drug,
      details,
      duplicate,
      isSelected:
        isNewest && isMedicine(drug) && isSelectable({ duplicate }) && drug === sameNameDrugs[0],
      hasFrequency: dosage.frequency.kind !== 'unknown',
      regimen: proposeRegimen(dosage, details.route, context.today),
    };
  });
}

export const parseReviewItem = (item: ReviewItem): FormResult<Regimen> =>
  item.hasFrequency
    ? parseRegimenInput(item.regimen)
    : { errors: { frequency: '使う日を選んでください' } };

/** Returns the selected medicines, or one message per incomplete item, keyed by its index. */
export function parseReviewItems(items: readonly ReviewItem[]): FormResult<ParsedMedicine[]> {
  const medicines: ParsedMedicine[] = [];
  const errors: FieldErrors = {};
  items.forEach((item, index) => {
    if (!item.isSelected) return;
    const result = parseReviewItem(item);
    if (result.errors) errors[index] = Object.values(result.errors)[0];
    else medicines.push({ details: item.details, regimen: result.value });
  });
  return Object.keys(errors).length > 0 ? { errors } : { value: medicines };
}
