/** The screen reader actions of an adjustable control. */
export const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
