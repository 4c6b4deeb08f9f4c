import { useState } from 'react';
import { Keyboard } from 'react-native';
import { countPlacements } from '../utils/planBooths';
import useDiscardGuard from './common/useDiscardGuard';
import useBoothBlockTool from './floorPlan/useBoothBlockTool';
import useBoothDraft from './floorPlan/useBoothDraft';
import useSingleBoothTool from './floorPlan/useSingleBoothTool';

/** The state of the booth editor for a loaded fair with a plan. `mode` is 'single' or 'block'. */
export default function useBoothEditor({ fairId, employers, planSize, initialEmployerId }) {
  const draft = useBoothDraft({ fairId, savedEmployers: employers, planSize });
  const singleTool = useSingleBoothTool({ draft, planSize, initialEmployerId });
  const blockTool = useBoothBlockTool({ draft, planSize });
  const { discardDialogProps } = useDiscardGuard(draft.hasChanges);
  const [mode, setMode] = useState('single');
  const { planProps } = mode === 'single' ? singleTool : blockTool;

  return {
    draft,
    counts: countPlacements(draft.booths),
    mode,
    setMode,
    singleTool,
    blockTool,
    discardDialogProps,
    planProps: {
      ...planProps,
      onTap(point, tolerance) {
        Keyboard.dismiss();
        planProps.onTap(point, tolerance);
      },
    },

    selectEmployer(employerId) {
      setMode('single');
      singleTool.selectEmployer(employerId);
    },

    /** Also returns to the booth or block of the undone edit, so that it can be corrected. */
    undoEdit() {
      const { rectanglesByEmployerId, blockInput } = draft.undoEdit();
      setMode(blockInput ? 'block' : 'single');
      if (blockInput) blockTool.restoreBlock(blockInput);
      else singleTool.restoreSelection(Object.keys(rectanglesByEmployerId));
    },
  };
}
