import { configure } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

const FRAME_DURATION_MS = 17;

// Each file's clock runs from noon, two days after the fixtures, so no test depends on the real date.
const clockOffsetMs = Date.parse('2027-01-10T12:00:00Z') - Date.now();
const RealDate = Date;
const getNowMs = () => RealDate.now() + clockOffsetMs;
globalThis.Date = new Proxy(RealDate, {
  construct: (target, args) => Reflect.construct(target, args.length > 0 ? args : [getNowMs()]),
  get: (target, key) => (key === 'now' ? getNowMs : Reflect.get(target, key)),
});

configure({ asyncUtilTimeout: 15_000 });

// Reanimated releases unmounted views on the next frame, which must precede the teardown.
afterAll(() => setTimeout(FRAME_DURATION_MS));
