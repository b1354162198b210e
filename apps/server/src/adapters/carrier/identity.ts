import type { CarrierIdentity } from '../../ports/carrier';

export const IDENTITY: CarrierIdentity = {
  name: 'Larkway Parcel',
  notice: 'Sample, not valid for shipping',
  labelLifeDays: 14,
};
