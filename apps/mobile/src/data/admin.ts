import { mutation, pagedQuery } from './endpoints';

export const useRecords = pagedQuery('listRecords', { tags: ['Admin'] });
export const useFlags = pagedQuery('listFlags', { tags: ['Admin'] });
export const useStaffActivity = pagedQuery('listStaffActivity', { tags: ['Admin'] });

export const useMarkShipped = mutation('markShipped', { tags: ['Admin', 'Orders'] });
export const useRequestBalance = mutation('requestBalance', { tags: ['Admin', 'Orders'] });
export const useRetryFlag = mutation('retryFlag', { tags: ['Admin'] });
export const useStopFlag = mutation('stopFlag', { tags: ['Admin'] });
export const useResolveFlag = mutation('resolveFlag', { tags: ['Admin'] });
