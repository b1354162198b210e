import type { FastifyReply } from 'fastify';
import fastq, { type queueAsPromised } from 'fastq';
import { Refusal } from '../../errors';

type Line = queueAsPromised<() => Promise<unknown>, unknown>;

/** Payments draw their labels on the same threads, and so never wait behind more downloads than this. */
const DOWNLOADS_AT_ONCE = 3;
/** Waiting ones count towards the requests that a process has in hand, which one user must not use up. */
const MOST_FOR_ONE_USER = 100;

const newLine = (atOnce: number): Line => fastq.promise((work) => work(), atOnce);
const sharedLine = newLine(DOWNLOADS_AT_ONCE);
const ownLines = new Map<string, Line>();

/** A user has one place in the shared line, so however many downloads they ask for, others' come up as soon. */
export async function inTurn<Result>(userId: string, download: () => Promise<Result>): Promise<Result> {
  const own = ownLines.get(userId) ?? newLine(1);
  if (own.length() + own.running() >= MOST_FOR_ONE_USER) {
    const message = `Too many downloads at once: the limit is ${MOST_FOR_ONE_USER}. Try again shortly`;
    throw new Refusal(429, 'rate_limited', message);
  }
  ownLines.set(userId, own);
  try {
    return (await own.push(() => sharedLine.push(download))) as Result;
  } finally {
    if (own.idle()) ownLines.delete(userId);
  }
}

export interface NamedPdf {
  /** Made of our own references only, so that no one's text reaches a header. */
  name: string;
  pdf: Uint8Array;
}

export function named(reply: FastifyReply, { name, pdf }: NamedPdf): Uint8Array {
  reply.header('content-disposition', `inline; filename="${name}"`);
  return pdf;
}
