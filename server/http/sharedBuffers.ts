/**
 * One copy of each file in memory, however many downloads read it. The copy is held weakly: an
 * evicting cache would load a second one while a slow download still holds the first.
 */
export class SharedBuffers {
  private readonly loading = new Map<string, Promise<Buffer>>();
  private readonly loaded = new Map<string, WeakRef<Buffer>>();

  async get(key: string, load: () => Promise<Buffer>): Promise<Buffer> {
    const shared = this.loaded.get(key)?.deref() ?? this.loading.get(key);
    if (shared) {
      return shared;
    }
    const loading = load();
    this.loading.set(key, loading);
    try {
      const buffer = await loading;
      this.loaded.set(key, new WeakRef(buffer));
      return buffer;
    } finally {
      this.loading.delete(key);
    }
  }
}
