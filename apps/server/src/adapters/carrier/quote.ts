import type { ParcelRate, RateRequest, Rates, ServiceRate } from '../../ports/carrier';
import { done, refused, type Outcome } from '../../ports/outcome';
import { cheaperAlternative, type Alternative } from './advice';
import { addBusinessDays, businessDaysBetween, dateOf, dayOf } from './calendar';
import { measure, parcelRefusal, serviceRefusal, type Measured } from './measure';
import type { Lane, Pricing } from './pricing';
import { NOT_SERVED, routeBetween } from './route';
import { entry, TARIFF, type Service } from './tariff';

interface Assessed {
  measured: Measured;
  alternative: Alternative | null;
}

function rateParcel(parcel: Assessed, service: Service, lane: Lane, pricing: Pricing): ParcelRate {
  const { charges, rateCents } = pricing.parcel(parcel.measured, service, lane);
  const advice = [];
  if (parcel.alternative) {
    const { action, avoids, change, measured } = parcel.alternative;
    const savingCents = rateCents - pricing.parcel(measured, service, lane).rateCents;
    advice.push({ action, avoids, change, savingCents });
  }
  return { charges, rateCents, weightNote: parcel.measured.weightNote, advice };
}

function timingFor(needByDay: number, deliveryDay: number, transitDays: number): ServiceRate['timing'] {
  // Counting from the day after also finds the last delivery day when the need-by day is a closed one.
  const lastShipDay = addBusinessDays(needByDay + 1, -1 - transitDays);
  return {
    spareBusinessDays: businessDaysBetween(deliveryDay, needByDay),
    lastSafeShipDate: dateOf(addBusinessDays(lastShipDay, -1)),
    lastShipDate: dateOf(lastShipDay),
  };
}

export function quote(request: RateRequest, pricing: Pricing): Outcome<Rates> {
  const route = routeBetween(request.from.zip, request.to.zip);
  if (!route) return NOT_SERVED;
  const refusal = request.parcels.map(parcelRefusal).find(Boolean);
  if (refusal) return refused(refusal);

  const { zoneIndex } = route;
  const lane = { zoneIndex, toHome: request.to.kind === 'residential' };
  const parcels = request.parcels.map((bag) => {
    const measured = measure(bag, zoneIndex);
    return { measured, alternative: cheaperAlternative(bag, measured, zoneIndex) };
  });
  const pickupCents = request.collection === 'pickup' ? pricing.pickupCents(request.from) : 0;
  const shipDay = dayOf(request.shipDate);
  const needByDay = request.needBy === null ? null : dayOf(request.needBy);

  const rates: Rates = { services: [], unavailable: [] };
  for (const service of TARIFF.services) {
    const reason = request.parcels.map((bag) => serviceRefusal(service, bag)).find(Boolean);
    if (reason) {
      rates.unavailable.push({ serviceCode: service.code, serviceName: service.name, reason });
      continue;
    }
    const transitDays = entry(service.businessDays, zoneIndex);
    const deliveryDay = addBusinessDays(shipDay, transitDays);
    rates.services.push({
      serviceCode: service.code,
      serviceName: service.name,
      estDeliveryDate: dateOf(deliveryDay),
      dueBy: service.dueBy,
      parcels: parcels.map((parcel) => rateParcel(parcel, service, lane, pricing)),
      pickupCents,
      timing: needByDay === null ? null : timingFor(needByDay, deliveryDay, transitDays),
    });
  }
  return done(rates);
}
