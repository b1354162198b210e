import { api } from './api';
import { request } from './endpoints';
import { queryHook } from './hooks';

const printedTextApi = api.injectEndpoints({
  endpoints: (build) => ({ previewPrintedText: build.query({ queryFn: request('previewPrintedText') }) }),
});

export const usePrintedText = queryHook(printedTextApi.usePreviewPrintedTextQuery);
