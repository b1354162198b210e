import { buildServer } from '../../../../scripts/lib/steps.mjs';
import { prepareTemplate } from './databases';

export default async function setUp() {
  await buildServer();
  await prepareTemplate();
}
