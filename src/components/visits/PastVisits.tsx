import { useState } from 'react';
import { groupBy } from '../../domain/collections';
import type { Visit } from '../../domain/records';
import { partitionVisits } from '../../domain/visits/visitLists';
import { useNow } from '../../hooks/useClock';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { VisitRow } from './VisitRow';

const PAGE_SIZE = 20;

export function PastVisits({ visits }: { visits: Visit[] }) {
  const { past } = partitionVisits(visits, useNow());
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (past.length === 0) {
    return (
      <EmptyState
        icon="hospital-building"
        tone="visit"
        title="通院の記録はまだありません"
        message={'先生に言われたことを残しておくと、\nあとで見返せます'}
      />
    );
  }

  const visitsByYear = groupBy(past.slice(0, visibleCount), ({ startAt }) =>
    new Date(startAt).getFullYear(),
  );
  return (
    <>
      {[...visitsByYear].map(([year, yearVisits]) => (
        <Section key={year} title={`${year}年`}>
          <RowGroup>
            {yearVisits.map((visit) => (
              <VisitRow key={visit.id} visit={visit} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {past.length > visibleCount && (
        <Button
          variant="text"
          label="もっと見る"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
