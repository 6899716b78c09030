import { getUtcOffsetMin } from '@/phone/timeZone';

jest.mock('expo-sqlite', () => {
  const database = new (jest.requireActual('node-sqlite3-wasm').Database)();
  return { openDatabaseSync: () => ({ getFirstSync: (sql) => database.get(sql) }) };
});

test('the UTC offset is the system’s, in minutes east of Greenwich', () => {
  expect(getUtcOffsetMin()).toBe(-new Date().getTimezoneOffset());
});
