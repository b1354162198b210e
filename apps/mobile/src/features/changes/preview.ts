import type { ChangePreview } from '@luggage/core';
import { useEffect, useState } from 'react';
import { api } from '../../data/api';
import type { InputOf } from '../../data/client';
import { request } from '../../data/endpoints';
import { queryHook } from '../../data/hooks';
import type { Loadable } from '../../data/loadable';

export type ChangeBody = InputOf<'previewChange'>['body'];

const TYPING_PAUSE_MS = 250;

const previewApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewChange: build.query({
      queryFn: request('previewChange'),
      providesTags: ['Trips', 'Addresses'],
      keepUnusedDataFor: 0,
    }),
  }),
});

const usePreview = queryHook(previewApi.usePreviewChangeQuery);

/** Asks once typing pauses, and never shows the answer to an earlier request. */
export function useChangePreview(tripId: string, body: ChangeBody | null): Loadable<ChangePreview> {
  const wanted = JSON.stringify(body);
  const [asked, setAsked] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  const current = body !== null && asked === wanted;
  const preview = usePreview(current ? { params: { id: tripId }, body } : null);
  return current ? preview : { ...preview, data: undefined, failure: undefined };
}
