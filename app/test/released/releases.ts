// Each folder here is what one release left on a phone. Never regenerate one.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const RELEASES = ['0.1.0', '0.1.1'];

export function storedBy(release: string) {
  const documents = join(__dirname, release, 'documents');
  const storage: Record<string, string> = JSON.parse(
    readFileSync(join(__dirname, release, 'storage.json'), 'utf8'),
  );
  const [scheduleName = ''] = readdirSync(join(documents, 'downloads'));
  return {
    documents,
    storage,
    scheduleName,
    schedule: readFileSync(
      join(documents, 'downloads', scheduleName),
    ) as Buffer,
    userDatabase: readFileSync(join(documents, 'SQLite/user.sqlite')),
  };
}
