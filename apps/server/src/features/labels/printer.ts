import { offThread } from '../../printing/pool';
import type counterCode from './counter-code.worker';
import type picture from './picture.worker';
import type compose from './sheets.worker';

export const composeSheets = offThread<typeof compose>('sheets');
export const renderPicture = offThread<typeof picture>('picture');
export const renderCounterCode = offThread<typeof counterCode>('counter-code');
