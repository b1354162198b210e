export const QUEUES = ['resume-attempt', 'reverse', 'send-mail', 'send-urgent-mail'] as const;
export type QueueName = (typeof QUEUES)[number];

export interface Job {
  /** The id of the row that it works on. A job holds nothing else of it. */
  id: string;
  /** From 1. */
  tries: number;
}

/** How this process works through a queue. */
export interface QueueWork {
  /** Jobs are delivered at least once, so this must be repeatable. Any error retries it, and only it ends a job. */
  handle(job: Job): Promise<void>;
  atOnce: number;
  /** The wait between tries doubles from about a second up to this. */
  longestWaitSeconds: number;
}

/** Retries a job without logging a failure. */
export class TryAgain extends Error {}

/** Spread out, so that jobs which failed together do not all come back together. */
export function waitAfter(tries: number, longestSeconds: number): number {
  const most = Math.min(2 ** tries, longestSeconds);
  return Math.max(1, most - (Math.random() * most) / 2);
}
