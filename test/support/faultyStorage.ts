import { MemoryStorage } from '@/dev/memoryStorage';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Storage that can be full, or can stop working after a number of single-key writes. */
export class FaultyStorage extends MemoryStorage {
  isFull = false;
  /** The writes that succeed before the app counts as killed. */
  remainingWriteCount = Infinity;

  get isKilled() {
    return this.remainingWriteCount <= 0;
  }

  override async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('database or disk is full');
    if (Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`the value of ${key} is too large`);
    }
    this.countWrite();
    await super.setItem(key, value);
  }

  override async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite();
      this.entries.delete(key);
    }
  }

  private countWrite() {
    if (this.isKilled) throw new Error('the app was killed');
    this.remainingWriteCount -= 1;
  }
}
