import { limits } from '@bpc/protocol';

/** The limits on files, as sentences name them. */
export const fileLimits = { most: limits.attachmentsPerMessage, megabytes: limits.fileBytes / 2 ** 20 };
