import { toggleItem } from '../../domain/collections';
import { formatDay } from '../../domain/dateFormat';
import { listInfusionOffers, type CompletionInput } from '../../domain/visits/visitCompletion';
import { useNow } from '../../hooks/useClock';
import type { Form } from '../../hooks/useForm';
import { useInfusionTreatment } from '../../hooks/useVisitCompletion';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { CheckboxRow } from '../ui/ToggleRows';

interface InfusionOffersProps {
  profileId: string;
  form: Form<CompletionInput>;
}

export function InfusionOffers({ profileId, form }: InfusionOffersProps) {
  const now = useNow();
  const { startAt, excludedMedicationIds } = form.values;
  const query = useInfusionTreatment(profileId, startAt);
  const toggleMedication = (id: string) =>
    form.setValue('excludedMedicationIds', toggleItem(excludedMedicationIds, id));

  return (
    <Section title="点滴もいっしょに記録">
      <QueryView query={query}>
        {(treatment) => {
          const offers = listInfusionOffers(treatment, startAt, now);
          if (offers.length === 0) {
            return (
              <Banner
                icon="iv-bag"
                tone="neutral"
                message="「お薬」に点滴のお薬を追加しておくと、ここでいっしょに記録できます。"
              />
            );
          }
          return (
            <RowGroup>
              {offers.map(({ medication: { id, name }, isRecorded, dose }) =>
                isRecorded ? (
                  <ListRow
                    key={id}
                    icon="check"
                    tone="primary"
                    title={name}
                    subtitle="この日の点滴は記録済みです"
                  />
                ) : (
                  <CheckboxRow
                    key={id}
                    icon="iv-bag"
                    tone="medicine"
                    title={name}
                    subtitle={dose ? `${formatDay(dose.date)}の予定の分` : '予定外の点滴として記録'}
                    isChecked={!excludedMedicationIds.includes(id)}
                    onChange={() => toggleMedication(id)}
                  />
                ),
              )}
            </RowGroup>
          );
        }}
      </QueryView>
    </Section>
  );
}
