import { configure } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

const FRAME_DURATION_MS = 17;

configure({ asyncUtilTimeout: 15_000 });

// Reanimated releases unmounted views on the next frame, which must precede the teardown.
afterAll(() => setTimeout(FRAME_DURATION_MS));
