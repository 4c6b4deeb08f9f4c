import { useWindowDimensions } from 'react-native';
import { EmployerLogo } from '../common';

const MIN_SCALED_WINDOW_WIDTH = 350;

/** A schedule row's logo. On a narrow screen or with large text, the name gets its width instead. */
export default function ScheduleLogo({ employer }) {
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale < MIN_SCALED_WINDOW_WIDTH) return null;
  return <EmployerLogo name={employer.name} logoUrl={employer.logoUrl} size={40} />;
}
