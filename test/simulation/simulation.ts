import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { createSeedUser } from '@/dev/seed/accounts';
import { buildField, buildTemplate } from '@/dev/seed/sampleDefinitions';
import { type SeedChange, SeedProject } from '@/dev/seed/seedProject';
import { removeField, upsertEntityType, upsertField } from '@/domain/definition/edits';
import { getActiveFields, isTextField, requireEntityType } from '@/domain/definition/selectors';
import { removeStatus } from '@/domain/definition/statusEdits';
import { getErrorReason } from '@/domain/errors';
import type { AssignableRole } from '@/domain/identity';
import { type EditBase, getNewValues } from '@/domain/records/outboxItem';
import { getEditBase } from '@/domain/records/overlay';
import { getNextStatuses } from '@/domain/records/permissions';
import type { ServerContext } from '@/functions/src/core/context';
import { setMemberRole } from '@/functions/src/members/memberships';

import { buildList } from '../support/builders';
import { TestDevice } from '../support/testDevice';
import {
  assertFinalGuarantees,
  assertSavesSurvivedRestart,
  type SimulationLog,
} from './guarantees';
import { SimulatedNetwork } from './network';
import type { Action, NetworkFault, Scenario } from './scenario';

type Device = TestDevice & { faults: NetworkFault[] };

/** Plays a scenario on real engines and real handlers, and throws if a guarantee is broken. */
export async function runScenario(context: ServerContext, { deviceCount, actions }: Scenario) {
  const users = await Promise.all(
    buildList(3, (index) => createSeedUser(context, `User ${index}`))
  );
  const project = await SeedProject.createPublished(
    context,
    users[0]!,
    'Simulation',
    buildTemplate('tickets')
  );
  for (const user of users.slice(1)) await project.addMember(user, 'editor');
  await project.applyItems(
    project.owner,
    buildList(2, () => project.buildCreateItem('ticket', { summary: 'Initial' }))
  );

  const network = new SimulatedNetwork(context, project.id);
  // With more than three devices, some users have two.
  const devices = buildList(deviceCount, (index) => {
    const userId = users[index % users.length]!.id;
    const faults: NetworkFault[] = [];
    return Object.assign(new TestDevice(userId, project.id, network.createTransport(userId)), {
      faults,
      intercept: network.createInterceptor(faults),
    });
  });

  const simulation = new Simulation(project, network, devices);
  try {
    for (const device of devices) await device.restartApp();
    await simulation.syncUntilSettled();
    for (const action of actions) await simulation.performAction(action);
    await simulation.syncUntilSettled();
    await assertFinalGuarantees(project, devices, simulation.log);
  } finally {
    for (const device of devices) device.engine.stopSync();
  }
  return simulation.log;
}

function selectElement<Value>(values: readonly Value[], selector: number) {
  return values[selector % values.length];
}

class Simulation {
  readonly log: SimulationLog;

  constructor(
    private readonly project: SeedProject,
    private readonly network: SimulatedNetwork,
    private readonly devices: Device[]
  ) {
    this.log = {
      saves: [],
      viewerPeriods: [],
      livePeriods: [{ definition: project.version.definition, after: 0, until: Infinity }],
      restartCount: 0,
    };
  }

  async performAction(action: Action) {
    const device = selectElement(this.devices, action.deviceIndex)!;
    await this.restartIfKilled(device);
    switch (action.type) {
      case 'create':
        return this.saveChange(device, device.buildNewBase(), { values: this.buildValues(device) });
      case 'edit':
      case 'move':
      case 'delete':
        return this.changeRecord(device, action);
      case 'retryUnsaved':
        return this.retryUnsavedChange(device);
      case 'sync':
        await device.reconnect();
        return this.network.broadcastProject();
      case 'goOffline':
        return void (device.isOffline = true);
      case 'injectNetworkFault':
        return void device.faults.push(action.fault);
      case 'scheduleKill':
        return void (device.storage.remainingWriteCount = action.writeCount);
      case 'setStorageFull':
        return void (device.storage.isFull = action.isFull);
      case 'skewClock':
        return void (device.clockOffsetMs = action.offsetDays * 86_400_000);
      case 'publish':
        return this.publishChange(action.change);
      case 'setRole':
        return this.setRole(device.userId, action.role);
    }
  }

  /** Removes every fault, and syncs until all pushes and then all pulls are done. */
  async syncUntilSettled() {
    for (const device of this.devices) {
      await this.restartIfKilled(device);
      Object.assign(device.storage, { isFull: false, remainingWriteCount: Infinity });
      device.faults.length = 0;
    }
    await Promise.all(this.devices.map((device) => device.reconnect()));
    await this.network.waitUntilIdle();
    await this.network.broadcastProject();
    await Promise.all(this.devices.map((device) => device.engine.syncNow()));
  }

  private async restartIfKilled(device: Device) {
    if (!device.storage.isKilled) return;
    const { isOffline } = device;
    device.isOffline = true;
    await device.restartApp();
    await assertSavesSurvivedRestart(this.project, device, this.log);
    device.isOffline = isOffline;
    this.log.restartCount += 1;
  }

  /** Gives each text field, or the selected one, a value that occurs nowhere else. */
  private buildValues(device: Device, fieldSelector?: number) {
    const fields = getActiveFields(requireEntityType(device.version.definition, 'ticket')).filter(
      isTextField
    );
    const editedFields =
      fieldSelector === undefined ? fields : [selectElement(fields, fieldSelector)!];
    return Object.fromEntries(editedFields.map(({ key }) => [key, randomUUID()]));
  }

  private async changeRecord(device: Device, action: Extract<Action, { recordSelector: number }>) {
    const record = selectElement(
      device.replica.records.getRecords().filter(({ deleted }) => !deleted),
      action.recordSelector
    );
    if (!record) return;
    const base = getEditBase(record);
    if (action.type === 'delete') return this.saveChange(device, base, { isDelete: true });
    if (action.type === 'edit') {
      return this.saveChange(device, base, {
        values: this.buildValues(device, action.fieldSelector),
      });
    }

    // An editor also attempts the owner's transitions, which the server must refuse.
    const status = selectElement(
      getNextStatuses(
        requireEntityType(device.version.definition, 'ticket'),
        record.status,
        'owner'
      ),
      action.statusSelector
    );
    if (status) {
      await this.saveChange(device, base, {
        status: status.key,
        values: action.hasEdit ? this.buildValues(device, 0) : {},
      });
    }
  }

  private async saveChange(device: Device, base: EditBase, change: SeedChange) {
    const itemId = randomUUID();
    const { values = {} } = change;
    if (!(await this.tryStorageWrite(device, device.saveChange(base, change, itemId)))) return;
    this.log.saves.push({ device, itemId, recordId: base.recordId, values });

    const shownValues = device.getRecord(base.recordId).values;
    assert.deepEqual(
      shownValues,
      { ...shownValues, ...values },
      'local first: a reported save is not shown'
    );
  }

  private async retryUnsavedChange(device: Device) {
    const [change] = device.engine.unsavedChanges.getEntries();
    if (change?.kind !== 'item' || device.storage.isFull || device.storage.isKilled) return;
    const { id: itemId, recordId } = change.retryItem;
    await this.tryStorageWrite(device, device.engine.retryUnsavedChange(change));
    if (this.log.saves.some((save) => save.itemId === itemId)) return;
    this.log.saves = [
      ...this.log.saves.filter((save) => save.itemId !== change.id),
      { device, itemId, recordId, values: getNewValues(change.retryItem) },
    ];
  }

  /** Resolves to false if `write` failed because of an injected storage fault. */
  private async tryStorageWrite({ storage }: Device, write: Promise<unknown>) {
    try {
      await write;
      return true;
    } catch (error) {
      if (storage.isFull || storage.isKilled) return false;
      throw error;
    }
  }

  private async publishChange(change: Extract<Action, { type: 'publish' }>['change']) {
    const { definition } = this.project.version;
    const ticket = requireEntityType(definition, 'ticket');
    const changedTickets = {
      addRequiredField: upsertField(
        ticket,
        buildField(`extra_${ticket.fields.length}`, 'Extra', 'text', { required: true })
      ),
      removeField: removeField(ticket, 'notes'),
      removeStatus: removeStatus(ticket, 'waiting'),
    };
    const after = await this.readSequenceNumber();
    try {
      await this.project.publishDefinition(upsertEntityType(definition, changedTickets[change]));
    } catch (error) {
      if (getErrorReason(error) === 'status-in-use') return;
      throw error;
    }
    this.log.livePeriods.at(-1)!.until = await this.readSequenceNumber();
    this.log.livePeriods.push({
      definition: this.project.version.definition,
      after,
      until: Infinity,
    });
  }

  private async setRole(userId: string, role: AssignableRole) {
    if (userId === this.project.owner.id) return;
    const openPeriod = this.log.viewerPeriods.find(
      (period) => period.userId === userId && period.until === Infinity
    );
    if (openPeriod) openPeriod.until = await this.readSequenceNumber();
    await setMemberRole(this.project.getCallerContext(), {
      projectId: this.project.id,
      membershipId: userId,
      role,
    });
    if (role === 'viewer') {
      this.log.viewerPeriods.push({
        userId,
        after: await this.readSequenceNumber(),
        until: Infinity,
      });
    }
  }

  private async readSequenceNumber() {
    return (await this.project.readProject()).sequenceNumber;
  }
}
