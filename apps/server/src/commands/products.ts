import { formatCents, formatSides, plainDate, requiredText, type Product } from '@luggage/core';
import { z } from 'zod';
import { addProduct, changeProduct, listCatalogue, type ProductTerms } from '../features/admin/products';
import { printTable } from './table';
import { dollars, measure, parse } from './typed-options';
import { withServices } from './with-services';

const sku = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d][A-Z\d-]{0,39}$/, 'A SKU is up to 40 letters, digits and dashes');

const side = measure('in');
const newProduct = z.object({
  series: z
    .string()
    .overwrite((text) => (/^\s*i+\s*$/i.test(text) ? text.toUpperCase() : text.toLowerCase()).trim())
    .pipe(z.enum(['I', 'II', 'accessory'], 'Say I, II or accessory')),
  name: requiredText(60, 'Give a name'),
  description: requiredText(600, 'Give a description'),
  size: z
    .string()
    .transform((text) => text.split(/[x×*]/i))
    .pipe(z.tuple([side, side, side], 'Give three sides in inches, like 28x18x12'))
    .transform(([lengthIn, widthIn, heightIn]) => ({ lengthIn, widthIn, heightIn })),
  weight: measure('lb'),
  price: dollars,
  deposit: dollars.optional(),
  ships: plainDate.optional(),
});

const productChanges = newProduct
  .extend({ onSale: z.boolean() })
  .partial()
  .refine((options) => Object.keys(options).length > 0, 'Give at least one option to change');

function show(products: Product[]): void {
  printTable(
    ['SKU', 'Series', 'Name', 'Size', 'Weight', 'Price', 'Deposit', 'Ships', 'State'],
    products.map((product) => [
      product.sku,
      product.series,
      product.name,
      formatSides(product),
      `${product.emptyWeightLb} lb`,
      formatCents(product.priceCents),
      product.depositCents === null ? '-' : formatCents(product.depositCents),
      product.estShipDate ?? '-',
      product.active ? 'on sale' : 'retired',
    ]),
  );
}

export async function list(): Promise<void> {
  show(await withServices(listCatalogue));
}

export async function add(typedSku: string, typedOptions: object): Promise<void> {
  const code = parse(sku, typedSku);
  const { size, weight, price, deposit, ships, ...named } = parse(newProduct, typedOptions);
  const terms = {
    ...named,
    ...size,
    emptyWeightLb: weight,
    priceCents: price,
    depositCents: deposit ?? null,
    estShipDate: ships ?? null,
    active: true,
  };
  show([await withServices((services) => addProduct(services, code, terms))]);
}

async function change(typedSku: string, changes: Partial<ProductTerms>): Promise<void> {
  const code = parse(sku, typedSku);
  show([await withServices((services) => changeProduct(services, code, changes))]);
}

export function set(typedSku: string, typedOptions: object): Promise<void> {
  const { size, weight, price, deposit, ships, onSale, ...named } = parse(productChanges, typedOptions);
  return change(typedSku, {
    ...named,
    ...size,
    ...(weight && { emptyWeightLb: weight }),
    ...(price && { priceCents: price }),
    ...(deposit && { depositCents: deposit }),
    ...(ships && { estShipDate: ships }),
    ...(onSale && { active: true }),
  });
}

export function retire(typedSku: string): Promise<void> {
  return change(typedSku, { active: false });
}
