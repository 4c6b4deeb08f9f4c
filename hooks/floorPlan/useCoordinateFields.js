import { useState } from 'react';
import { parseRectangleFields } from '../../utils/boothSchemas';
import { getRectangleKey, RECTANGLE_FIELDS } from '../../utils/planGeometry';

function formatFields(values) {
  return Object.fromEntries(
    RECTANGLE_FIELDS.map((name) => [name, name in values ? String(Math.floor(values[name])) : '']),
  );
}

/**
 * The texts of a booth's X, Y, W and H fields. Each valid change calls `onChange(rectangle, name)`
 * at once. An unplaced booth has no `rectangle` and starts with `defaultSize`.
 */
export default function useCoordinateFields({ rectangle, defaultSize, planSize, onChange }) {
  const [input, setInput] = useState(null);

  // A drag or an undo replaces what was typed.
  if (input && input.rectangleKey !== getRectangleKey(rectangle)) setInput(null);

  const fields = input?.fields ?? formatFields(rectangle ?? defaultSize);

  function setField(name, text) {
    const nextFields = { ...fields, [name]: text };
    const { values, error } = parseRectangleFields(nextFields, planSize);
    setInput({ fields: nextFields, error, rectangleKey: getRectangleKey(values ?? rectangle) });
    if (values) onChange(values, name);
  }

  return { fields, error: input?.error, setField };
}
