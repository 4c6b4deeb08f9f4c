import { ROUTES } from '../constants/routes';

export default {
  prefixes: ['fairday://'],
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
