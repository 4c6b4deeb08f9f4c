import { number, object, string } from 'yup';
import i18n from '../localization/i18n';
import { hasBoothNumber } from './boothCodes';

const MAX_BLOCK_SIDE = 30;

const translateError = (key, values) => i18n.t(`boothEditor:errors.${key}`, values);

function defineInteger(min, message) {
  return number().typeError(message).required(message).integer(message).min(min, message);
}

/** Returns `{ values }`, or `{ error: { name, message } }` for one invalid field. */
function parseFields(schema, fields) {
  try {
    return { values: schema.validateSync(fields) };
  } catch ({ path, message }) {
    return { error: { name: path, message } };
  }
}

/** Parses the typed `{ x, y, w, h }` of a booth. See parseFields for the result. */
export function parseRectangleFields(fields, planSize) {
  const definePosition = (sizeName, limit, messageKey) =>
    defineInteger(0, translateError('position')).test(
      'inside-plan',
      translateError(messageKey, { limit }),
      (position, { parent }) => position + (parent[sizeName] || 0) <= limit,
    );
  const schema = object({
    x: definePosition('w', planSize.width, 'tooFarRight'),
    y: definePosition('h', planSize.height, 'tooFarDown'),
    w: defineInteger(1, translateError('size')),
    h: defineInteger(1, translateError('size')),
  });
  return parseFields(schema, fields);
}

/** Parses the typed settings of a block. See parseFields for the result. */
export function parseBlockFields(fields) {
  const countMessage = translateError('count', { max: MAX_BLOCK_SIDE });
  const count = defineInteger(1, countMessage).max(MAX_BLOCK_SIDE, countMessage);
  const schema = object({
    firstCode: string().trim().test('has-number', translateError('firstCode'), hasBoothNumber),
    rowCount: count,
    columnCount: count,
  });
  return parseFields(schema, fields);
}
