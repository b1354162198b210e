import { milesBetween, type Position } from './distance';

/** In points from the middle of the map; y grows southward. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface BearingMap {
  /** Each with the middle of its label. */
  rings: { miles: number; radius: number; label: MapPoint }[];
  /** For each place, where it truly lies and where its pin stands so that it covers no other. */
  marks: { spot: MapPoint; pin: MapPoint }[];
}

const RADIANS = Math.PI / 180;
const RING_MILES = [0.5, 1, 2, 3, 4, 5, 7, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 300];
const SEARCH_STEP = 4;

/** Radians clockwise from north, on setting out along the great circle. */
function bearing(from: Position, to: Position): number {
  const [start, end] = [from.latitude * RADIANS, to.latitude * RADIANS];
  const across = (to.longitude - from.longitude) * RADIANS;
  return Math.atan2(
    Math.sin(across) * Math.cos(end),
    Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across),
  );
}

function gap(one: MapPoint, other: MapPoint): number {
  return Math.hypot(one.x - other.x, one.y - other.y);
}

function nearestFree(spot: MapPoint, reach: MapPoint, isFree: (point: MapPoint) => boolean): MapPoint {
  if (isFree(spot)) return spot;
  let best = spot;
  let leastSquared = Infinity;
  for (let x = -reach.x; x <= reach.x; x += SEARCH_STEP) {
    for (let y = -reach.y; y <= reach.y; y += SEARCH_STEP) {
      const squared = (x - spot.x) ** 2 + (y - spot.y) ** 2;
      if (squared < leastSquared && isFree({ x, y })) [best, leastSquared] = [{ x, y }, squared];
    }
  }
  return best;
}

/** Round numbers for up to three rings, evenly spaced on the scale, the outermost holding every place. */
function ringMiles(farthest: number): number[] {
  const outer = RING_MILES.find((miles) => miles >= farthest) ?? Math.ceil(farthest);
  const inner = [7, 2].flatMap((part) => RING_MILES.filter((miles) => miles <= outer / part).slice(-1));
  return [...inner, outer];
}

/**
 * Lays places out round an origin at their true bearings. Distance runs on a square-root scale, so that a
 * counter down the street and a depot in the next town both fit; the rings give the miles.
 */
export function layOutBearingMap(
  origin: Position,
  places: readonly Position[],
  { width, height, pinSize }: { width: number; height: number; pinSize: number },
): BearingMap {
  // A map that is out of sight measures 0 by 0.
  const reach = { x: Math.max(0, width - pinSize) / 2, y: Math.max(0, height - pinSize) / 2 };
  const scale = ringMiles(Math.max(1, ...places.map((place) => milesBetween(origin, place))));
  const radiusOf = (miles: number): number =>
    Math.min(reach.x, reach.y) * Math.sqrt(miles / Math.max(...scale));
  const rings = scale.map((miles) => ({
    miles,
    radius: radiusOf(miles),
    label: { x: 0, y: radiusOf(miles) },
  }));

  const lettering = [{ x: 0, y: 0 }, ...rings.map((ring) => ring.label)];
  const pins: MapPoint[] = [];
  const isFree = (point: MapPoint): boolean =>
    pins.every((pin) => gap(pin, point) >= pinSize) &&
    lettering.every((label) => gap(label, point) >= pinSize * 0.8);
  const marks = places.map((place) => {
    const [radius, angle] = [radiusOf(milesBetween(origin, place)), bearing(origin, place)];
    const spot = { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
    const pin = nearestFree(spot, reach, isFree);
    pins.push(pin);
    return { spot, pin };
  });
  return { rings, marks };
}
