export { PROGRAM, spawnServer } from '../../../../bench/lib/server';
