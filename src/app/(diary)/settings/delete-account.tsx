import { StackScreen } from '../../../components/layout/StackScreen';
import { TextCard } from '../../../components/settings/TextCard';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useDeleteAccount } from '../../../hooks/useSession';

export default function DeleteAccountRoute() {
  const { requestDeletion, isDeleting, hasFailed } = useDeleteAccount();
  return (
    <StackScreen
      title="アカウントを削除"
      footer={
        <>
          {hasFailed && (
            <Banner
              icon="cloud-alert-outline"
              tone="error"
              message="サーバーに接続できず、削除できませんでした。通信の状態を確かめて、もう一度お試しください。"
            />
          )}
          <Button
            label="アカウントを削除する"
            variant="danger"
            isBusy={isDeleting}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <TextCard
        icon="delete-outline"
        tone="error"
        title="削除されるもの"
        paragraphs={[
          'ご家族の分を含むすべてのプロフィールと、症状・お薬・食事・通院・バイタルの記録、写真を、サーバーとこの端末から削除します。',
          'この端末のPDF・アラーム・カレンダーの予定も削除します。元には戻せません。',
        ]}
      />
      <TextCard
        icon="lightbulb-on-outline"
        tone="primary"
        title="削除する前に"
        paragraphs={[
          '残したい記録は、診察レポートのPDFにして保存してください。',
          'ほかの端末でも使っている場合は、先にその端末でサインアウトすると、そちらの記録も消えます。',
        ]}
      />
    </StackScreen>
  );
}
