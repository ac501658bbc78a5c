import { screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

export const CODE_PATTERN = /^[A-Z\d]{4}-[A-Z\d]{4}$/;

const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

/** Lasts until the end of the test. */
export function setDeviceClockOffset(minuteCount) {
  Date.now = () => getRealTime() + minutesToMilliseconds(minuteCount);
}

export async function findCode() {
  return (await screen.findByText(CODE_PATTERN)).props.children;
}
