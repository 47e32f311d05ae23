import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns the path of a file that is deleted after the current test. */
export function writeTemporaryFile(content: string | Buffer): string {
  const directory = mkdtempSync(join(tmpdir(), 'jadeline-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'file');
  writeFileSync(path, content);
  return path;
}
