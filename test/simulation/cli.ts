/** Runs the scenarios of `--runs` consecutive seeds, starting at `--seed`. */
import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';
import { z } from 'zod';

import { createEmulatorContext } from '@/dev/emulatorAdmin';

import { buildList } from '../support/builders';
import { generateScenario } from './scenario';
import { runScenario } from './simulation';

const CONCURRENT_RUN_COUNT = 3;
const optionsSchema = z.object({
  runs: z.coerce.number().int().positive().default(100),
  seed: z.coerce.number().int().default(1),
});

async function runSimulations() {
  const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
  const options = optionsSchema.parse(values);
  const context = createEmulatorContext();
  const semaphore = new Semaphore(CONCURRENT_RUN_COUNT);
  const totals = { failedCount: 0, saveCount: 0, restartCount: 0 };

  async function runSeed(seed: number) {
    try {
      const { saves, restartCount } = await runScenario(context, generateScenario(seed));
      totals.saveCount += saves.length;
      totals.restartCount += restartCount;
    } catch (error) {
      totals.failedCount += 1;
      console.log(`seed ${seed}: ${error}`);
    }
  }
  await Promise.all(
    buildList(options.runs, (index) => semaphore.runExclusive(() => runSeed(options.seed + index)))
  );

  console.log(`${totals.saveCount} saves, ${totals.restartCount} restarts after a kill`);
  console.log(`${options.runs - totals.failedCount} passed, ${totals.failedCount} failed`);
  process.exitCode = totals.failedCount > 0 ? 1 : 0;
}

void runSimulations();
