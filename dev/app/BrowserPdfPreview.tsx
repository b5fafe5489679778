import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { Asset } from 'expo-asset';
import { useWindowDimensions } from 'react-native';
import type { PdfPreviewProps } from '../../src/services/device/pdf';

const createFontFace = (assetId: number, weight: number) =>
  `@font-face{font-family:"Noto Sans JP";font-weight:${weight};src:url("${Asset.fromModule(assetId).uri}")}`;

/** An iframe ignores the viewport tag that scales the pages on a phone, so this applies its width. */
export function BrowserPdfPreview({ html }: PdfPreviewProps) {
  const viewportWidth = Number(/name="viewport" content="width=(\d+)/.exec(html)?.[1]);
  const zoom = useWindowDimensions().width / viewportWidth;
  const fonts =
    createFontFace(NotoSansJP_400Regular, 400) + createFontFace(NotoSansJP_700Bold, 700);
  return (
    <iframe
      title="レポートのプレビュー"
      srcDoc={`${html}<style>${fonts}html{zoom:${zoom}}</style>`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
