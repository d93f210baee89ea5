import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { Dimensions } from 'react-native';

import { TEXT_VARIANTS } from '../../src/styles/typography';
import { buildRandomShoe, buildShoeEntry } from '../builders/recordBuilders';
import { advanceTime, launchApp, openTab } from './appDriver';

function setFontScale(fontScale: number) {
  const window = { ...Dimensions.get('window'), fontScale };
  act(() => Dimensions.set({ window, screen: window }));
}

it('changes Today to Yesterday at midnight on an open list', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 30));
  await launchApp([buildShoeEntry(buildRandomShoe('abc', 10), { createdAt: Date.now() })]);
  await openTab('Shoe');

  await advanceTime(millisecondsInMinute);

  expect(screen.getByText(/yesterday/i)).toBeOnTheScreen();
});

it('follows a change of the system text size on an open screen', async () => {
  setFontScale(1);
  await launchApp();

  setFontScale(1.25);

  expect(screen.getByText('Start drill')).toHaveStyle({ fontSize: TEXT_VARIANTS.smallBold.fontSize * 1.25 });
});
