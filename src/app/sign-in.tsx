import { WelcomeScreen } from '../components/auth/WelcomeScreen';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { useRuntime } from '../hooks/useRuntime';
import { useSignIn } from '../hooks/useSession';
import { useSessionStore } from '../stores/sessionStore';

export default function SignInRoute() {
  const { identityProviders } = useRuntime();
  const signIn = useSignIn();
  const isExpired = useSessionStore((state) => state.isExpired);
  return (
    <WelcomeScreen>
      {isExpired && !signIn.isError && (
        <Banner
          icon="account-clock-outline"
          tone="medicine"
          message="サインインの有効期限が切れました。記録はこの端末に残っています。同じアカウントでサインインしてください。"
        />
      )}
      {signIn.isError && (
        <Banner
          icon="wifi-alert"
          tone="error"
          message="サインインできませんでした。通信の状態を確かめて、もう一度お試しください。"
        />
      )}
      {identityProviders.map((provider, index) => (
        <Button
          key={provider.label}
          label={provider.label}
          variant={index === 0 ? 'primary' : 'outline'}
          isBusy={signIn.isPending && signIn.variables === provider}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </WelcomeScreen>
  );
}
