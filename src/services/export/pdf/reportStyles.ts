import { palette } from '@/theme/theme';

/** The page is 66.7 em wide, less its padding. */
export const BODY_WIDTH_EM = 57;

/*
 * Every length is in em of a font size that follows the page's width, because the iOS and Android
 * web views map CSS pixels to paper differently. A page is slightly shorter than A4, and the last
 * has no break after it, so that rounding cannot add a blank page. Its size containment also stops
 * the printer from growing the boxes inside it.
 */
export const REPORT_CSS = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; min-width: 0; min-height: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${palette.navy}; font-family: 'Roboto Slab', serif; font-variant-ligatures: none;
  text-rendering: geometricPrecision; overflow-wrap: anywhere; }

.page { position: relative; container-type: size; aspect-ratio: 210 / 295; break-inside: avoid; }
.page + .page { break-before: page; }
.sheet { position: absolute; inset: 0; display: flex; flex-direction: column; gap: 1.2em;
  padding: 4em 4.5em 2.6em; font-size: 1.5cqw; line-height: 1.4; }
main { flex: 1; }
footer { flex: none; display: flex; justify-content: space-between; gap: 2em; padding-top: 0.6em;
  border-top: 0.1em solid ${palette.ruleOnLight}; color: ${palette.secondaryOnLight}; font-size: 0.85em; }
footer :last-child { flex: none; }

h2 { flex: none; display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline;
  column-gap: 1em; padding-bottom: 0.15em; border-bottom: 0.1em solid; font-size: 1.25em; }
h2 small, .hint { color: ${palette.secondaryOnLight}; font-weight: 400; }
h2 small { font-size: 0.72em; }
p, table { flex: none; }
.hash { font-size: 0.75em; }
.hash span { display: inline-block; }
.text, td { white-space: pre-wrap; tab-size: 2; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; line-height: 1.25; }
th, td { padding: 0.22em 0; border-bottom: 0.08em solid ${palette.ruleOnLight}; text-align: left; vertical-align: top; }
th { width: 9.5em; padding-right: 0.6em; color: ${palette.secondaryOnLight}; font-weight: 400; }
.picture, .logo { position: relative; }
.frame img { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: contain; object-position: left top; }
.per-page-1 img, .per-page-2:not(.with-tables) img { object-position: top; }

.cover, .plan { display: flex; flex-direction: column; gap: 1.2em; }
.cover { gap: 2em; }
.cover .logo { flex: 0 1 16em; width: 20em; }
.cover .logo img { max-height: 8em; }
.cover .band { flex: none; padding: 3em; border-bottom: 0.5em solid ${palette.orange};
  background: ${palette.navy}; color: ${palette.white}; }
.cover h1 { font-size: 2.8em; line-height: 1.2; }
.long-title h1 { font-size: 1.9em; }
.cover .band p { margin-top: 0.4em; color: ${palette.sky}; font-size: 1.6em; }
.cover table, .cover .text { font-size: 1.2em; }
.cover th, .cover td { padding-block: 0.5em; }
.plan svg { flex: 0 1 auto; width: 100%; }
.notes section { margin-bottom: 1.4em; }
.notes h2 { margin-bottom: 0.4em; }

.photos { display: grid; gap: 1.6em 2em; grid-template: minmax(0, 1fr) / minmax(0, 1fr); }
.photos section, .evidence { display: flex; flex-direction: column; gap: 0.6em; }
.picture { flex: 0 1 auto; width: 100%; }
.per-page-2, .per-page-4 { grid-template-rows: repeat(2, minmax(0, 1fr)); }
.per-page-2.with-tables .evidence { flex-direction: row; gap: 1.4em; }
.per-page-2.with-tables .picture { flex: none; width: 55%; max-height: 100%; }
.per-page-2 table { flex: 1; align-self: flex-start; font-size: 0.85em; }
.per-page-4 { grid-template-columns: repeat(2, minmax(0, 1fr)); font-size: 0.9em; }
.per-page-4 table { font-size: 0.85em; }
.per-page-2 .dense table, .per-page-4 .dense table { font-size: 0.7em; }
.per-page-2 th, .per-page-4 th { width: 7.4em; }
`;
