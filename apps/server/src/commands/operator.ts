import type { Command } from 'commander';

type Action = (name: string, options: object) => Promise<void>;

/** The work is loaded only when it runs, so that `--help` is instant. */
function lazily<Module extends Record<Name, Action>, Name extends string>(
  load: () => Promise<Module>,
  name: Name,
): Action {
  return async (argument, options) => (await load())[name](argument, options);
}

function addStaff(staff: Command): void {
  const load = (): Promise<Record<'grant' | 'revoke', Action>> => import('./staff');
  staff.command('grant <email>').description('let an account use Orders Admin').action(lazily(load, 'grant'));
  staff
    .command('revoke <email>')
    .description('make it a traveller’s account again')
    .action(lazily(load, 'revoke'));
}

function addPromos(promos: Command): void {
  const load = (): Promise<Record<'list' | 'set' | 'end', Action>> => import('./promos');
  promos.command('list').description('show every code and its uses').action(lazily(load, 'list'));
  promos
    .command('set <code>')
    .description('create a code, or change the given terms of one')
    .option('--percent <percent>', 'a whole percentage off, like 15')
    .option('--amount <dollars>', 'or an amount off, like 25.00')
    .option('--for <use>', 'trip, shop or both (a new code: both)')
    .option('--until <date>', 'its last day, Pacific time, as YYYY-MM-DD')
    .option('--max-uses <count>', 'how often it can be used, by everyone together')
    .option('--per-user <count>', 'how often one account can use it, or "any" (a new code: any)')
    .action(lazily(load, 'set'));
  promos.command('end <code>').description('make a code expire now').action(lazily(load, 'end'));
}

function withProductOptions(command: Command): Command {
  return command
    .option('--series <series>', 'I, II or accessory')
    .option('--name <text>', 'as the shop shows it')
    .option('--description <text>', 'a sentence or two')
    .option('--size <inches>', 'length, width and height, like 28x18x12')
    .option('--weight <pounds>', 'when empty, like 7.5')
    .option('--price <dollars>', 'like 219 or 1,250.00')
    .option('--deposit <dollars>', 'Series II only: what is paid at checkout')
    .option('--ships <date>', 'Series II only: the estimated ship date, as YYYY-MM-DD');
}

function addProducts(products: Command): void {
  const load = (): Promise<Record<'list' | 'add' | 'set' | 'retire', Action>> => import('./products');
  products.command('list').description('show the catalogue').action(lazily(load, 'list'));
  withProductOptions(products.command('add <sku>'))
    .description('put a new product on sale')
    .action(lazily(load, 'add'));
  withProductOptions(products.command('set <sku>'))
    .description('change the given details of a product')
    .option('--on-sale', 'put a retired product back on sale')
    .action(lazily(load, 'set'));
  products
    .command('retire <sku>')
    .description('stop selling a product; its owners can still ship it')
    .action(lazily(load, 'retire'));
}

function addTax(tax: Command): void {
  const load = (): Promise<Record<'list' | 'set', Action>> => import('./tax');
  tax
    .command('list')
    .description('show the rates that have been set; all others are 0')
    .action(lazily(load, 'list'));
  tax
    .command('set <state>')
    .description('set one or both rates of a state')
    .option('--shipping <percent>', 'on trips from this state, like 8.875')
    .option('--goods <percent>', 'on shop orders to this state')
    .action(lazily(load, 'set'));
}

export function addOperatorCommands(program: Command): void {
  addStaff(program.command('staff').description('grant or revoke the staff role'));
  addPromos(program.command('promos').description('manage promo codes'));
  addProducts(program.command('products').description('manage the shop’s catalogue'));
  addTax(program.command('tax').description('manage tax rates'));
}
