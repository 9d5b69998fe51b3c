import { findByKey, removeByKey, upsertByKey } from '../collections';
import type { EntityType, Status, Transition } from './schema';
import { findTransition, getStatus, isOwnerOnly } from './selectors';

export function buildTransition(from: string, to: string, { ownerOnly = false } = {}): Transition {
  return { from, to, allowedRoles: ownerOnly ? ['owner'] : ['owner', 'editor'] };
}

export function isConnectedTo(transition: Transition, statusKey: string): boolean {
  return transition.from === statusKey || transition.to === statusKey;
}

/** Returns transitions that put a new status on an optional path before a final status. */
export function suggestTransitions(entityType: EntityType, statusKey: string): Transition[] {
  const closingTransition = entityType.transitions.find(
    ({ to }) => getStatus(entityType, to).isFinal
  );
  if (!closingTransition) return [];
  return [
    buildTransition(closingTransition.from, statusKey),
    { ...closingTransition, from: statusKey },
  ];
}

/** Adds or replaces `status`; `transitions` replaces every transition to or from it. */
export function upsertStatus(
  entityType: EntityType,
  status: Status,
  transitions: Transition[]
): EntityType {
  const statuses = upsertByKey(entityType.statuses, status).map((other) =>
    status.isInitial && other !== status ? { ...other, isInitial: false } : other
  );
  if (!findByKey(entityType.statuses, status.key)) {
    statuses.sort((first, second) => getFlowRank(first) - getFlowRank(second));
  }
  const otherTransitions = entityType.transitions.filter(
    (transition) => !isConnectedTo(transition, status.key)
  );
  return { ...entityType, statuses, transitions: [...otherTransitions, ...transitions] };
}

function getFlowRank(status: Status): number {
  if (status.isInitial) return 0;
  return status.isFinal ? 2 : 1;
}

/**
 * Removes a status and connects its predecessors to its successors. A path that needed the owner
 * still does. The first successor of a removed initial status becomes the initial status.
 */
export function removeStatus(entityType: EntityType, statusKey: string): EntityType {
  const incoming = entityType.transitions.filter(({ to }) => to === statusKey);
  const outgoing = entityType.transitions.filter(({ from }) => from === statusKey);
  const transitions = entityType.transitions.filter(
    (transition) => !isConnectedTo(transition, statusKey)
  );
  for (const first of incoming) {
    for (const second of outgoing) {
      if (first.from === second.to || findTransition({ transitions }, first.from, second.to)) {
        continue;
      }
      const ownerOnly = isOwnerOnly(first) || isOwnerOnly(second);
      transitions.push(buildTransition(first.from, second.to, { ownerOnly }));
    }
  }

  const newInitialKey = getStatus(entityType, statusKey).isInitial ? outgoing[0]?.to : undefined;
  const statuses = removeByKey(entityType.statuses, statusKey).map((status) =>
    status.key === newInitialKey ? { ...status, isInitial: true } : status
  );
  return { ...entityType, statuses, transitions };
}
