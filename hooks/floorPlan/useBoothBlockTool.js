import { useState } from 'react';
import {
  computeBlockCells,
  createBlockShapes,
  matchBlockCells,
  suggestFirstCode,
} from '../../utils/boothBlock';
import { parseBlockFields } from '../../utils/boothSchemas';
import { createBoothShapes } from '../../utils/boothShapes';
import { countPlacements, getTypicalBoothSize, groupBooths } from '../../utils/planBooths';
import { centerRectangle, clampRectangle } from '../../utils/planGeometry';
import useServices from '../common/useServices';

const DEFAULT_FIELDS = {
  rowCount: '2',
  columnCount: '10',
  startCorner: 'topLeft',
  direction: 'rows',
};

/** The editor's "Block of booths" mode. `draft` is the result of useBoothDraft. */
export default function useBoothBlockTool({ draft, planSize }) {
  const { haptics } = useServices();
  const { employers, booths } = draft;
  const [enteredFields, setEnteredFields] = useState(DEFAULT_FIELDS);
  const [rectangle, setRectangle] = useState(null);
  const [previousBlock, setPreviousBlock] = useState(null);

  const firstCode = enteredFields.firstCode ?? suggestFirstCode(booths, previousBlock);
  const fields = { ...enteredFields, firstCode };
  const { values, error } = parseBlockFields(fields);
  const block = values && rectangle && { ...values, rectangle };
  const cells = block ? computeBlockCells(block) : [];
  const matches = block ? matchBlockCells(cells, employers) : [];
  const matchedEmployers = matches.map((match) => match.employer);

  // A hall repeats its blocks, so a new one starts with the booth size of the previous one.
  function getNewBlockSize() {
    const cellSize = previousBlock
      ? {
          w: previousBlock.rectangle.w / previousBlock.columnCount,
          h: previousBlock.rectangle.h / previousBlock.rowCount,
        }
      : getTypicalBoothSize(booths, planSize);
    return { w: cellSize.w * values.columnCount, h: cellSize.h * values.rowCount };
  }

  function centerBlock(point) {
    if (error) return;
    setRectangle(clampRectangle(centerRectangle(rectangle ?? getNewBlockSize(), point), planSize));
  }

  function placeBlock() {
    haptics.playSuccess();
    const entries = matches.map((match) => [match.employer.id, match.rectangle]);
    draft.addEdit({
      rectanglesByEmployerId: Object.fromEntries(entries),
      blockInput: { fields, rectangle },
    });
    setPreviousBlock(block);
    setEnteredFields({ ...fields, firstCode: undefined });
    setRectangle(null);
  }

  const getAppearance = (booth) =>
    matchedEmployers.includes(booth.employers[0]) ? 'dimmed' : 'normal';

  return {
    fields,
    error,
    preview: block && {
      firstCode: cells[0].code,
      lastCode: cells.at(-1).code,
      matchCount: matches.length,
      moveCount: countPlacements(groupBooths(matchedEmployers, planSize)).placedCount,
    },
    setField: (name, value) => setEnteredFields({ ...enteredFields, [name]: value }),
    placeBlock,
    restoreBlock(blockInput) {
      setEnteredFields(blockInput.fields);
      setRectangle(blockInput.rectangle);
    },
    planProps: {
      shapes: [...createBoothShapes(booths, getAppearance), ...createBlockShapes(cells, matches)],
      editedRectangle: rectangle,
      onEditRectangle: setRectangle,
      onTap: centerBlock,
    },
  };
}
