import { StackScreen } from '../../../components/layout/StackScreen';
import { privacyTopics } from '../../../components/settings/privacyTopics';
import { TextCard } from '../../../components/settings/TextCard';

export default function PrivacyRoute() {
  return (
    <StackScreen title="データの取り扱い">
      {privacyTopics.map((topic) => (
        <TextCard key={topic.title} {...topic} />
      ))}
    </StackScreen>
  );
}
