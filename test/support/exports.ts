import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

import type { SeedUser } from '@/dev/seed/accounts';
import type { ApiRequest } from '@/domain/api';
import { exportData } from '@/functions/src/export/exportData';

import { serverContext } from './backend';

export function unzipFiles(zip: Buffer) {
  return Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, Buffer.from(bytes)])
  );
}

export async function exportPart(user: SeedUser, request: Partial<ApiRequest<'exportData'>> = {}) {
  const { zipBase64, ...part } = await exportData(
    { ...serverContext, userId: user.id },
    { decimalSeparator: '.', cursor: null, ...request }
  );
  const zip = Buffer.from(zipBase64, 'base64');
  return { ...part, byteCount: zip.length, files: unzipFiles(zip) };
}

export async function exportFiles(...exportArguments: Parameters<typeof exportPart>) {
  return (await exportPart(...exportArguments)).files;
}

export function parseCsv(file: Buffer | undefined, delimiter = ','): Record<string, string>[] {
  return parse(file!, { bom: true, columns: true, delimiter });
}
