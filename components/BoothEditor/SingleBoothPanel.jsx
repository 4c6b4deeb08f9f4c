import { useTranslation } from 'react-i18next';
import { formatEmployerNames } from '../../utils/planBooths';
import { joinDetails } from '../../utils/text';
import { EmployerLogo, IconButton, ListRow } from '../common';
import CoordinateFields from './CoordinateFields';

/** `tool` is the result of useSingleBoothTool. */
export default function SingleBoothPanel({ tool, planSize }) {
  const { t } = useTranslation('boothEditor');
  const { booth, newBoothSize, skipBooth, removeBooth, setTypedRectangle } = tool;

  if (!booth) {
    return (
      <ListRow
        icon="checkmark"
        tone="success"
        title={t('allPlaced')}
        subtitle={t('single.selectHint')}
      />
    );
  }

  const [{ name, logoUrl }] = booth.employers;
  const action = booth.rectangle
    ? { icon: 'trash-outline', label: t('single.remove'), onPress: removeBooth }
    : { icon: 'play-skip-forward-outline', label: t('single.skip'), onPress: skipBooth };

  // A title of one line keeps the plan still while the counselor taps through the booths.
  return (
    <>
      <ListRow
        title={joinDetails([booth.code, formatEmployerNames(booth)])}
        titleLineCount={1}
        subtitle={t(booth.rectangle ? 'single.moveHint' : 'single.placeHint')}
        leading={<EmployerLogo name={name} logoUrl={logoUrl} size={40} />}
        action={action.onPress && <IconButton isPlain color="onSurfaceVariant" {...action} />}
      />
      <CoordinateFields
        key={booth.id}
        rectangle={booth.rectangle}
        defaultSize={newBoothSize}
        planSize={planSize}
        onChange={setTypedRectangle}
      />
    </>
  );
}
