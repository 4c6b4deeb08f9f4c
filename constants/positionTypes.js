export const POSITION_TYPES = ['fulltime', 'internship', 'coop', 'parttime'];
