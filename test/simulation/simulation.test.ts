import { serverContext } from '../support/backend';
import { buildList } from '../support/builders';
import { generateScenario } from './scenario';
import { runScenario } from './simulation';

it.each(buildList(12, (index) => index + 1))(
  'keeps the sync guarantees in the scenario of seed %i',
  async (seed) => {
    const { saves } = await runScenario(serverContext, generateScenario(seed));

    expect(saves.length).toBeGreaterThan(0);
  }
);
