import { Mutex } from 'async-mutex';

import type { FormTexts } from '@/domain/records/formText';
import type { DefinitionVersion, EditBase } from '@/domain/records/outboxItem';
import type { DecimalSeparator } from '@/domain/records/typedNumber';

import type { KeyValueStorage } from './ports';
import { readJson, removeKeys, writeJson } from './storage/json';
import { getAccountKey } from './storage/keys';

/** What is fixed when a record form opens. Its ids make a restored form save the same record. */
export interface FormSession {
  projectId: string;
  itemId: string;
  base: EditBase;
  version: DefinitionVersion;
  decimalSeparator: DecimalSeparator;
  /** The "Not saved" entry that saving this form resolves. */
  unsavedChangeId: string | null;
}

export interface FormContent {
  texts: FormTexts;
  status: string;
  /** The field for which the camera or the library is open. */
  pickingPhotoKey: string | null;
}

export interface FormDraft {
  session: FormSession;
  content: FormContent;
}

/** Keeps the open record form in storage, so that it survives the app being killed. */
export class FormDraftStore {
  private readonly sessionKey: string;
  private readonly contentKey: string;
  private draft: FormDraft | null = null;
  private storedItemId: string | null = null;
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string
  ) {
    this.sessionKey = getAccountKey(userId, 'work', 'formSession');
    this.contentKey = getAccountKey(userId, 'work', 'formContent');
  }

  async loadDraft(): Promise<void> {
    const [session, content] = await Promise.all([
      readJson<FormSession>(this.storage, this.sessionKey),
      readJson<FormContent>(this.storage, this.contentKey),
    ]);
    this.draft = session && content && { session, content };
    this.storedItemId = session?.itemId ?? null;
  }

  getDraft(): FormDraft | null {
    return this.draft;
  }

  /** The session holds a definition, so it is written once rather than on every keystroke. */
  saveDraft(draft: FormDraft): Promise<void> {
    this.draft = draft;
    return this.mutex.runExclusive(async () => {
      if (this.draft !== draft) return;
      if (this.storedItemId !== draft.session.itemId) {
        await removeKeys(this.storage, [this.contentKey]);
        await writeJson(this.storage, this.sessionKey, draft.session);
        this.storedItemId = draft.session.itemId;
      }
      await writeJson(this.storage, this.contentKey, draft.content);
    });
  }

  clearDraft(): Promise<void> {
    this.draft = null;
    return this.mutex.runExclusive(async () => {
      this.storedItemId = null;
      await removeKeys(this.storage, [this.contentKey, this.sessionKey]);
    });
  }
}
