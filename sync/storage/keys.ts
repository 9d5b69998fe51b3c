/** The layout of the device store. Documented in docs/formats.md. */

const FORMAT_PREFIX = 'v1/';

/** Returns the key of a value that belongs to the device rather than to an account. */
export function getDeviceKey(name: 'session' | 'language' | 'magicLink'): string {
  return `${FORMAT_PREFIX}device/${name}`;
}

function getAccountPrefix(userId: string): string {
  return `${FORMAT_PREFIX}${userId}/`;
}

/** `cache` can be downloaded again and is erased at sign-out; `work` exists only on this device. */
type StorageArea = 'cache' | 'work';

export function getAccountKey(userId: string, area: StorageArea, name: string): string {
  return `${getAccountPrefix(userId)}${area}/${name}`;
}

export function getProjectKey(
  userId: string,
  area: StorageArea,
  projectId: string,
  name: string
): string {
  return getAccountKey(userId, area, `projects/${projectId}/${name}`);
}

/** Returns the ids of the projects for which `keys` hold anything of `userId`. */
export function listProjectIds(userId: string, keys: readonly string[]): Set<string> {
  const prefix = getAccountPrefix(userId);
  const projectIds = new Set<string>();
  for (const key of keys) {
    const [, directory, projectId] = key.slice(prefix.length).split('/');
    if (key.startsWith(prefix) && directory === 'projects' && projectId) projectIds.add(projectId);
  }
  return projectIds;
}
