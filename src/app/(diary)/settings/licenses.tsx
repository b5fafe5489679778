import { StackScreen } from '../../../components/layout/StackScreen';
import { licenseTopics } from '../../../components/settings/licenseTopics';
import { TextCard } from '../../../components/settings/TextCard';

export default function LicensesRoute() {
  return (
    <StackScreen title="出典とライセンス">
      {licenseTopics.map((topic) => (
        <TextCard key={topic.title} {...topic} />
      ))}
    </StackScreen>
  );
}
