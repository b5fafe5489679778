import { RestoreProgress } from '../components/auth/RestoreProgress';
import { SignOutButton } from '../components/auth/SignOutButton';
import { StackScreen } from '../components/layout/StackScreen';

export default function RestoreRoute() {
  return (
    <StackScreen title="つたえ手帳" isBackHidden>
      <RestoreProgress />
      <SignOutButton />
    </StackScreen>
  );
}
