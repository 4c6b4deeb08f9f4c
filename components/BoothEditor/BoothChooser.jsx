import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlacedBooths, getUnplacedBooths } from '../../utils/planBooths';
import { Button } from '../common';
import BoothListSheet from '../PlanView/BoothListSheet';

/** A button with the number of booths left to place. It opens the list, unplaced booths first. */
export default function BoothChooser({ booths, unplacedCount, onSelectEmployer }) {
  const { t } = useTranslation('boothEditor');
  const [isOpen, setIsOpen] = useState(false);
  const hasUnplaced = unplacedCount > 0;

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        tone={hasUnplaced ? 'warning' : undefined}
        icon="list-outline"
        label={hasUnplaced ? t('unplacedCount', { count: unplacedCount }) : t('booths')}
        onPress={() => setIsOpen(true)}
      />
      <BoothListSheet
        visible={isOpen}
        title={t('booths')}
        booths={[...getUnplacedBooths(booths), ...getPlacedBooths(booths)]}
        getDetail={(_, booth) => !booth.rectangle && t('unplacedTitle')}
        onSelectEmployer={onSelectEmployer}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
