import { parentPort, workerData } from 'node:worker_threads';
import type { Config } from '../config/config';
import { publish, type Outcome } from '../publish/publish';

/** Without `feeds`, the sample metro. */
export interface BuildJob extends Config {
  out: string;
  force?: boolean;
}

export type BuildMessage = { log: string } | { outcome: Outcome };

/** Does the job that `buildWithinMemory` started this thread with. */
export async function runBuildJob(): Promise<void> {
  const { feeds, ...job } = workerData as BuildJob;
  const send = (message: BuildMessage): void =>
    parentPort!.postMessage(message);
  const options = { ...job, log: (log: string) => send({ log }) };
  const outcome = feeds
    ? await publish({ ...options, feeds })
    : await (await import('../sample/publish-sample')).publishSample(options);
  send({ outcome });
}
