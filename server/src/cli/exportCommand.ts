import { resolve } from 'node:path';
import { idField, parseInput } from '@bpc/protocol';
import * as z from 'zod';
import { exportOrganisation } from '../export/exporting';
import { counted, type Result } from './output';
import { progressOnStderr } from './progress';
import { withFeatures } from './withFeatures';

const optionsSchema = z.object({ org: idField, replace: z.boolean().optional(), quiet: z.boolean().optional() });

export async function exportData(file: string, input: object): Promise<Result[]> {
  const { org, replace, quiet } = parseInput(optionsSchema, input);
  const progress = quiet ? undefined : progressOnStderr();
  const manifest = await withFeatures((_, platform) =>
    exportOrganisation(platform, org, file, { replace, progress: progress?.report }),
  ).finally(() => progress?.end());
  const { organisation, records, files, missingFiles } = manifest;
  const contents = `${counted(records.messages ?? 0, 'message')} and ${counted(files, 'file')}`;
  const lines = [`Exported ${organisation.name}, with ${contents}, to ${resolve(file)}.`];
  if (missingFiles.length > 0)
    lines.push(`Missing: ${counted(missingFiles.length, 'file')}, deleted meanwhile or lost. See manifest.json.`);
  return [{ data: { file: resolve(file), ...manifest }, text: lines.join('\n') }];
}
