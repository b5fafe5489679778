import { markup } from './html';
import {
  AXIS_FONT_SIZE,
  BODY_FONT_SIZE,
  CELL_PADDING,
  CONTENT_WIDTH,
  FOOTER_HEIGHT,
  inks,
  LINE_HEIGHT,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_TOP,
  PAGE_WIDTH,
  RUNNING_HEADER_HEIGHT,
} from './metrics';

// Lines are broken in code (`white-space: pre`), so no height depends on the platform's font.
export const stylesheet = markup`
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { color: ${inks.text}; font: ${BODY_FONT_SIZE}px/${LINE_HEIGHT}px "Noto Sans JP", "Hiragino Sans", sans-serif }
.page { width: ${PAGE_WIDTH}px; height: ${PAGE_HEIGHT}px; padding: ${PAGE_TOP}px ${PAGE_MARGIN}px 0; display: flex; flex-direction: column; background: #fff; white-space: pre; break-inside: avoid }
.page + .page { break-before: page }
@media screen { body { background: #D9DEE5 } .page + .page { margin-top: 20px } }
main { flex: 1; min-height: 0 }
.running, footer { flex: none; display: flex; justify-content: space-between }
.running { height: ${RUNNING_HEADER_HEIGHT}px; border-bottom: 1px solid ${inks.navy} }
footer { height: ${FOOTER_HEIGHT - 12}px; margin-top: 12px; padding-top: 6px; border-top: 1px solid ${inks.rule}; color: ${inks.muted}; font-size: 11px }
.bold { font-weight: 700 } .muted { color: ${inks.muted} } .right { text-align: right } .shaded { background: ${inks.fill} }

.heading { display: flex; align-items: center; gap: 12px; padding: 14px 0 6px }
.heading h2 { padding-left: 8px; border-left: 4px solid ${inks.accent}; color: ${inks.navy}; font-size: 15px }
.heading span { color: ${inks.muted} }
.paragraph { padding-top: 6px }
.empty { display: flex; align-items: center; padding: 0 14px; border: 1px solid ${inks.rule}; border-radius: 6px; color: ${inks.muted} }

table { width: ${CONTENT_WIDTH}px; table-layout: fixed; border-collapse: separate; border-spacing: 0 }
th, td { padding: 3px ${CELL_PADDING}px; border-bottom: 1px solid ${inks.rule}; text-align: left; vertical-align: top }
th, th.bold { border-color: ${inks.navy}; color: ${inks.muted}; font-weight: 400 }
.continued td { padding: 0 ${CELL_PADDING}px; border: 0; position: relative; top: 3px }
.grid .day { padding: 3px 0; border-left: 1px solid ${inks.rule}; text-align: center; vertical-align: middle }
.grid th.day { font-size: ${AXIS_FONT_SIZE}px; line-height: 13px; vertical-align: bottom }
.grid .filler { padding: 0 }
.grid .unrecorded { color: ${inks.stem} } .grid .treatment { color: ${inks.treatment} }
.share { display: block; height: 9px; margin-top: 5px; background: #E1E5EB }
.share i { display: block; height: 100%; background: ${inks.navy} }

.masthead { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 10px; border-bottom: 3px solid ${inks.navy} }
.masthead .period { font-size: 14px; line-height: 22px; font-weight: 700 }
.overview { display: flex; padding: 3px 0 3px ${CELL_PADDING}px; border-top: 1px solid ${inks.rule} }
.questions { padding: 7px 14px; border: 1px solid ${inks.stem}; border-radius: 6px }
.questions li { list-style-position: outside; margin-left: 20px }
.figures { padding-top: 14px }
.figures > div { display: flex; height: 100%; border: 1px solid ${inks.stem}; border-radius: 6px }
.figure { flex: 1; padding: 8px 0 0 11px }
.figure + .figure { border-left: 1px solid ${inks.rule} }
.figure p { height: 30px; line-height: 30px } .figure b { font-size: 23px; line-height: 26px }

svg { display: block; overflow: visible }
svg text { fill: ${inks.muted}; font-size: ${AXIS_FONT_SIZE}px }
svg .label, svg .title { fill: ${inks.text}; font-size: ${BODY_FONT_SIZE}px } svg .title { font-weight: 700 }
`;
