import { Platform, Vibration } from 'react-native';

import { loopVibration } from './vibration';

test('loopVibration sends a pattern that ends after its duration', () => {
  const vibrateSpy = jest.spyOn(Vibration, 'vibrate');

  loopVibration(4800);

  const expectedPattern =
    Platform.OS === 'android' ? [0, 400, 200, 400, 1400, 400, 200, 400, 1400] : [0, 600, 1800, 600, 1800];
  expect(vibrateSpy.mock.calls).toEqual([[expectedPattern]]);
});
