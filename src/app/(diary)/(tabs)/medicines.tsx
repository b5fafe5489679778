import { useState } from 'react';
import { TabScreen } from '../../../components/layout/TabScreen';
import { AddMedicineOptions } from '../../../components/medicines/AddMedicineOptions';
import { ActiveMedicines, StoppedMedicines } from '../../../components/medicines/MedicineLists';
import { QueryView } from '../../../components/ui/QueryView';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { useMedicineSummaries } from '../../../hooks/useTreatment';

type ListName = 'active' | 'stopped';

export default function MedicinesRoute() {
  const query = useMedicineSummaries();
  const [listName, setListName] = useState<ListName>('active');
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const { active, stopped } = query.data ?? {};
  // The empty list offers the ways to add a medicine itself.
  const hasAddButton = listName === 'active' && !!active?.length;
  const closeChooser = () => setIsChooserOpen(false);

  return (
    <TabScreen
      title="お薬"
      headerContent={
        <SegmentedControl<ListName>
          isOnBrand
          label="表示するお薬"
          options={[
            { value: 'active', label: active ? `使用中 ${active.length}` : '使用中' },
            { value: 'stopped', label: stopped ? `終了 ${stopped.length}` : '終了' },
          ]}
          value={listName}
          onChange={setListName}
        />
      }
      floatingAction={
        hasAddButton ? { label: 'お薬を追加', onPress: () => setIsChooserOpen(true) } : undefined
      }
    >
      <QueryView query={query}>
        {(lists) =>
          listName === 'active' ? (
            <ActiveMedicines summaries={lists.active} />
          ) : (
            <StoppedMedicines summaries={lists.stopped} />
          )
        }
      </QueryView>
      {isChooserOpen && (
        <Sheet title="お薬を追加する方法" onClose={closeChooser}>
          <AddMedicineOptions onSelect={closeChooser} />
        </Sheet>
      )}
    </TabScreen>
  );
}
