import { formatFullDate } from '../../domain/dateFormat';
import { countDays } from '../../domain/dates';
import { sexLabels } from '../../domain/profiles';
import { formatName, formatPeriod, toSingleLine } from '../format';
import { createBlock, createHeading, joinLines, type Block } from '../layout/blocks';
import { markup } from '../layout/html';
import { BODY_FONT_SIZE, CONTENT_WIDTH, LINE_HEIGHT } from '../layout/metrics';
import { wrapText } from '../layout/wrapText';
import type { ReportData } from '../reportData';

const NAME_WIDTH = 420;
const MAX_LARGE_QUESTION_LINE_COUNT = 5;

const diagnosisLabels = {
  yes: 'ファブリー病 診断あり',
  no: 'ファブリー病 診断なし',
  unknown: 'ファブリー病 診断の有無は不明',
};

export function createMasthead({
  profile,
  options,
  range,
  createdOn,
  symptoms,
}: ReportData): Block {
  const name = formatName(profile);
  const fontSize = wrapText(name, NAME_WIDTH, 26).length === 1 ? 26 : 18;
  const nameLines = wrapText(name, NAME_WIDTH, fontSize);
  const nameLineHeight = fontSize + 8;
  const details = [
    profile.birthYear && `${profile.birthYear}年生まれ`,
    profile.sex && sexLabels[profile.sex],
    options.includesDiagnosis && diagnosisLabels[profile.diagnosed],
  ];
  const coverage = `${countDays(range)}日間${symptoms ? `のうち、症状の記録 ${symptoms.recordedDates.length}日` : ''}`;

  return createBlock('masthead', 2 * LINE_HEIGHT + nameLines.length * nameLineHeight + 13, [
    markup`<div><p class="muted">診察レポート</p><h1 style="font-size:${fontSize}px;line-height:${nameLineHeight}px">${joinLines(nameLines)}</h1><p>${details.filter(Boolean).join('・')}</p></div>`,
    markup`<div class="right"><p class="muted">作成 ${formatFullDate(createdOn)}</p><p class="period">${formatPeriod(range)}</p><p>${coverage}</p></div>`,
  ]);
}

export function createQuestions({ options }: ReportData): Block[] {
  if (options.questions.length === 0) return [];
  const wrapQuestions = (fontSize: number) =>
    options.questions.map((question) =>
      wrapText(toSingleLine(question), CONTENT_WIDTH - 52, fontSize),
    );
  const fontSize =
    wrapQuestions(14).flat().length <= MAX_LARGE_QUESTION_LINE_COUNT ? 14 : BODY_FONT_SIZE;
  const lineHeight = 1.5 * fontSize;
  const questions = wrapQuestions(fontSize);
  const list = markup`<ol style="font-size:${fontSize}px;line-height:${lineHeight}px">${questions.map((lines) => markup`<li>${joinLines(lines)}</li>`)}</ol>`;
  return [
    createHeading('先生に相談したいこと'),
    createBlock('questions', questions.flat().length * lineHeight + 16, list),
  ];
}
