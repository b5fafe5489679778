export type ScanFailure =
  'unreadable' | 'prescriptionCode' | 'foreignCode' | 'malformed' | 'noDrugs' | 'alreadyScanned';

/** The parser's only error. It never quotes the payload, which holds the patient's name. */
export class ScanError extends Error {
  constructor(readonly failure: ScanFailure) {
    super(`The dispensing code was rejected: ${failure}`);
  }
}
