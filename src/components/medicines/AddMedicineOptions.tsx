import { router } from 'expo-router';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const methods = [
  {
    path: '/medicine/scan',
    icon: 'qrcode-scan',
    title: 'QRコードを読み取る',
    subtitle: '薬局の明細書から、まとめて追加',
  },
  {
    path: '/medicine/search',
    icon: 'magnify',
    title: '名前で探す',
    subtitle: '商品名や成分名から選ぶ',
  },
  {
    path: '/medicine/edit',
    icon: 'pencil-outline',
    title: '自分で入力する',
    subtitle: '見つからないお薬やサプリメントに',
  },
] as const;

/** The three ways to add a medicine. `onSelect` runs before the chosen screen opens. */
export function AddMedicineOptions({ onSelect }: { onSelect?: () => void }) {
  function openMethod(path: string) {
    onSelect?.();
    router.push(path);
  }
  return (
    <RowGroup>
      {methods.map(({ path, ...row }) => (
        <ListRow key={path} {...row} tone="medicine" onPress={() => openMethod(path)} />
      ))}
    </RowGroup>
  );
}
