import { StackScreen } from '../../components/layout/StackScreen';
import { SymptomTypeList } from '../../components/symptoms/SymptomTypeList';
import { QueryView } from '../../components/ui/QueryView';
import { useCustomSymptomTypes } from '../../hooks/useSymptoms';

export default function SymptomTypesRoute() {
  const query = useCustomSymptomTypes();
  return (
    <StackScreen title="追加した症状">
      <QueryView query={query}>
        {(symptomTypes) => <SymptomTypeList symptomTypes={symptomTypes} />}
      </QueryView>
    </StackScreen>
  );
}
