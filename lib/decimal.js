const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const SPACE_GROUPED_PATTERN = /^\d{1,3}( \d{3})+(\.\d*)?$/;

function normalizeDecimalText(text) {
	const pointText = text
		.normalize('NFKC')
		.trim()
		.replace(/\s*[.,]\s*/g, '.');
	return SPACE_GROUPED_PATTERN.test(pointText) ? pointText.replace(/ /g, '') : pointText;
}

/** Whether the separator in `text` could be a decimal mark or a thousands separator ("1,000"). */
function isAmbiguousDecimal(text) {
	return AMBIGUOUS_PATTERN.test(normalizeDecimalText(text));
}

/** Reads a decimal point or comma. Returns `null` for empty, malformed or ambiguous `text`. */
export function parseDecimal(text) {
	const pointText = normalizeDecimalText(text);
	const isReadable = DECIMAL_PATTERN.test(pointText) && !AMBIGUOUS_PATTERN.test(pointText);
	return isReadable ? Number(pointText) : null;
}

/** Returns text that `parseDecimal` reads back as `value`: 1.125 becomes "1.1250". */
export function formatDecimalInput(value) {
	const text = String(value);
	return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}

/** Returns the message for non-empty `text` that `parseDecimal` rejects. */
export function getDecimalError(text, example) {
	if (!isAmbiguousDecimal(text)) {
		return `Type only a number, with at most one point or comma, for example ${example}.`;
	}
	const pointText = normalizeDecimalText(text);
	const wholeReading = pointText.replace('.', '');
	const decimalReading = formatDecimalInput(Number(pointText));
	return `“${text.trim()}” can be read in two ways. Type “${wholeReading}” or “${decimalReading}”, whichever you mean.`;
}
