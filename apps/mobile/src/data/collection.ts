import { query } from './endpoints';

export const useCollectionOptions = query('getCollectionOptions', { tags: ['Addresses'] });
export const useLocations = query('listLocations');
export const useReschedulePreview = query('previewReschedule');
