// Renders the app icons and splash images in assets/ from the leaf. Run it with `npm run icons`.
import { LEAF_OUTLINE, LEAF_STEM, LEAF_VEINS } from '@/lib/leaf';
import palette from '@/lib/palette.json';

import { launchBrowser } from './launchBrowser';

const { light, dark } = palette;

/** `leafHeight` is a fraction of `size`. Android masks all but the central 61% of an adaptive icon. */
const IMAGES = [
	{
		name: 'icon',
		size: 1024,
		leafHeight: 0.68,
		color: light.primarySoft,
		background: light.primary,
	},
	{ name: 'adaptive-icon', size: 1024, leafHeight: 0.46, color: light.primarySoft },
	{ name: 'notification-icon', size: 96, leafHeight: 0.92, color: '#FFFFFF' },
	{ name: 'splash', size: 720, leafHeight: 0.72, color: light.primary },
	{ name: 'splash-dark', size: 720, leafHeight: 0.72, color: dark.primary },
];

/** The veins are cut out, so that they survive in the single-colour icons. */
function buildHtml({ leafHeight, color, background = 'transparent' }) {
	const boxSize = 128 / leafHeight;
	const viewBox = `${50 - boxSize / 2} ${62 - boxSize / 2} ${boxSize} ${boxSize}`;
	return `<body style="margin: 0; background: ${background}">
		<svg viewBox="${viewBox}" style="display: block" stroke-width="4" stroke-linecap="round">
			<mask id="veins">
				<path d="${LEAF_OUTLINE}" fill="white" />
				<path d="${LEAF_VEINS}" fill="none" stroke="black" />
			</mask>
			<g transform="rotate(6 50 64)">
				<path d="${LEAF_OUTLINE}" fill="${color}" mask="url(#veins)" />
				<path d="${LEAF_STEM}" stroke="${color}" />
			</g>
		</svg>
	</body>`;
}

async function renderIcons() {
	const browser = await launchBrowser();
	for (const image of IMAGES) {
		const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
		await page.setContent(buildHtml(image));
		await page.screenshot({ path: `assets/${image.name}.png`, omitBackground: true });
	}
	await browser.close();
}

renderIcons();
