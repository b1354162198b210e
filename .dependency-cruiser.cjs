const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const mobile = '^apps/mobile/src/';
const server = '^apps/server/src/';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    { ...forbid('folders-import-one-way', {}, { circular: true }), scope: 'folder' },
    forbid(
      'shared-code-knows-no-features',
      { path: `${server}(checkout|db|http|jobs|mail|ports|printing|staff-queue|users)/` },
      { path: `${server}features/` },
    ),
    forbid('apps-are-separate', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid(
      'core-is-pure',
      { path: '^packages/core/' },
      { pathNot: '^packages/core/|node_modules/(zod|dayjs|libphonenumber-js)/' },
    ),
    forbid(
      'adapters-stay-behind-ports',
      { path: server, pathNot: `${server}(adapters/|sandbox/|providers\\.ts)` },
      { path: `${server}adapters/` },
    ),
    forbid(
      'adapters-know-no-features',
      { path: `${server}adapters/` },
      { path: `${server}(features|checkout|http)/` },
    ),
    forbid(
      'routes-call-use-cases',
      { path: `${server}features/[^/]+/index\\.ts$` },
      { path: 'node_modules/drizzle-orm/|/db/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'app-features-are-separate',
      { path: `${mobile}features/([^/]+)/` },
      { path: `${mobile}(features|shell)/`, pathNot: `${mobile}features/$1/` },
    ),
    forbid(
      'kit-knows-no-store',
      { path: `${mobile}kit/` },
      { path: `${mobile}(data|components|features|shell)/|redux` },
    ),
    forbid(
      'shared-layers-know-no-screens',
      { path: `${mobile}(data|device|pickers|components)/` },
      { path: `${mobile}(features|shell)/` },
    ),
    forbid(
      'only-device-differs',
      { path: '\\.(web|ios|android|native)\\.tsx?$', pathNot: `${mobile}(device|pickers)/` },
      {},
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
