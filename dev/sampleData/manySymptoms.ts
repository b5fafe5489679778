import type { Draft } from '../../src/domain/records';
import { listSymptoms } from '../../src/domain/symptoms/symptomTypes';
import { createRandom } from './random';
import { createSamplePeriod, PARENT_ID, toSampleTime } from './samplePeriod';

const customLabels = [
  '目のかすみ',
  '手のしびれ',
  '寝つきが悪い',
  '朝起きたときの手のこわばりと指先の冷たさ',
];

/** The parent rates 20 symptoms, 4 of them her own, on each of 90 days. */
export function createManySymptoms(now: Date): Draft[] {
  const random = createRandom(20);
  const customTypes = customLabels.map((labelJa, index) => {
    const id = `sample-symptom-${index}`;
    return { entityType: 'symptomType', id, code: id, builtIn: false, labelJa } as const;
  });
  const symptomTypeIds = [...listSymptoms([]), ...customTypes].map(({ id }) => id);
  const entries = createSamplePeriod(now, 90).dates.map((date): Draft => ({
    entityType: 'symptomEntry',
    id: `sample-many-${date}`,
    profileId: PARENT_ID,
    occurredAt: toSampleTime(date, '07:00'),
    items: symptomTypeIds.map((id) => ({ symptomTypeId: id, severity: random.getInteger(0, 10) })),
    mood: random.getInteger(1, 5),
  }));
  return [...customTypes, ...entries];
}
