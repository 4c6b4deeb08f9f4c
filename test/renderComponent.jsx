import { fireEvent, render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { lightTheme } from '../constants/theme';
import { ServicesContext } from '../hooks/common/useServices';
import '../localization/i18n';
import { createFakeApi } from './api.fake';
import { createFakeDevice } from './device.fake';
import { advanceTime } from './interactions';

/** Renders one common component with the theme and a fake device, without the rest of the app. */
export default async function renderComponent(element) {
  const device = createFakeDevice(createFakeApi());

  function Providers({ children }) {
    return (
      <ServicesContext value={device}>
        <PaperProvider theme={lightTheme}>{children}</PaperProvider>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  await advanceTime(0);
  return { device };
}

export function fireLayout(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}
