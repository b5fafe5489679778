import { router } from 'expo-router';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Avatar } from '../../../components/profiles/Avatar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { describeProfile } from '../../../domain/profiles';
import { useProfiles } from '../../../hooks/useProfiles';
import { toRecordParams } from '../../../hooks/useRecordParams';

export default function ProfilesRoute() {
  const { profiles } = useProfiles();
  return (
    <StackScreen
      title="プロフィール"
      footer={
        <Button
          label="家族を追加"
          icon="account-plus-outline"
          onPress={() => router.push('/profiles/edit')}
        />
      }
    >
      <RowGroup>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            leading={<Avatar profile={profile} />}
            title={profile.displayName}
            subtitle={describeProfile(profile)}
            onPress={() =>
              router.push({ pathname: '/profiles/edit', params: toRecordParams(profile) })
            }
          />
        ))}
      </RowGroup>
      <AppText variant="secondary" isMuted>
        記録とレポートは、プロフィールごとに分かれています。画面右上の名前から切り替えられます。
      </AppText>
    </StackScreen>
  );
}
