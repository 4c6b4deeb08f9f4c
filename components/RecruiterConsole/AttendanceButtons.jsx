import { useTranslation } from 'react-i18next';
import { getStudentName } from '../../utils/candidates';
import { Button, ButtonRow } from '../common';

/** `isPrimary` makes "Attended" the screen's filled button. `onPress` receives booking and state. */
export default function AttendanceButtons({ booking, isPrimary = false, disabled, onPress }) {
  const { t } = useTranslation('recruiter');

  const getButtonProps = (state) => ({
    isCompact: true,
    label: t(`common:bookingStates.${state}`),
    'aria-label': t(`attendance.${state}.label`, { name: getStudentName(booking) }),
    disabled,
    onPress: () => onPress(booking, state),
  });

  return (
    <ButtonRow>
      <Button variant="outlined" {...getButtonProps('noShow')} />
      <Button
        icon="checkmark"
        variant={isPrimary ? 'filled' : 'outlined'}
        {...getButtonProps('attended')}
      />
    </ButtonRow>
  );
}
