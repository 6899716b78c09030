import { createStampQueue } from '@/services/stamping/stampQueue';
import { waitForDuration } from '@/utils/scheduling';

const JOB_DURATION_MS = 100;

let startedPhotoIds;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  startedPhotoIds = [];
  queue = createStampQueue(async (photoId) => {
    startedPhotoIds.push(photoId);
    await waitForDuration(JOB_DURATION_MS);
  });
});

test('renders one photo at a time', async () => {
  queue.enqueuePhoto('a');
  queue.enqueuePhoto('b');

  await jest.advanceTimersByTimeAsync(JOB_DURATION_MS / 2);

  expect(startedPhotoIds).toEqual(['a']);
});

test('waits until 1.5 s after the last shutter press', async () => {
  queue.deferRendering();
  queue.enqueuePhoto('a');
  await jest.advanceTimersByTimeAsync(1000);
  queue.deferRendering();

  await jest.advanceTimersByTimeAsync(1400);
  expect(startedPhotoIds).toEqual([]);
  await jest.advanceTimersByTimeAsync(200);
  expect(startedPhotoIds).toEqual(['a']);
});

test('a photo that waits for its lookups does not block the next', async () => {
  queue.enqueueCapture('a', waitForDuration(4000));
  queue.enqueuePhoto('b');

  await jest.runAllTimersAsync();

  expect(startedPhotoIds).toEqual(['b', 'a']);
});

test('a new photo goes ahead of waiting re-stamps', async () => {
  queue.enqueuePhoto('a');
  queue.enqueuePhoto('b');
  queue.enqueueCapture('c', Promise.resolve());

  await jest.runAllTimersAsync();

  expect(startedPhotoIds).toEqual(['a', 'c', 'b']);
});

test('merges requests for a photo whose job has not started', async () => {
  queue.enqueuePhoto('a');
  queue.enqueuePhoto('a');

  await jest.runAllTimersAsync();

  expect(startedPhotoIds).toEqual(['a']);
});

test('runs again for a request that arrives during the job', async () => {
  queue.enqueuePhoto('a');
  await jest.advanceTimersByTimeAsync(JOB_DURATION_MS / 2);

  queue.enqueuePhoto('a');
  await jest.runAllTimersAsync();

  expect(startedPhotoIds).toEqual(['a', 'a']);
});
