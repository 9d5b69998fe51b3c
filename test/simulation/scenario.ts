import fc from 'fast-check';

const deviceIndex = fc.nat(4);
const selector = fc.nat(50);

function buildAction<
  const Type extends string,
  Shape extends Record<string, fc.Arbitrary<unknown>>,
>(weight: number, type: Type, shape: Shape) {
  type Parameters = {
    [Key in keyof Shape]: Shape[Key] extends fc.Arbitrary<infer Value> ? Value : never;
  };
  const arbitrary = fc.record({ ...shape, type: fc.constant(type), deviceIndex }) as fc.Arbitrary<
    Parameters & { type: Type; deviceIndex: number }
  >;
  return { weight, arbitrary };
}

const actionArbitrary = fc.oneof(
  buildAction(4, 'create', {}),
  buildAction(8, 'edit', { recordSelector: selector, fieldSelector: selector }),
  buildAction(5, 'move', {
    recordSelector: selector,
    statusSelector: selector,
    hasEdit: fc.boolean(),
  }),
  buildAction(1, 'delete', { recordSelector: selector }),
  buildAction(1, 'retryUnsaved', {}),
  buildAction(6, 'sync', {}),
  buildAction(2, 'goOffline', {}),
  buildAction(4, 'injectNetworkFault', {
    fault: fc.constantFrom(
      'loseRequest',
      'loseResponse',
      'duplicate',
      'delayRequest',
      'delayResponse'
    ),
  }),
  buildAction(3, 'scheduleKill', { writeCount: fc.integer({ min: 1, max: 6 }) }),
  buildAction(1, 'setStorageFull', { isFull: fc.boolean() }),
  buildAction(1, 'skewClock', { offsetDays: fc.integer({ min: -400, max: 400 }) }),
  buildAction(1, 'publish', {
    change: fc.constantFrom('addRequiredField', 'removeField', 'removeStatus'),
  }),
  buildAction(1, 'setRole', { role: fc.constantFrom('viewer', 'editor') })
);

export const scenarioArbitrary = fc.record({
  deviceCount: fc.integer({ min: 3, max: 5 }),
  actions: fc.array(actionArbitrary, { minLength: 20, maxLength: 50 }),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Action = Scenario['actions'][number];
export type NetworkFault = Extract<Action, { type: 'injectNetworkFault' }>['fault'];

/** The seed fixes the actions and faults; the timing of concurrent requests still varies. */
export function generateScenario(seed: number) {
  return fc.sample(fc.noBias(scenarioArbitrary), { seed, numRuns: 1 })[0]!;
}
