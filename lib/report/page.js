/** A4 and its margin, in points. */
export const PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_MARGIN = 36;
