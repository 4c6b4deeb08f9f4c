// A shape is what the plan draws for a booth:
// `{ id, x, y, w, h, code, name, appearance, visitNumber? }`, where `appearance` is 'normal',
// 'dimmed', 'favorite' or 'selected', and in a block's preview 'matched' or 'vacant'.

import { formatEmployerNames, getPlacedBooths } from './planBooths';
import { getInitials } from './text';

const MIN_FONT_SIZE = 7;
const MAX_FONT_SIZE = 14;
export const NAME_FONT_SIZE = 10;
const CODE_FILL_RATIO = 0.74;
const NAME_PADDING = 2;
// Average glyph widths of Inter as a fraction of the font size. SVG text cannot be measured first.
const CODE_GLYPH_WIDTH = 0.7;
const NAME_GLYPH_WIDTH = 0.6;
const MIN_NAME_LENGTH = 10;
const MIN_HEIGHT_FOR_NAME = 40;

function createBoothShape(booth, appearance) {
  const name = formatEmployerNames(booth);
  const code = booth.code || getInitials(name);
  return { id: booth.id, ...booth.rectangle, code, name, appearance };
}

/** `getAppearance(booth)` chooses the appearance of each placed booth. */
export function createBoothShapes(booths, getAppearance = () => 'normal') {
  return getPlacedBooths(booths).map((booth) => createBoothShape(booth, getAppearance(booth)));
}

/** Returns the shapes of a student's plan. A shared booth carries its earliest visit number. */
export function createVisitShapes(
  booths,
  { selectedBooth, favoriteIds, isFavoritesOnly, visitNumbersByEmployerId },
) {
  function getAppearance(booth) {
    if (booth === selectedBooth) return 'selected';
    if (booth.employers.some(({ id }) => favoriteIds.has(id))) return 'favorite';
    return isFavoritesOnly ? 'dimmed' : 'normal';
  }

  return getPlacedBooths(booths).map((booth) => {
    const visitNumbers = booth.employers.flatMap(
      ({ id }) => visitNumbersByEmployerId.get(id) ?? [],
    );
    return {
      ...createBoothShape(booth, getAppearance(booth)),
      visitNumber: visitNumbers.length > 0 ? Math.min(...visitNumbers) : undefined,
    };
  });
}

function truncateText(text, maxLength) {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const visibleText = characters.slice(0, maxLength - 1).join('');
  return `${visibleText.trimEnd()}…`;
}

/**
 * Returns `{ fontSize, name }` for a booth of `w` by `h` points, or null if its code would be
 * illegible. `name` is shortened to fit, and null if there is no room for a second line.
 */
export function fitBoothLabel({ code, name, w, h }) {
  const fittedSize = Math.min(h, w / (code.length * CODE_GLYPH_WIDTH));
  const fontSize = Math.min(MAX_FONT_SIZE, CODE_FILL_RATIO * fittedSize);
  if (fontSize < MIN_FONT_SIZE) return null;

  const nameLength = Math.floor((w - 2 * NAME_PADDING) / (NAME_FONT_SIZE * NAME_GLYPH_WIDTH));
  const hasName = h >= MIN_HEIGHT_FOR_NAME && nameLength >= MIN_NAME_LENGTH;
  return { fontSize, name: hasName ? truncateText(name, nameLength) : null };
}
