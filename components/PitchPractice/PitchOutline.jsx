import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionTitle } from '../common';

const ICONS_BY_PART = {
  introduction: 'person-outline',
  achievement: 'construct-outline',
  request: 'flag-outline',
};

export default function PitchOutline() {
  const { t } = useTranslation('tips');

  return (
    <>
      <SectionTitle title={t('pitch.outlineTitle')} />
      <RowGroup>
        {Object.entries(ICONS_BY_PART).map(([part, icon]) => (
          <ListRow
            key={part}
            tone="brand"
            icon={icon}
            title={t(`pitch.outline.${part}.title`)}
            subtitle={t(`pitch.outline.${part}.body`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
