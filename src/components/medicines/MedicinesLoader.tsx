import type { ReactNode } from 'react';
import { useMedicines } from '../../hooks/useTreatment';
import type { Medicines } from '../../services/queries/treatment';
import { StackScreen } from '../layout/StackScreen';
import { ActiveProfileChip } from '../profiles/ProfileChip';
import { QueryView } from '../ui/QueryView';
import { NotFoundState } from '../layout/NotFoundState';

interface MedicinesLoaderProps {
  /** The title of the loading, error and not-found states. */
  title: string;
  /** Returns a whole screen, or `undefined` when the medicine that it needs does not exist. */
  children(medicines: Medicines): ReactNode;
}

export function MedicinesLoader({ title, children }: MedicinesLoaderProps) {
  const query = useMedicines();
  return (
    (query.data && children(query.data)) ?? (
      <StackScreen title={title} headerRight={<ActiveProfileChip />}>
        <QueryView query={query}>{() => <NotFoundState noun="お薬" />}</QueryView>
      </StackScreen>
    )
  );
}
