import { useTranslation } from 'react-i18next';
import useIsKeyboardVisible from '../../hooks/common/useIsKeyboardVisible';
import useBoothEditor from '../../hooks/useBoothEditor';
import { ConfirmDialog, IconButton, ScreenLayout, SegmentedControl } from '../common';
import PlanPanel from '../PlanView/PlanPanel';
import PlanStack from '../PlanView/PlanStack';
import PlanView from '../PlanView/PlanView';
import BlockPanel from './BlockPanel';
import BoothChooser from './BoothChooser';
import SaveFooter from './SaveFooter';
import SingleBoothPanel from './SingleBoothPanel';

const MODES = ['single', 'block'];

/** The whole screen, for a loaded `fair` that has a plan and `employers`. */
export default function BoothEditor({ fair, employers, planSize, initialEmployerId }) {
  const { t } = useTranslation('boothEditor');
  const editor = useBoothEditor({ fairId: fair.id, employers, planSize, initialEmployerId });
  const { draft, counts, mode } = editor;
  // Above a keyboard there is room only for the plan and the fields.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <ScreenLayout
      title={t('title')}
      subtitle={t('subtitle', counts)}
      headerAction={
        <IconButton
          icon="arrow-undo-outline"
          label={t('undo')}
          disabled={!draft.canUndo}
          onPress={editor.undoEdit}
        />
      }
      footer={!isKeyboardVisible && <SaveFooter draft={draft} />}
    >
      <PlanStack>
        {!isKeyboardVisible && (
          <SegmentedControl
            label={t('mode.label')}
            options={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
            value={mode}
            onChange={editor.setMode}
          />
        )}
        <PlanView
          floorPlanUrl={fair.floorPlanUrl}
          planSize={planSize}
          booths={draft.booths}
          hasToolbar={!isKeyboardVisible}
          toolbarAction={
            <BoothChooser
              booths={draft.booths}
              unplacedCount={counts.unplacedCount}
              onSelectEmployer={editor.selectEmployer}
            />
          }
          {...editor.planProps}
        />
        <PlanPanel>
          {mode === 'single' ? (
            <SingleBoothPanel tool={editor.singleTool} planSize={planSize} />
          ) : (
            <BlockPanel tool={editor.blockTool} />
          )}
        </PlanPanel>
      </PlanStack>
      <ConfirmDialog {...editor.discardDialogProps} />
    </ScreenLayout>
  );
}
