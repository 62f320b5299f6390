import palette from '@/lib/palette.json';

import { renderHtml } from './markup';
import { PAGE_MARGIN } from './page';

export const COLORS = palette.light;

// Android takes its margins from `@page`, and iOS from the `margins` option of expo-print. Only
// iOS supports `-webkit-touch-callout`, so the two never add up.
// Rows are blocks, not table rows, because WebKit honours `break-inside` only on blocks.
export const STYLES = renderHtml`
@supports not (-webkit-touch-callout: none) {
	@page {
		margin: ${PAGE_MARGIN}pt;
		@bottom-left { content: 'Linden symptom report. Grades are patient-reported.'; font: 9px sans-serif; }
		@bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 9px sans-serif; }
	}
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
	color: ${COLORS.foreground};
	font: 12.5px/17px -apple-system, Roboto, Helvetica, Arial, sans-serif;
	overflow-wrap: anywhere;
}
h1 { font: 700 23px/28px Georgia, serif; }
h2 { padding: 18px 0 4px; font-size: 15px; line-height: 18px; }
h2 small { margin-left: 6px; color: ${COLORS.mutedForeground}; font-size: 10.5px; font-weight: 400; }
header {
	display: flex; align-items: flex-end; justify-content: space-between;
	padding-bottom: 7px; border-bottom: 2px solid ${COLORS.primary};
}
header .patient { max-width: 52%; padding-left: 16px; text-align: right; }
header .patient b { font-size: 14px; }
footer { margin-top: 10px; padding-top: 5px; border-top: 1px solid ${COLORS.input}; }
svg { display: block; width: 100%; overflow: visible; }
.details > .caption { padding-top: 5px; }
.caption { color: ${COLORS.mutedForeground}; font-size: 10px; line-height: 13px; }
.details { break-before: page; page-break-before: always; }
.unbroken, footer { break-inside: avoid; page-break-inside: avoid; }
.facts { display: flex; padding-top: 9px; }
.facts div { flex: 1; padding-left: 10px; border-left: 1px solid ${COLORS.input}; }
.facts div:first-child { padding-left: 0; border-left: 0; }
.facts b { display: block; font-size: 17px; line-height: 21px; }
.row { display: flex; padding: 4px 0; border-bottom: 1px solid ${COLORS.border}; }
.row.head { align-items: flex-end; border-color: ${COLORS.input}; }
.row .time { flex: 0 0 130px; }
.row .label { flex: 0 0 190px; padding-right: 10px; }
.row .text { flex: 1; min-width: 0; white-space: pre-wrap; }
.row.long { flex-wrap: wrap; }
.row.long .text { order: 1; flex-basis: 100%; }
.row .tag { margin-left: auto; flex: none; padding-left: 10px; text-align: right; }
.row.symptom:not(.head) { align-items: center; }
.symptom .name { flex: 1; padding-right: 6px; }
.symptom .worst { flex: 0 0 62px; white-space: nowrap; }
.symptom .worst b { display: inline-block; width: 17px; }
.symptom .count { flex: 0 0 20px; text-align: center; white-space: nowrap; }
.symptom .counts { flex: 0 0 100px; text-align: center; }
.symptom .counts span { display: inline-block; }
.symptom .counts .count { width: 20px; }
.symptom .grid { flex: 0 0 306px; padding-left: 6px; }
.remark { padding-top: 6px; }
.compact { font-size: 11px; line-height: 15px; }
.compact h2 { padding: 12px 0 2px; }
.compact .row { padding: 1.5px 0; }
.compact .remark { padding-top: 4px; font-size: 10.5px; line-height: 13.5px; }
`;
