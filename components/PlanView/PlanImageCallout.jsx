import { useTranslation } from 'react-i18next';
import { Callout } from '../common';

/** Offers a retry when `planImage`, the result of usePlanImage, has failed. */
export default function PlanImageCallout({ planImage: { hasFailed, reloadImage } }) {
  const { t } = useTranslation('floorPlan');

  if (!hasFailed) return null;

  const retryAction = { label: t('common:tryAgain'), onPress: reloadImage };
  return (
    <Callout tone="warning" icon="image-outline" title={t('imageFailed')} action={retryAction} />
  );
}
