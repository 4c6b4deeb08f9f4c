import { requireManagedFair } from './counselor.routes';
import { importSpreadsheet } from './employerImport';
import { Refusal, requireRecord } from './refusals';

const BLANK_FIELDS = { boothCode: '', description: '', industries: [], positionTypes: [] };

function getEmployerRecords(database) {
  return [...Object.values(database.directoriesByFairId).flat(), ...database.withdrawnEmployers];
}

function getSchoolEmployers(database) {
  const entries = getEmployerRecords(database).map((employer) => [employer.id, employer]);
  return [...new Map(entries).values()];
}

function addFairEmployer(database, fair, { employerId, ...fields }) {
  const storedEmployer = getSchoolEmployers(database).find(
    ({ id, name }) => id === employerId || name === fields.name,
  );
  if (database.findEmployer(fair.id, storedEmployer?.id)) {
    const code = 'employer_already_listed';
    throw new Refusal(409, code, { name: [{ code }] });
  }
  const baseFields = storedEmployer ? { ...storedEmployer, boothCode: '' } : BLANK_FIELDS;
  return database.addEmployer(fair, { ...baseFields, ...fields });
}

function requireListedEmployer(request) {
  const fair = requireManagedFair(request);
  return requireRecord(request.database.findEmployer(fair.id, request.params.employerId));
}

export default {
  'GET /employers': ({ database, requireUser }) => {
    requireUser('counselor');
    return [200, getSchoolEmployers(database)];
  },
  'PUT /employers/:employerId/logo': ({ database, params, requireUser }) => {
    requireUser('counselor');
    const records = getEmployerRecords(database).filter(({ id }) => id === params.employerId);
    for (const employer of records) employer.logoUrl = `/images/${employer.id}.webp`;
    return [200, requireRecord(records[0])];
  },
  'POST /fairs/:fairId/employers': (request) => [
    201,
    addFairEmployer(request.database, requireManagedFair(request), request.body),
  ],
  'POST /fairs/:fairId/employers/import': (request) => [
    200,
    importSpreadsheet(request.database, requireManagedFair(request), request.body),
  ],
  'PATCH /fairs/:fairId/employers/:employerId': (request) => [
    200,
    Object.assign(requireListedEmployer(request), request.body),
  ],
  'DELETE /fairs/:fairId/employers/:employerId': (request) => {
    const { database, params } = request;
    const employer = requireListedEmployer(request);
    const directory = database.directoriesByFairId[params.fairId];
    directory.splice(directory.indexOf(employer), 1);
    database.withdrawnEmployers.push(employer);
    database.findFair(params.fairId).employerCount -= 1;
    return [204];
  },
};
