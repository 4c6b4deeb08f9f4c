import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateBooths } from '../../services/api/floorPlan.service';
import { queryKeys } from '../../services/api/queryKeys';
import { showToast } from '../../services/toast';
import { appendEdit, applyBoothChanges, computeBoothChanges } from '../../utils/boothEdits';
import { groupBooths } from '../../utils/planBooths';
import useAccount from '../account/useAccount';
import useApiMutation from '../common/useApiMutation';
import useServices from '../common/useServices';

/** Holds the editor's unsaved edits over the directory, which may be refetched underneath them. */
export default function useBoothDraft({ fairId, savedEmployers, planSize }) {
  const { t } = useTranslation('boothEditor');
  const { queryClient } = useServices();
  const { ownerId } = useAccount();
  const [edits, setEdits] = useState([]);
  const changes = useMemo(
    () => computeBoothChanges(savedEmployers, edits),
    [savedEmployers, edits],
  );
  const employers = useMemo(
    () => applyBoothChanges(savedEmployers, changes),
    [savedEmployers, changes],
  );
  const booths = useMemo(() => groupBooths(employers, planSize), [employers, planSize]);

  const saveMutation = useApiMutation(updateBooths, {
    invalidatedKeys: [queryKeys.directory(fairId), queryKeys.report(ownerId, fairId)],
    showsErrorInline: true,
    onSuccess(_, { booths: savedChanges, savedEdits }) {
      queryClient.setQueryData(queryKeys.directory(fairId), (directory) =>
        applyBoothChanges(directory, savedChanges),
      );
      // An edit made while the request was in flight stays unsaved.
      setEdits((currentEdits) => currentEdits.filter((edit) => !savedEdits.includes(edit)));
      showToast({ title: t('saved') });
    },
  });

  return {
    employers,
    booths,
    hasChanges: changes.length > 0,
    canUndo: edits.length > 0 && !saveMutation.isPending,
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
    saveChanges: () => saveMutation.mutate({ fairId, booths: changes, savedEdits: edits }),
    addEdit: (edit) => setEdits((currentEdits) => appendEdit(currentEdits, edit)),

    /** Returns the edit that was undone. */
    undoEdit() {
      setEdits(edits.slice(0, -1));
      return edits.at(-1);
    },
  };
}
