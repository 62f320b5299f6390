/** The linden leaf as SVG paths in a 100 × 128 box, shared by the illustrations and the app icons. */
export const LEAF_OUTLINE =
	'M50 0C55 20 100 40 100 78C100 99 85 110 70 110C60 110 53 106 50 101C47 106 40 110 30 110C15 110 0 99 0 78C0 40 45 20 50 0Z';
export const LEAF_VEINS = 'M50 30V101M33 48L50 61L67 48M24 64L50 80L76 64M26 86L50 96L74 86';
export const LEAF_STEM = 'M50 101V126';
