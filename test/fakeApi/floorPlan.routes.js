import { Refusal, requireRecord } from './refusals';

export default {
  'PUT /fairs/:fairId/floor-plan': ({ database, params, requireUser }) => {
    requireUser('counselor');
    const fair = requireRecord(database.findFair(params.fairId));
    const floorPlanUrl = `/images/plan-${Date.now()}.webp`;
    return [200, Object.assign(fair, { floorPlanUrl, planWidth: 1000, planHeight: 1000 })];
  },
  'PUT /fairs/:fairId/booths': ({ database, params, body, requireUser }) => {
    requireUser('counselor');
    if (body.some(({ employerId }) => !database.findEmployer(params.fairId, employerId))) {
      throw new Refusal(404, 'employer_not_listed');
    }
    const booths = body.map(({ employerId, ...values }) => {
      const employer = Object.assign(database.findEmployer(params.fairId, employerId), values);
      const { boothCode, x, y, w, h, bookingEnabled } = employer;
      return { employerId, boothCode, x, y, w, h, bookingEnabled };
    });
    return [200, booths];
  },
};
