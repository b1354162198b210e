import type { TaskAction, Page, StaffTask } from '@luggage/core';
import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import { completeReversals } from '../../checkout/reversals';
import { attempts } from '../../checkout/tables';
import { idsBelow, PAGE_PROBE, toPage } from '../../db/paging';
import { conflict, notFound } from '../../errors';
import type { QueueName } from '../../jobs/jobs';
import type { Services } from '../../services';
import { closeStaffTask } from '../../staff-queue/tasks';
import { staffTasks, TROUBLE_KINDS, type StaffTaskRow } from '../../staff-queue/tables';
import { mails } from '../../mail/tables';
import { messagesOf } from '../support/support';
import { historiesOf, recordAction } from './history';
import { peopleOf, referencesOf } from './names';

type Standing = Pick<StaffTask, 'retrying' | 'actions'>;

async function standingsOf(
  { db, jobs }: Services,
  tasks: StaffTaskRow[],
): Promise<(task: StaffTaskRow) => Standing> {
  const ids = tasks.map(({ sourceId }) => sourceId);
  const queued = await jobs.queuedAmong('reverse', ids);
  const running = await db.orm
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(inArray(attempts.id, ids), eq(attempts.status, 'running')));
  const failedMails = await db.orm
    .select({ id: mails.id })
    .from(mails)
    .where(and(inArray(mails.id, ids), eq(mails.status, 'failed')));
  const retried = new Set([...queued, ...running.map(({ id }) => id)]);

  return ({ kind, sourceId }) => {
    const retrying = retried.has(sourceId);
    // A stuck trip stays in the queue until its bags move on or it ends.
    if (TROUBLE_KINDS.some((trouble) => trouble === kind)) return { retrying, actions: [] };
    // Retries are stopped before a reversal is done by hand, so that the two can never both refund.
    if (kind === 'reversal') return { retrying, actions: ['retry', retrying ? 'stop' : 'resolve'] };
    // A running attempt is repeated every few seconds, and would raise its task again.
    if (retrying) return { retrying, actions: [] };
    return {
      retrying,
      actions: failedMails.some(({ id }) => id === sourceId) ? ['retry', 'resolve'] : ['resolve'],
    };
  };
}

export async function listStaffTasks(services: Services, cursor?: string): Promise<Page<StaffTask>> {
  const tasks = await services.db.orm
    .select()
    .from(staffTasks)
    .where(and(isNull(staffTasks.resolvedAt), lt(staffTasks.id, idsBelow(cursor))))
    .orderBy(desc(staffTasks.id))
    .limit(PAGE_PROBE);
  const subjectIds = tasks.map(({ subjectId }) => subjectId);
  const [person, reference, history, standing, message] = await Promise.all([
    peopleOf(
      services,
      tasks.map(({ userId }) => userId),
    ),
    referencesOf(services, subjectIds),
    historiesOf(services, subjectIds),
    standingsOf(services, tasks),
    messagesOf(services, tasks),
  ]);
  return toPage(
    tasks.map((task) => ({
      id: task.id,
      traveller: person(task.userId),
      history: history(task.id),
      subjectKind: task.subjectKind,
      reference: reference(task.subjectId),
      kind: task.kind,
      reason: task.reason,
      message: message(task),
      createdAt: task.createdAt.toISOString(),
      isReversal: task.kind === 'reversal',
      ...standing(task),
    })),
  );
}

/** A job that a worker has now may be in the middle of a call. */
async function dropIdleJob({ jobs }: Services, queue: QueueName, id: string): Promise<void> {
  if (await jobs.dropUnlessRunning(queue, id)) return;
  throw conflict('retry_running', 'A try is under way right now. Wait a moment to see how it ends');
}

const REMEDIES: Record<
  TaskAction,
  (services: Services, task: StaffTaskRow, staffId: string) => Promise<void>
> = {
  async retry(services, { kind, sourceId }, staffId) {
    const queue = kind === 'mail' ? 'send-mail' : 'reverse';
    await dropIdleJob(services, queue, sourceId);
    await services.jobs.enqueue(queue, sourceId);
    if (kind !== 'mail') return;
    await services.db.orm.update(mails).set({ status: 'sending' }).where(eq(mails.id, sourceId));
    // Sending clears no task, and another failure raises a new one.
    await closeStaffTask(services, sourceId, staffId);
  },
  stop: (services, { sourceId }) => dropIdleJob(services, 'reverse', sourceId),
  async resolve(services, { kind, sourceId }, staffId) {
    await closeStaffTask(services, sourceId, staffId);
    if (kind === 'reversal') await completeReversals(services, [sourceId]);
  },
};

const NOT_NOW: Record<TaskAction, string> = {
  retry: 'There is nothing here for you to retry',
  stop: 'There are no retries here that can be stopped',
  resolve: 'This is still being retried, or its trip is still stuck, so it can’t be marked resolved',
};

export function actOnTask(
  services: Services,
  staffId: string,
  taskId: string,
  action: TaskAction,
): Promise<void> {
  const { db } = services;
  return db.transaction(async () => {
    const [task] = await db.orm.select().from(staffTasks).where(eq(staffTasks.id, taskId)).for('update');
    if (!task) throw notFound('item');
    if (task.resolvedAt)
      throw conflict('already_resolved', 'This has already been put right, so there is nothing more to do');
    const standing = await standingsOf(services, [task]);
    if (!standing(task).actions.includes(action)) throw conflict(`cannot_${action}`, NOT_NOW[action]);
    await REMEDIES[action](services, task, staffId);
    await recordAction(services, {
      staffId,
      action,
      subjectKind: task.subjectKind,
      subjectId: task.subjectId,
      taskId,
    });
  });
}
