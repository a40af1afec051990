// expo-file-system with its traps: `create` and `delete` throw, and `move` is asynchronous.
export const contentsByUri = new Map();
export const DIRECTORY = Symbol('directory');
export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  assertCreatable() {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (!contentsByUri.has(parentUri)) throw new Error(`${parentUri} does not exist`);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentsByUri.keys())
      if (`${uri}/`.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent) this.assertCreatable();
    contentsByUri.set(this.uri, DIRECTORY);
  }
}

export class File extends Entry {
  get size() {
    return Buffer.byteLength(contentsByUri.get(this.uri));
  }

  create() {
    this.assertCreatable();
    this.write('');
  }

  write(text) {
    contentsByUri.set(this.uri, text);
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  async move(destination) {
    const text = await this.text();
    destination.create();
    destination.write(text);
    this.delete();
  }
}
