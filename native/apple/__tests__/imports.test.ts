import { requireNativeModule } from 'expo';
import '../billing';
import '../watchLink';
import '../widgets';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

test('importing the adapters looks up no native module, which would throw on Android', () => {
  expect(requireNativeModule).not.toHaveBeenCalled();
});
