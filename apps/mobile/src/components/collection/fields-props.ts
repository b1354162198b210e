import type { CollectionOptions, DropoffBag, PostalAddress } from '@luggage/core';
import type { CollectionDraft } from '../../data/collection-draft';
import type { CollectionCheck } from './collection-check';

/** What the pickup and drop-off inputs need, in the wizard and after booking alike. */
export interface CollectionFieldsProps {
  draft: CollectionDraft;
  onChange: (draft: CollectionDraft) => void;
  options: CollectionOptions;
  from: PostalAddress;
  check: CollectionCheck;
  bags: readonly DropoffBag[];
  /** Offered when a search for locations strays too far from `from`. */
  onChangeFrom?: () => void;
}
