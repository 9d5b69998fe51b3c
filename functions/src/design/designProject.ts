import type { WriteBatch } from 'firebase-admin/firestore';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { diffDefinitions, summarizeChanges } from '@/domain/definition/diff';
import { type Definition, EMPTY_DEFINITION } from '@/domain/definition/schema';
import { getEntityPluralLabel } from '@/domain/definition/selectors';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { ChatMessage } from '@/domain/projects/project';

import { readProject, requireOwner } from '../core/access';
import { getProjectCollection } from '../core/collections';
import { commitProjectChange } from '../core/commit';
import type { CallerContext } from '../core/context';
import { consumeQuota } from '../core/rateLimit';
import { commitNewProject } from '../projects/createProject';
import { reviseDraft } from '../projects/drafts';
import {
  assertCurrentDraft,
  findVersion,
  readVersion,
  type VersionContent,
} from '../projects/versions';
import { generateValidDesign } from './generateValidDesign';

type DesignRequest = ApiRequest<'designProject'>;
type DesignResponse = ApiResponse<'designProject'>;

interface ChatTurn extends Pick<ChatMessage, 'changes'> {
  version: VersionContent;
  projectName: string | undefined;
  reply: string;
}

/** Runs one chat turn. The new version has `requestId` as its id, which makes a retry harmless. */
export async function designProject(
  context: CallerContext,
  request: DesignRequest
): Promise<DesignResponse> {
  const { projectId, requestId, baseVersionId } = request;
  const storedProject = await readProject(context, projectId);
  if (!storedProject && baseVersionId === null) return designNewProject(context, request);

  const project = requireOwner(storedProject, context.userId);
  if (await findVersion(context, projectId, requestId)) return { versionId: requestId };
  assertCurrentDraft(project, baseVersionId);

  const { definition } = await readVersion(context, projectId, project.draftVersionId);
  const turn = await runChatTurn(context, request, definition);
  return commitProjectChange(context, projectId, (latestProject, batch) => {
    const ownedProject = requireOwner(latestProject, context.userId);
    if (ownedProject.draftVersionId === requestId) {
      return { result: { versionId: requestId }, update: null };
    }
    assertCurrentDraft(ownedProject, baseVersionId);
    addChatMessages(context, batch, request, turn, ownedProject.versionCount);
    return reviseDraft(context, batch, ownedProject, turn.version, turn.projectName);
  });
}

async function designNewProject(
  context: CallerContext,
  request: DesignRequest
): Promise<DesignResponse> {
  const turn = await runChatTurn(context, request, null);
  const entityLabels = turn.version.definition.entityTypes.map(getEntityPluralLabel);
  const name = turn.projectName ?? entityLabels.join(', ').slice(0, MAX_NAME_LENGTH);
  const batch = context.firestore.batch();
  addChatMessages(context, batch, request, turn, 0);
  return commitNewProject(context, batch, {
    projectId: request.projectId,
    name,
    version: turn.version,
  });
}

async function runChatTurn(
  context: CallerContext,
  { requestId, message, currencyCode }: DesignRequest,
  currentDefinition: Definition | null
): Promise<ChatTurn> {
  await consumeQuota(context, 'modelRequestsPerUser', context.userId);
  const { definition, projectName, reply } = await generateValidDesign(context.getDesignModel(), {
    message,
    currentDefinition,
    currencyCode,
  });
  return {
    version: { id: requestId, source: 'ai', definition },
    projectName: projectName ?? undefined,
    reply,
    changes: summarizeChanges(diffDefinitions(currentDefinition ?? EMPTY_DEFINITION, definition)),
  };
}

function addChatMessages(
  context: CallerContext,
  batch: WriteBatch,
  { projectId, requestId, message }: DesignRequest,
  turn: ChatTurn,
  previousVersionCount: number
): void {
  const shared = { projectId, isUndone: false, at: context.getNow().toISOString() };
  const index = previousVersionCount * 2;
  const messages: ChatMessage[] = [
    {
      ...shared,
      id: `${requestId}-user`,
      index,
      role: 'user',
      text: message,
      resultingVersionId: null,
      changes: [],
    },
    {
      ...shared,
      id: `${requestId}-assistant`,
      index: index + 1,
      role: 'assistant',
      text: turn.reply,
      resultingVersionId: requestId,
      changes: turn.changes,
    },
  ];
  const collection = getProjectCollection(context.firestore, projectId, 'chatMessages');
  for (const chatMessage of messages) batch.create(collection.doc(chatMessage.id), chatMessage);
}
