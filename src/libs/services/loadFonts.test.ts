import { loadAsync } from 'expo-font';

import { loadFonts } from './loadFonts';

jest.mock('expo-font');

test('registers the three font families', async () => {
  jest.mocked(loadAsync).mockResolvedValue();

  await loadFonts();

  expect(loadAsync).toHaveBeenCalledWith({
    BricolageGrotesque_600SemiBold: expect.anything(),
    Figtree_400Regular: expect.anything(),
    Figtree_600SemiBold: expect.anything(),
  });
});

test('logs a loading failure and resolves', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const error = new Error('Invalid font file');
  jest.mocked(loadAsync).mockRejectedValue(error);

  await loadFonts();

  expect(warn).toHaveBeenCalledWith(error);
});
