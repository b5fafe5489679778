import type { TextCardProps } from './TextCard';

export const privacyTopics: TextCardProps[] = [
  {
    icon: 'cloud-lock-outline',
    tone: 'primary',
    title: '記録の保存先',
    paragraphs: [
      '記録と食事の写真は、この端末と、サーバー上のあなたのアカウントにだけ保存します。同じアカウントでサインインすると、ほかの端末でも続きを記録できます。',
      '広告や、利用状況の解析には使いません。',
    ],
  },
  {
    icon: 'share-variant-outline',
    tone: 'vital',
    title: 'アプリの外に出るもの',
    paragraphs: [
      '診察レポートのPDFは、あなたが選んだ相手にだけ渡ります。',
      '通院をカレンダーに追加すると、プロフィールの名前・医療機関名・日時が端末のカレンダーに入ります。病名や受診の目的は入りません。',
      '通知には、病名やお薬の名前を表示しません。',
    ],
  },
  {
    icon: 'camera-outline',
    tone: 'medicine',
    title: 'コードと写真',
    paragraphs: [
      'お薬のコードは端末の中で読み取ります。コードに含まれる氏名と生年月日は保存しません。',
      '食事の写真は、撮影場所などの情報を取り除いてから保存します。',
    ],
  },
  {
    icon: 'delete-outline',
    tone: 'symptom',
    title: '削除するとき',
    paragraphs: [
      'サインアウトすると、この端末から記録・写真・PDF・アラーム・カレンダーの予定を削除します。サーバーの記録は残ります。',
      'プロフィールやアカウントを削除すると、その記録をサーバーからも削除します。元には戻せません。',
    ],
  },
];
