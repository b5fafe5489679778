import { StackScreen } from '../../../components/layout/StackScreen';
import { ActiveProfileChip } from '../../../components/profiles/ProfileChip';
import { DrugSearch } from '../../../components/search/DrugSearch';

export default function DrugSearchRoute() {
  return (
    <StackScreen title="お薬を検索" headerRight={<ActiveProfileChip />} isFixed>
      <DrugSearch />
    </StackScreen>
  );
}
