import { router } from 'expo-router';
import { StackScreen } from '../../components/layout/StackScreen';
import { ProfileSwitcher } from '../../components/profiles/ProfileSwitcher';
import { Button } from '../../components/ui/Button';
import { VitalHistory } from '../../components/vitals/VitalHistory';

export default function VitalsRoute() {
  return (
    <StackScreen
      title="バイタル"
      isFixed
      headerRight={<ProfileSwitcher />}
      footer={
        <Button
          label="バイタルを記録する"
          icon="plus"
          onPress={() => router.push('/vital-entry')}
        />
      }
    >
      <VitalHistory />
    </StackScreen>
  );
}
