// Each folder here is what one release left on a phone and, from 0.2.0, in an
// operator's folder. Never regenerate one.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const RELEASES = ['0.1.0', '0.1.1', '0.2.0'];

export function storedBy(release: string) {
  const documents = join(__dirname, release, 'documents');
  const storage: Record<string, string> = JSON.parse(
    readFileSync(join(__dirname, release, 'storage.json'), 'utf8'),
  );
  const downloads = readdirSync(join(documents, 'downloads')).map((name) => ({
    name,
    bytes: readFileSync(join(documents, 'downloads', name)) as Buffer,
  }));
  const schedule = downloads.find(({ name }) => name.startsWith('schedule.'))!;
  return {
    documents,
    storage,
    scheduleName: schedule.name,
    schedule: schedule.bytes,
    maps: downloads.filter((file) => file !== schedule),
    userDatabase: readFileSync(join(documents, 'SQLite/user.sqlite')),
  };
}

export const publishedBy = (release: string) =>
  join(__dirname, release, 'published');
