import { sampleChild, sampleParent } from '../../sampleData/sampleFamily';
import { pressButton, type Scene } from '../scene';

const records = [sampleParent, sampleChild];
const editPath = `/profiles/edit?id=${sampleChild.id}`;

export const scenes: Scene[] = [
  { name: 'profile-setup', records: [] },
  {
    name: 'profile-setup-invalid',
    records: [],
    act: (page) => pressButton(page, '記録をはじめる'),
  },
  { name: 'profile-list', records, path: '/profiles' },
  { name: 'profile-edit', records, path: editPath },
  {
    name: 'profile-delete',
    records,
    path: editPath,
    act: (page) => pressButton(page, 'このプロフィールを削除'),
  },
];
