const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A layer imports only the layers after it. */
const LAYERS = [
	'app',
	'components',
	'hooks',
	'context',
	'workflows',
	'db',
	'schemas',
	'lib',
	'content',
];
const TEST_FILES = ['test/**', '**/__tests__/**'];

/** Default imports of these packages pull the whole package into the bundle. */
const WIDE_IMPORTS = [
	'date-fns',
	'firebase/firestore',
	'lucide-react-native',
	'react-native-calendars',
	'victory-native',
	'zod',
	'@hookform/resolvers/zod',
].map((name) => ({ name, message: 'Import a subpath; see docs/architecture.md, "Bundle".' }));

function restrictImports(files, forbiddenDirectories) {
	const patterns = [
		{
			group: forbiddenDirectories.map((directory) => `@/${directory}/*`),
			message: 'This import points against the layer order in docs/architecture.md.',
		},
		{ group: ['../*'], message: 'Import from another directory through @/.' },
	];
	return {
		files,
		ignores: TEST_FILES,
		rules: { 'no-restricted-imports': ['error', { paths: WIDE_IMPORTS, patterns }] },
	};
}

function restrictLayerImports(layer, index) {
	const dataLayers = layer === 'app' || layer === 'components' ? ['workflows', 'db'] : [];
	return restrictImports(
		[`${layer}/**`],
		[...LAYERS.slice(0, index), ...dataLayers, 'services', 'dev', 'test'],
	);
}

module.exports = defineConfig([
	{ ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'output/'] },
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
		rules: {
			curly: 'error',
			eqeqeq: 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'prefer-const': 'error',
			// These rules parse every imported package, which takes minutes.
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
		},
	},
	...LAYERS.map(restrictLayerImports),
	restrictImports(['services/**'], ['app', 'components', 'hooks', 'workflows', 'dev', 'test']),
	restrictImports(['index.js', 'registerApp.jsx'], ['dev', 'test']),
	{
		files: [
			'*.config.js',
			'createMetroConfig.js',
			'dev/**',
			'functions/**',
			'.ci/**',
			...TEST_FILES,
		],
		languageOptions: { globals: globals.node },
	},
	{
		files: TEST_FILES,
		languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
	},
]);
