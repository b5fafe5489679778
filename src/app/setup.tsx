import { SignOutButton } from '../components/auth/SignOutButton';
import { StackScreen } from '../components/layout/StackScreen';
import { ProfileFields } from '../components/profiles/ProfileFields';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { useProfileForm } from '../hooks/useProfileForm';

export default function SetupRoute() {
  const form = useProfileForm(undefined, 'self');
  return (
    <StackScreen
      title="はじめに"
      isBackHidden
      footer={<Button label="記録をはじめる" isBusy={form.isSaving} onPress={form.submit} />}
    >
      <AppText role="heading" variant="title">
        どなたの記録をつけますか？
      </AppText>
      <AppText variant="secondary" isMuted>
        ご家族はあとから追加できます。ここで入力した内容は、診察レポートの見出しに使います。
      </AppText>
      <ProfileFields form={form} />
      <SignOutButton />
    </StackScreen>
  );
}
