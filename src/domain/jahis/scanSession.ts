import { groupBy, sortBy } from '../collections';
import { parseDrugs, type ScannedDrug } from './notebook';
import { findKindFailure, joinParts, parsePayload } from './payload';
import { ScanError, type ScanFailure } from './scanError';

/** One QR symbol. A symbol that is not split by structured append has index 0 and count 1. */
export interface QrSymbol {
  /** Opaque until the contents of a set are joined and passed to `DecodeContent`. */
  content: string;
  index: number;
  count: number;
  /** Equal in the symbols of one structured append set. */
  parity?: number;
}

type DecodeContent = (content: string) => string;

export interface ScanSession {
  symbols: readonly QrSymbol[];
  /** While a split code is incomplete: whether each of its codes has been scanned. */
  progress?: readonly boolean[];
  /** Why the last picture added nothing. */
  failure?: ScanFailure;
  /** Defined once every code has been scanned. */
  drugs?: ScannedDrug[];
}

export const emptyScanSession: ScanSession = { symbols: [] };

interface Position {
  index: number;
  count: number;
}

const getProgress = (positions: readonly Position[]) =>
  Array.from({ length: positions[0]?.count ?? 0 }, (_, index) =>
    positions.some((position) => position.index === index),
  );

const findIncomplete = (sets: readonly (readonly Position[])[]) =>
  sets.map(getProgress).find((progress) => progress.includes(false));

const getSetKey = ({ content, count, parity }: QrSymbol) =>
  count === 1 ? content : `${count}/${parity}`;

const isSameSymbol = (left: QrSymbol, right: QrSymbol) =>
  left.index === right.index && getSetKey(left) === getSetKey(right);

/** Resolves structured append first, because each record 911 part may itself be such a set. */
function readSets(sets: readonly QrSymbol[][], decodeContent: DecodeContent) {
  const symbolProgress = findIncomplete(sets);
  if (symbolProgress) return { progress: symbolProgress };

  const parts = sets.map((set, setIndex) => {
    const contents = sortBy(set, ({ index }) => index).map(({ content }) => content);
    const { records, part } = parsePayload(decodeContent(contents.join('')));
    return { records, ...(part ?? { dataId: setIndex, index: 0, count: 1 }) };
  });
  const notebooks = [...groupBy(parts, ({ dataId }) => dataId).values()].map((notebookParts) =>
    sortBy(notebookParts, ({ index }) => index),
  );
  const partProgress = findIncomplete(notebooks);
  if (partProgress) return { progress: partProgress };

  const drugs = notebooks.flatMap((notebookParts) => parseDrugs(joinParts(notebookParts)));
  if (drugs.length === 0) throw new ScanError('noDrugs');
  return { drugs };
}

/** Adds one picture's symbols. Other codes beside a notebook code, such as a URL, are ignored. */
export function addSymbols(
  session: ScanSession,
  foundSymbols: readonly QrSymbol[],
  decodeContent: DecodeContent,
): ScanSession {
  if (foundSymbols.length === 0) return { ...session, failure: 'unreadable' };

  const allSymbols = [...session.symbols, ...foundSymbols].filter(
    (symbol, index, all) => all.findIndex((other) => isSameSymbol(other, symbol)) === index,
  );
  if (allSymbols.length === session.symbols.length)
    return { ...session, failure: 'alreadyScanned' };

  // Only the first symbol of a set shows its kind.
  const sets = [...groupBy(allSymbols, getSetKey).values()];
  const kindFailures = sets.map((set) => {
    const firstSymbol = set.find(({ index }) => index === 0);
    return firstSymbol && findKindFailure(decodeContent(firstSymbol.content));
  });
  const notebookSets = sets.filter((_, index) => !kindFailures[index]);
  const symbols = notebookSets.flat();
  const kindFailure = kindFailures.includes('prescriptionCode')
    ? 'prescriptionCode'
    : 'foreignCode';
  if (symbols.length === 0) return { ...emptyScanSession, failure: kindFailure };

  try {
    const hasNewSymbol = symbols.some((symbol) => !session.symbols.includes(symbol));
    const failure = hasNewSymbol ? undefined : kindFailure;
    return { symbols, failure, ...readSets(notebookSets, decodeContent) };
  } catch (error) {
    if (!(error instanceof ScanError)) throw error;
    return { ...emptyScanSession, failure: error.failure };
  }
}
