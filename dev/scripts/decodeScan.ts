import { readFileSync } from 'node:fs';
import { interpretDosage } from '../../src/domain/jahis/dosage';
import type { ScanFailure } from '../../src/domain/jahis/scanError';
import { emptyScanSession, type ScanSession } from '../../src/domain/jahis/scanSession';
import { addPicture } from '../../src/services/scan/qrDecoder';
import { runCommand } from './command';

const reasons: Record<Exclude<ScanFailure, 'alreadyScanned' | 'noDrugs'>, string> = {
  unreadable: 'unreadable: no QR code was found',
  prescriptionCode: 'wrong kind: this is a prescription code, not a medication notebook code',
  foreignCode: 'wrong kind: this is not a medication notebook code',
  malformed: 'unreadable: the medication notebook data is malformed',
};

function scanFile(session: ScanSession, file: string): ScanSession {
  const jpeg = readFileSync(file);
  try {
    return addPicture(session, jpeg);
  } catch (error) {
    throw new Error(`${file}: unreadable: not a valid JPEG file (${String(error)})`);
  }
}

runCommand(() => {
  const files = process.argv.slice(2);
  if (files.length === 0) throw new Error('Usage: npm run --silent scan:decode -- IMAGE.jpg...');

  let session = emptyScanSession;
  for (const file of files) {
    session = scanFile(session, file);
    const { failure } = session;
    if (failure && failure !== 'alreadyScanned' && failure !== 'noDrugs') {
      throw new Error(`${file}: ${reasons[failure]}`);
    }
  }
  if (session.progress) {
    const missingNumbers = session.progress.flatMap((isScanned, index) =>
      isScanned ? [] : [index + 1],
    );
    throw new Error(
      `incomplete: code ${missingNumbers.join(', ')} of ${session.progress.length} is missing`,
    );
  }

  const drugs = (session.drugs ?? []).map((drug) => {
    const { dosePerTake = null, unit } = interpretDosage(drug);
    return {
      name: drug.name,
      dispensedOn: drug.dispensedOn ?? null,
      dosePerTake,
      unit: unit || null,
    };
  });
  console.log(JSON.stringify({ drugs }, null, 2));
});
