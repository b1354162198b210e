import { formatTown, milesBetween, type Position, serviceAreaProblem, zipCode } from '@luggage/core';
import type * as Zips from '@luggage/core/zips';
import { useEffect, useRef, useState } from 'react';
import { findPosition } from '../../device/position';

const PATIENCE_MS = 10_000;
/** No road in the service area is this far from every ZIP. */
const ABROAD_MILES = 100;

const LOCATE_PROBLEMS = {
  denied: 'Location access is off.',
  unavailable: 'We couldn’t find your location.',
  abroad: 'You seem to be outside the service area.',
};

export interface SearchArea {
  /** All that the server is told. */
  zip: string;
  /** Where miles are counted from; null until the ZIP table has loaded. */
  origin: Position | null;
  /** Completes "near …" and "2 mi from …". */
  name: string;
}

export interface AreaSearch {
  area: SearchArea;
  typedZip: string;
  zipError: string | undefined;
  /** Searches as soon as the text is a whole ZIP code. */
  typeZip: (text: string) => void;
  submitZip: () => void;
  locate: () => void;
  locating: boolean;
  /** Why the traveller's own position is not in use. */
  locateProblem: string | undefined;
}

/** The table is large, so it loads on demand. Without it the list still shows, but with no miles. */
const loadZips = (): Promise<typeof Zips | null> => import('@luggage/core/zips').catch(() => null);

const bareArea = (zip: string): SearchArea => ({ zip, origin: null, name: zip });

/** An area, or the reason why the ZIP has none. */
async function areaOfZip(zip: string): Promise<SearchArea | string> {
  const zips = await loadZips();
  if (!zips) return bareArea(zip);
  const place = zips.locateZip(zip);
  if (!place) return 'No US address has this ZIP code';
  const problem = serviceAreaProblem(place.state, place.state);
  return problem?.message ?? { zip, origin: place, name: `${formatTown(place)} ${zip}` };
}

async function areaOfDevice(): Promise<SearchArea | string> {
  const origin = await findPosition();
  if (typeof origin === 'string') return LOCATE_PROBLEMS[origin];
  const place = (await loadZips())?.nearestZip(origin);
  if (!place) return LOCATE_PROBLEMS.unavailable;
  return milesBetween(origin, place) > ABROAD_MILES
    ? LOCATE_PROBLEMS.abroad
    : { zip: place.zip, origin, name: 'you' };
}

/** Where to look for locations. A search that fails leaves the last area in place. */
export function useAreaSearch(startZip: string): AreaSearch {
  const firstZip = startZip.slice(0, 5);
  const [area, setArea] = useState(bareArea(firstZip));
  const [typedZip, setTypedZip] = useState(firstZip);
  const [zipError, setZipError] = useState<string>();
  const [locating, setLocating] = useState(false);
  const [locateProblem, setLocateProblem] = useState<string>();
  const latestSearch = useRef(0);

  useEffect(() => {
    void areaOfZip(firstZip).then((found) => {
      if (typeof found !== 'string')
        setArea((shown) => (shown.origin || shown.zip !== firstZip ? shown : found));
    });
  }, [firstZip]);

  useEffect(() => {
    if (!locating) return;
    // A fix that comes later still counts, since the wait may have been the permission dialog.
    const timer = setTimeout(() => {
      setLocating(false);
      setLocateProblem(LOCATE_PROBLEMS.unavailable);
    }, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [locating]);

  async function search(
    finding: Promise<SearchArea | string>,
    onProblem: (reason: string) => void,
  ): Promise<SearchArea | null> {
    const turn = ++latestSearch.current;
    const found = await finding;
    if (turn !== latestSearch.current) return null;
    setLocating(false);
    setLocateProblem(undefined);
    setZipError(undefined);
    if (typeof found === 'string') {
      onProblem(found);
      return null;
    }
    setArea(found);
    return found;
  }

  return {
    area,
    typedZip,
    zipError,
    locating,
    locateProblem,
    typeZip(text): void {
      setTypedZip(text);
      setZipError(undefined);
      const zip = zipCode.safeParse(text).data;
      if (zip) void search(areaOfZip(zip.slice(0, 5)), setZipError);
    },
    submitZip(): void {
      const problem = zipCode.safeParse(typedZip).error?.issues[0];
      if (problem) setZipError(problem.message);
    },
    locate(): void {
      setLocating(true);
      setLocateProblem(undefined);
      void search(areaOfDevice(), setLocateProblem).then((found) => found && setTypedZip(found.zip));
    },
  };
}
