import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

const encoder = new TextEncoder();

/** Compresses files one after another into memory, and reports the size of the archive so far. */
export class ZipWriter {
  byteCount = 0;
  private readonly chunks: Uint8Array[] = [];
  private currentFile: ZipDeflate | ZipPassThrough | null = null;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
    this.byteCount += chunk.length;
  });

  startFile(path: string, { isCompressed = true } = {}): void {
    this.endCurrentFile();
    this.currentFile = isCompressed ? new ZipDeflate(path, { level: 3 }) : new ZipPassThrough(path);
    this.zip.add(this.currentFile);
  }

  appendContent(content: string | Uint8Array): void {
    this.currentFile?.push(typeof content === 'string' ? encoder.encode(content) : content);
  }

  finishArchive(): Buffer {
    this.endCurrentFile();
    this.zip.end();
    return Buffer.concat(this.chunks);
  }

  private endCurrentFile(): void {
    this.currentFile?.push(new Uint8Array(), true);
  }
}
