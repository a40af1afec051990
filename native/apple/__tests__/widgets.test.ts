import { requireNativeModule } from 'expo';
import { createAppleWidgets } from '../widgets';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

test('a snapshot is written as one JSON string', async () => {
  const publishSnapshot = jest.fn().mockResolvedValue();
  requireNativeModule.mockReturnValue({ publishSnapshot });

  await createAppleWidgets().publishSnapshot({ medications: [{ doseText: '0.25 mg' }] });

  expect(publishSnapshot).toHaveBeenCalledWith('{"medications":[{"doseText":"0.25 mg"}]}');
});

test('a failed write rejects', async () => {
  const publishSnapshot = jest.fn().mockRejectedValue(new Error('disk full'));
  requireNativeModule.mockReturnValue({ publishSnapshot });

  await expect(createAppleWidgets().publishSnapshot({})).rejects.toThrow('disk full');
});
