import { drugCredits } from '../../domain/catalog/drugProducts';
import { foodCredits } from '../../domain/meals/food';
import type { TextCardProps } from './TextCard';

export const licenseTopics: TextCardProps[] = [
  {
    icon: 'silverware-fork-knife',
    tone: 'meal',
    title: '食品のデータ',
    paragraphs: foodCredits,
  },
  {
    icon: 'pill',
    tone: 'medicine',
    title: 'お薬のデータ',
    paragraphs: drugCredits,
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
