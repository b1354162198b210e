import weekender from '../../assets/products/s1-weekender-1.webp';
import weekenderOpen from '../../assets/products/s1-weekender-2.webp';
import voyager from '../../assets/products/s1-voyager-1.webp';
import voyagerOpen from '../../assets/products/s1-voyager-2.webp';
import semester from '../../assets/products/s1-semester-1.webp';
import semesterOpen from '../../assets/products/s1-semester-2.webp';
import fairway from '../../assets/products/s1-fairway-1.webp';
import fairwayOpen from '../../assets/products/s1-fairway-2.webp';
import meridian24 from '../../assets/products/s2-meridian-24-1.webp';
import meridian24Open from '../../assets/products/s2-meridian-24-2.webp';
import meridian29 from '../../assets/products/s2-meridian-29-1.webp';
import meridian29Open from '../../assets/products/s2-meridian-29-2.webp';
import summit from '../../assets/products/s2-summit-1.webp';
import summitOpen from '../../assets/products/s2-summit-2.webp';
import sleeves from '../../assets/products/ac-sleeves-1.webp';
import sleevesInUse from '../../assets/products/ac-sleeves-2.webp';
import scale from '../../assets/products/ac-scale-1.webp';
import scaleInUse from '../../assets/products/ac-scale-2.webp';
import cubes from '../../assets/products/ac-cubes-1.webp';
import cubesInUse from '../../assets/products/ac-cubes-2.webp';
import strap from '../../assets/products/ac-strap-1.webp';
import strapInUse from '../../assets/products/ac-strap-2.webp';

const PICTURES = new Map([
  ['S1-WEEKENDER', [weekender, weekenderOpen]],
  ['S1-VOYAGER', [voyager, voyagerOpen]],
  ['S1-SEMESTER', [semester, semesterOpen]],
  ['S1-FAIRWAY', [fairway, fairwayOpen]],
  ['S2-MERIDIAN-24', [meridian24, meridian24Open]],
  ['S2-MERIDIAN-29', [meridian29, meridian29Open]],
  ['S2-SUMMIT', [summit, summitOpen]],
  ['AC-SLEEVES', [sleeves, sleevesInUse]],
  ['AC-SCALE', [scale, scaleInUse]],
  ['AC-CUBES', [cubes, cubesInUse]],
  ['AC-STRAP', [strap, strapInUse]],
]);

/** Drawn by `scripts/draw-products.ts`. A product that the operator added later has none. */
export function picturesOf(sku: string): number[] {
  return PICTURES.get(sku) ?? [];
}
