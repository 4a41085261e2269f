/** Friday, 1:41 PM in Kansas City. Every Jest test starts at this time, with fake timers. */
export const TEST_TIME = Date.parse('2027-05-14T18:41:00Z');
