import { SourcesUnreachable, loadSources } from '../../builder/sources/index.js';

/** The five sources as Buffers when they are on disk, else null. Never downloads. */
export const sourcesOnDisk = await loadSources({ download: false }).catch((error) => {
  if (error instanceof SourcesUnreachable) return null;
  throw error;
});
