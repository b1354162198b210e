import { eq } from 'drizzle-orm';
import { Refusal } from '../../errors';
import { tag, type PageRoute, type PlainPage } from '../../http/pages';
import type { Services } from '../../services';
import { isLinkToken, stopPath } from '../trips/share-link';
import { copies, type CopyRow } from '../trips/tables';

const STOPPED: PlainPage = {
  title: 'These e-mails are stopped',
  body: tag('p', 'We won’t e-mail you about this trip again, even if you are added to it once more.'),
};

function question({ labels }: CopyRow): PlainPage {
  const loss = labels ? 'You won’t get new labels, or hear if the trip changes or is cancelled. ' : '';
  return {
    title: 'Stop e-mails about this trip?',
    body: `${tag('p', `${loss}The bags still ship, and the person who booked can see that you stopped the e-mails.`)}
<form method="post">${tag('button', 'Stop these e-mails')}</form>`,
  };
}

async function copyBehind({ db }: Services, token: string): Promise<CopyRow> {
  const [copy] = isLinkToken(token)
    ? await db.orm.select().from(copies).where(eq(copies.stopToken, token))
    : [];
  if (copy) return copy;
  throw new Refusal(
    404,
    'not_found',
    'Either part of it is missing, or its trip has been erased and sends no more e-mails',
  );
}

const path = stopPath(':token');

/** Mail scanners follow links, so only a POST stops anything. */
export const stopPages: PageRoute[] = [
  {
    method: 'GET',
    path,
    async render(services, token) {
      const copy = await copyBehind(services, token);
      return copy.stopped ? STOPPED : question(copy);
    },
  },
  {
    method: 'POST',
    path,
    async render(services, token) {
      const { id } = await copyBehind(services, token);
      await services.db.orm.update(copies).set({ stopped: true }).where(eq(copies.id, id));
      return STOPPED;
    },
  },
];
