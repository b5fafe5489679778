import { yieldToEventLoop } from '../eventLoop';
import { coalesceCalls } from './coalesceCalls';

test('all calls made during a run cause one further run', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = coalesceCalls(task, jest.fn());
  task.mockImplementationOnce(async () => void [requestRun(), requestRun(), requestRun()]);
  requestRun();
  await yieldToEventLoop();
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run is reported and does not block the next', async () => {
  const task = jest.fn().mockRejectedValue(new Error('task failed'));
  const onError = jest.fn();
  const requestRun = coalesceCalls(task, onError);
  requestRun();
  await yieldToEventLoop();
  requestRun();
  await yieldToEventLoop();
  expect(onError).toHaveBeenCalledTimes(2);
});
