import { useSignOut } from '../../hooks/useSession';
import { Button } from '../ui/Button';

/** For the screens that precede the diary, from which Settings cannot be reached. */
export function SignOutButton() {
  const signOut = useSignOut();
  return <Button label="サインアウト" variant="text" onPress={signOut} />;
}
