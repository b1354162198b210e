import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from './connection';
import { api } from './api';
import { request } from './endpoints';
import { mutationHook } from './hooks';
import type { Outcome } from './failure';
import type { LabelFile } from './label-files';
import { openLabelFile } from './label-store';
import type { Loadable } from './loadable';
import { tripSeen } from './known-trips';

const labelsApi = api.injectEndpoints({
  endpoints: (build) => ({
    resendLabels: build.mutation({ queryFn: request('resendLabels', tripSeen), invalidatesTags: ['Trips'] }),
  }),
});

export const useResendLabels = mutationHook(labelsApi.useResendLabelsMutation);

/** The URI of a file on this device. One that could not be fetched is tried again when the connection returns. */
export function useLabelFile(file: LabelFile): Loadable<string> {
  const online = useOnline();
  const [opened, setOpened] = useState<Record<string, Outcome<string> | undefined>>({});
  const outcome = opened[file.key];
  const open = (): Promise<void> =>
    openLabelFile(file).then((result) => setOpened((others) => ({ ...others, [file.key]: result })));
  const openNow = useEffectEvent(open);
  useEffect(() => void openNow(), [file.key, online]);
  return {
    data: outcome?.ok ? outcome.data : undefined,
    failure: outcome?.ok ? undefined : outcome?.failure,
    refetch(): Promise<void> {
      setOpened({});
      return open();
    },
  };
}
