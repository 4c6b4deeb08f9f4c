import useIsNarrowScreen from '../../hooks/common/useIsNarrowScreen';
import { EmployerLogo } from '../common';

/** A schedule row's logo. On a narrow screen, the name gets its width instead. */
export default function ScheduleLogo({ employer }) {
  const isNarrowScreen = useIsNarrowScreen();

  if (isNarrowScreen) return null;
  return <EmployerLogo name={employer.name} logoUrl={employer.logoUrl} size={40} />;
}
