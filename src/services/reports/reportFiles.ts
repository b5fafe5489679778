import type { Draft, Profile, Report } from '../../domain/records';
import { getReportFileName, toReportOptions, type ReportOptions } from '../../domain/reportOptions';
import { buildReportHtml } from '../../report/buildReportHtml';
import type { FilePath } from '../device/fileStorage';
import { readReportRecords } from '../queries/report';
import type { Runtime } from '../runtime';
import type { StoredRecord } from '../storage/storedRecord';

// PDFs can be generated again, so they are in the cache, which iCloud does not back up.
const REPORT_DIRECTORY = 'cache/reports';
const getProfileDirectory = (profileId: string) => `${REPORT_DIRECTORY}/${profileId}` as const;
const getReportDirectory = (profileId: string, reportId: string) =>
  `${getProfileDirectory(profileId)}/${reportId}` as const;

/** The recipient sees the file's own name. */
const getReportPath = (profile: Profile, report: Draft<Report>): FilePath =>
  `${getReportDirectory(profile.id, report.id)}/${getReportFileName(profile.displayName, report)}`;

export async function loadReportHtml(
  { recordStore, clock }: Pick<Runtime, 'recordStore' | 'clock'>,
  profile: Profile,
  options: ReportOptions,
) {
  return buildReportHtml(
    await readReportRecords(recordStore, profile, options),
    options,
    clock.now(),
  );
}

/** Returns the URI of the report's PDF. A missing file is printed from `html`, or from its options. */
export async function ensureReportFile(
  runtime: Runtime,
  profile: Profile,
  report: Draft<Report>,
  html?: string,
) {
  const path = getReportPath(profile, report);
  const existingUri = await runtime.fileStorage.findUri(path);
  if (existingUri) return existingUri;

  await runtime.pdfPrinter.printToFile(
    html ?? (await loadReportHtml(runtime, profile, toReportOptions(report))),
    path,
  );
  const uri = await runtime.fileStorage.findUri(path);
  if (!uri) throw new Error(`printToFile created no file for report id "${report.id}"`);
  return uri;
}

/** Erases the PDFs of the reports and profiles that `changedRecords` delete. */
export async function removeDeletedReportFiles(
  { fileStorage }: Runtime,
  changedRecords: readonly StoredRecord[],
) {
  for (const record of changedRecords) {
    if (!record.deleted) continue;
    if (record.entityType === 'profile') await fileStorage.remove(getProfileDirectory(record.id));
    if (record.entityType === 'report' && record.profileId)
      await fileStorage.remove(getReportDirectory(record.profileId, record.id));
  }
}

/** Completes the erasure for a profile whose deletion was followed by a crash. */
export async function removeOrphanedReportFiles({ fileStorage, recordStore }: Runtime) {
  const directoryNames = await fileStorage.listNames(REPORT_DIRECTORY);
  const profiles = await recordStore.readAccountCollection('profile');
  for (const profileId of directoryNames) {
    if (!profiles.some(({ id }) => id === profileId))
      await fileStorage.remove(getProfileDirectory(profileId));
  }
}
