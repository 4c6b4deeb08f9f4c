import { requireRecord } from './refusals';

function isOwnFair(database, user, fair) {
  if (user.role === 'counselor') return fair.schoolId === user.schoolId;
  return database.findEmployer(fair.id, user.employerId) !== undefined;
}

export default {
  'GET /fairs': ({ database, query, requireUser }) => {
    if (query.scope !== 'mine') {
      return [200, database.fairs.filter((fair) => Date.parse(fair.endsAt) > Date.now())];
    }
    const user = requireUser();
    return [200, database.fairs.filter((fair) => isOwnFair(database, user, fair))];
  },
  'GET /fairs/:fairId': ({ database, params }) => [
    200,
    requireRecord(database.findFair(params.fairId)),
  ],
  'GET /fairs/:fairId/employers': ({ database, params }) => [
    200,
    requireRecord(database.directoriesByFairId[params.fairId]),
  ],
  'GET /fairs/:fairId/slots': ({ database, params, query }) => [
    200,
    database.slots
      .filter((slot) => slot.fairId === params.fairId && slot.employerId === query.employerId)
      .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt)),
  ],
  'GET /schools': ({ database }) => [200, database.schools],
  'GET /tips': ({ database }) => [200, database.tips],
};
