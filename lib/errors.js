/** An expected failure. Screens choose their text by `code`; `message` is for developers. */
export class CodedError extends Error {
	constructor(code, message, options) {
		super(message, options);
		this.name = 'CodedError';
		this.code = code;
	}
}
