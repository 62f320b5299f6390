const CHARACTER_ENTITIES = {
	'&': '&amp;',
	'<': '&lt;',
	'>': '&gt;',
	'"': '&quot;',
	"'": '&#39;',
};

/** HTML that `renderHtml` has built, and therefore inserts without escaping. */
class Markup {
	constructor(html) {
		this.html = html;
	}
}

function renderValue(value) {
	if (value instanceof Markup) {
		return value.html;
	}
	if (Array.isArray(value)) {
		return value.map(renderValue).join('');
	}
	if (value === undefined || value === null || value === false) {
		return '';
	}
	return String(value).replace(/[&<>"']/g, (character) => CHARACTER_ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the result of another `renderHtml` template. Arrays
 * are joined; `undefined`, `null` and `false` render nothing. The result's `html` is the text.
 */
export function renderHtml(strings, ...values) {
	return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}
