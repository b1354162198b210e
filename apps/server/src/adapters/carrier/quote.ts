import type { ParcelRate, RateRequest, Rates, ServiceRate } from '../../ports/carrier';
import { done, refused, type Outcome } from '../../ports/outcome';
import { cheaperAlternative, type Alternative } from './advice';
import { addBusinessDays, businessDaysBetween, dateOf, dayOf, isBusinessDay } from './calendar';
import { collectionDays } from './collection-days';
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

export function quote(request: RateRequest, pricing: Pricing, now: Date): Outcome<Rates> {
  const route = routeBetween(request.from.zip, request.to.zip);
  if (!route) return NOT_SERVED;
  const refusal = request.parcels.map(parcelRefusal).find(Boolean);
  if (refusal) return refused(refusal);

  const { zoneIndex } = route;
  const lane = { zoneIndex, toHome: request.to.kind === 'residential' };
  const assessed = request.parcels.map((bag) => {
    const measured = measure(bag, zoneIndex);
    return { measured, alternative: cheaperAlternative(bag, measured, zoneIndex) };
  });
  const pickupCents = request.collection === 'pickup' ? pricing.pickupCents(request.from) : 0;

  // The tariff is the same on every day, so each service is rated once.
  const rated: { service: Service; parcels: ParcelRate[] }[] = [];
  const unavailable: Rates['unavailable'] = [];
  for (const service of TARIFF.services) {
    const reason = request.parcels.map((bag) => serviceRefusal(service, bag)).find(Boolean);
    if (reason) unavailable.push({ serviceCode: service.code, serviceName: service.name, reason });
    else rated.push({ service, parcels: assessed.map((each) => rateParcel(each, service, lane, pricing)) });
  }

  const deadlineDay = request.deadline === null ? null : dayOf(request.deadline);
  function servicesOn(shipDay: number): ServiceRate[] {
    const daysLeft = deadlineDay === null ? null : businessDaysBetween(shipDay, deadlineDay);
    return rated.map(({ service, parcels }) => {
      const transitDays = entry(service.businessDays, zoneIndex);
      return {
        serviceCode: service.code,
        serviceName: service.name,
        estDeliveryDate: dateOf(addBusinessDays(shipDay, transitDays)),
        dueBy: service.dueBy,
        spareBusinessDays: daysLeft === null ? null : daysLeft - transitDays,
        parcels,
        pickupCents,
      };
    });
  }

  const offered = collectionDays(now, route.from.timeZone);
  const onSale = request.collection === 'pickup' ? offered.days : offered.dropoffDays;
  return done({
    days: request.shipDates
      .filter((date) => date <= offered.lastPlanDate && isBusinessDay(dayOf(date)))
      .map((shipDate) => ({ shipDate, services: servicesOn(dayOf(shipDate)) })),
    firstShipDate: entry(onSale, 0).date,
    unavailable,
  });
}
