/** Entries of src/, from the top down. Each imports only from those after it. */
const LAYERS = [
  'App\\.tsx',
  'navigation/',
  'screens/',
  'modals/',
  'hooks/',
  'components/',
  'atoms/',
  'features/',
  'api/',
  'database/',
  'device/',
  'services/',
  'routes/',
  'models/',
  'theme/',
  'assets/',
];

const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: 'no-import-from-higher-layer',
  severity: 'error',
  from: {path: `^src/${layer}`, pathNot: TEST_FILE},
  to: {path: `^src/(${LAYERS.slice(0, index + 1).join('|')})`},
}));

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...layerRules,
    {name: 'no-cycle', severity: 'error', from: {}, to: {circular: true}},
    {
      name: 'no-import-between-screens',
      severity: 'error',
      from: {path: '^src/screens/([^/]+)/'},
      to: {path: '^src/screens/', pathNot: '^src/screens/$1/'},
    },
    {
      name: 'only-entry-points-import-device',
      severity: 'error',
      from: {path: '^src/', pathNot: '^src/device/'},
      to: {path: '^src/device/'},
    },
    {
      name: 'no-development-code-in-release',
      severity: 'error',
      from: {path: '^(src/|index\\.js)', pathNot: TEST_FILE},
      to: {path: `^(dev|test|e2e|bench)/|${TEST_FILE}`},
    },
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
  },
};
