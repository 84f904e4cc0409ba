import type { StoredFile } from '../db/banks';
import { pieceStarts } from '../db/pieces';

type Pieces = Promise<Buffer>[];

/**
 * One copy of each file in memory, however many downloads read it. The copy is held weakly: an
 * evicting cache would load a second one while a slow download still holds the first.
 */
export class SharedFiles {
  private readonly files = new Map<string, WeakRef<Pieces>>();

  constructor(private readonly loadPiece: (file: StoredFile, start: number) => Promise<Buffer>) {}

  /** The pieces load one after another, so a download can send the first while the rest arrive. */
  piecesOf(file: StoredFile): Pieces {
    const key = `${file.checksum}.${file.encoding}`;
    const shared = this.files.get(key)?.deref();
    if (shared) {
      return shared;
    }
    let last = Promise.resolve<Buffer>(Buffer.alloc(0));
    const pieces = pieceStarts(file.size).map(
      start => (last = last.then(() => this.loadPiece(file, start))),
    );
    last.catch(() => this.files.delete(key));
    this.files.set(key, new WeakRef(pieces));
    return pieces;
  }
}
