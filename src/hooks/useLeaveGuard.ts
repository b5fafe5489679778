import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { requestConfirmation } from '../stores/confirmationStore';

/** Returns to the previous screen, or to Home when a link opened this one. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Asks before a back button or gesture discards unsaved input. */
export function useLeaveGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: '保存せずに戻りますか？',
      message: '入力した内容は消えます。',
      confirmLabel: '保存せずに戻る',
      cancelLabel: '入力を続ける',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
