import { WelcomeScreen } from '../components/auth/WelcomeScreen';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { useRuntime } from '../hooks/useRuntime';
import { useSignIn } from '../hooks/useSession';

export default function SignInRoute() {
  const { identityProviders } = useRuntime();
  const signIn = useSignIn();
  return (
    <WelcomeScreen>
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
