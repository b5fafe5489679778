import Constants from 'expo-constants';
import { router } from 'expo-router';
import { colors } from '../../constants/theme';
import { useProfiles } from '../../hooks/useProfiles';
import { useSignOut } from '../../hooks/useSession';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function DiaryLinks() {
  const { profiles } = useProfiles();
  return (
    <RowGroup>
      <ListRow
        icon="account-group"
        tone="primary"
        title="プロフィール"
        subtitle={profiles.map(({ displayName }) => displayName).join('・')}
        subtitleLineCount={2}
        onPress={() => router.push('/profiles')}
      />
      <ListRow
        icon="hand-back-right"
        tone="symptom"
        title="追加した症状"
        onPress={() => router.push('/symptom-types')}
      />
    </RowGroup>
  );
}

export function AboutSection() {
  return (
    <Section title="このアプリについて">
      <RowGroup>
        <ListRow
          icon="shield-lock-outline"
          title="データの取り扱い"
          onPress={() => router.push('/settings/privacy')}
        />
        <ListRow
          icon="book-open-variant-outline"
          title="出典とライセンス"
          onPress={() => router.push('/settings/licenses')}
        />
        <ListRow
          icon="information-outline"
          title="バージョン"
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
    </Section>
  );
}

export function AccountSection() {
  const signOut = useSignOut();
  return (
    <Section title="アカウント">
      <RowGroup>
        <ListRow icon="logout" title="サインアウト" onPress={signOut} />
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title="アカウントを削除"
          titleColor={colors.error}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}
