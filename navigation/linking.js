import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import { ROUTES } from '../constants/routes';
import i18n from '../localization/i18n';
import { showToast } from '../services/toast';
import { isUuid } from '../utils/uuid';

const ID_PARAM_NAMES = ['fairId', 'employerId'];

/** Query parameters become route params, so only well-formed ids are kept. */
function normalizePath(path) {
  const [pathname, query = ''] = path.split('#')[0].split('?');
  const idParameters = query.split('&').filter((parameter) => {
    const [, name, value] = /^(\w+)=(.*)$/.exec(parameter) ?? [];
    return ID_PARAM_NAMES.includes(name) && isUuid(value);
  });
  return [pathname.toLowerCase(), idParameters.join('&')].filter(Boolean).join('?');
}

/** Screens put a link's ids into API paths, where one such as `..%2Fme` would name another path. */
function getValidatedState(path, config) {
  const state = getStateFromPath(normalizePath(path), config);
  if (state?.routes.every(({ params = {} }) => Object.values(params).every(isUuid))) return state;

  if (path.includes('fairs/')) {
    const [title, body] = [i18n.t('inbox:invalidLink.title'), i18n.t('inbox:invalidLink.body')];
    showToast({ tone: 'error', title, body });
  }
  return undefined;
}

export default {
  prefixes: ['fairday://'],
  // React Navigation's default gives up after 150 ms, which loses the link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: getValidatedState,
  config: {
    // Puts the home screen under a linked screen, so that its back button has a destination.
    initialRouteName: ROUTES.home,
    screens: {
      [ROUTES.home]: '',
      [ROUTES.profile]: 'profile',
      [ROUTES.employerDetail]: 'fairs/:fairId/employers/:employerId',
      [ROUTES.bookTime]: 'fairs/:fairId/employers/:employerId/book',
      [ROUTES.fairHome]: {
        path: 'fairs/:fairId',
        screens: {
          [ROUTES.employerList]: '',
          [ROUTES.floorPlan]: 'floor-plan',
          [ROUTES.myDay]: 'my-day',
          [ROUTES.tips]: 'tips',
          [ROUTES.notes]: 'notes',
        },
      },
    },
  },
};
