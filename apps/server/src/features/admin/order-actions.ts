import type { Order } from '@luggage/core';
import type { Services } from '../../services';
import { recordAction } from './history';

/** The work and its record commit together. */
export function actOnOrder(
  services: Services,
  staffId: string,
  action: 'ship' | 'request_balance',
  work: () => Promise<Order>,
): Promise<Order> {
  return services.db.transaction(async () => {
    const order = await work();
    await recordAction(services, { staffId, action, subjectKind: 'order', subjectId: order.id });
    return order;
  });
}
