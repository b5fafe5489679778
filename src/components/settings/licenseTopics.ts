import type { TextCardProps } from './TextCard';

export const licenseTopics: TextCardProps[] = [
  {
    icon: 'silverware-fork-knife',
    tone: 'meal',
    title: '食品のデータ',
    paragraphs: [
      '日本食品標準成分表（八訂）増補2023年から引用（文部科学省。1食分に換算するなど加工して作成）',
      '久留米市「料理の栄養価一覧」（CC BY）を加工して作成',
    ],
  },
  {
    icon: 'pill',
    tone: 'medicine',
    title: 'お薬のデータ',
    paragraphs: [
      '「医薬品マスター」（厚生労働省・社会保険診療報酬支払基金、2026年12月14日版）を加工して作成',
      '「薬価基準収載品目リスト」（厚生労働省）を加工して作成',
      '「セルフメディケーション税制対象品目一覧」（厚生労働省）を加工して作成',
    ],
  },
  {
    icon: 'format-font',
    tone: 'vital',
    title: '書体とアイコン',
    paragraphs: [
      'Noto Sans JP\n© 2014-2021 Adobe\nSIL Open Font License 1.1',
      'Material Design Icons\nPictogrammers\nApache License 2.0',
    ],
  },
  {
    icon: 'code-tags',
    tone: 'neutral',
    title: 'ソフトウェア',
    paragraphs: [
      'React、React Native、Expo（いずれもMIT License）をはじめとする、オープンソースソフトウェアを利用しています。',
    ],
  },
];
