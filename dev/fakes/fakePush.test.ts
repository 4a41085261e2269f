import { createFakePush } from './fakePush';

it('logs each call', async () => {
  const log = jest.fn();
  const push = createFakePush(log);

  await push.schedule('frost', new Date(0), 'Frost tonight');
  await push.cancel('frost');

  expect(log.mock.calls.flat()).toEqual([
    'schedule id=frost at=1970-01-01T00:00:00.000Z text=Frost tonight',
    'cancel id=frost',
  ]);
});
