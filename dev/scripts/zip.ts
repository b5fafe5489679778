import { crc32, inflateRawSync } from 'node:zlib';

const END_RECORD_SIGNATURE = Buffer.from('PK\x05\x06', 'latin1');
const LOCAL_HEADER_SIZE = 30;
const DEFLATE_METHOD = 8;

/** Returns the content of a ZIP archive's only file. Offsets follow PKWARE's APPNOTE, section 4.3. */
export function extractOnlyFile(archive: Buffer): Buffer {
  const endOffset = archive.lastIndexOf(END_RECORD_SIGNATURE);
  if (endOffset === -1) throw new Error('The ZIP archive is truncated or invalid');
  const entryCount = archive.readUInt16LE(endOffset + 10);
  if (entryCount !== 1) throw new Error(`The ZIP archive has ${entryCount} entries, expected 1`);

  const entry = archive.subarray(archive.readUInt32LE(endOffset + 16));
  const header = archive.subarray(entry.readUInt32LE(42));
  const dataOffset = LOCAL_HEADER_SIZE + header.readUInt16LE(26) + header.readUInt16LE(28);
  const data = header.subarray(dataOffset, dataOffset + entry.readUInt32LE(20));
  const content = entry.readUInt16LE(10) === DEFLATE_METHOD ? inflateRawSync(data) : data;
  if (crc32(content) !== entry.readUInt32LE(16)) throw new Error('The ZIP checksum does not match');
  return content;
}
