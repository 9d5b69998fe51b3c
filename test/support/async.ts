import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

export async function waitUntil(condition: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`not true within ${TIMEOUT_MS} ms: ${condition}`);
    }
    await sleep(20);
  }
}

export function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
