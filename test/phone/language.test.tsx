import { t } from '@core/language';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openPath } from '@/navigation/openPath';
import { formatDayWith } from '@/services/format';
import { launch, press, settle } from './launch';
import { startStandIn } from './standIn';

test('with only Hermes’s Intl, a choice of Portuguese rewords the open screens', async () => {
  expect(Intl.Locale).toBeUndefined();
  await launch(startStandIn('player').account, '/ranking');
  act(() => openPath('/settings'));
  await settle();
  fireEvent.press(screen.getByRole('radio', { name: 'Português' }));
  await settle();
  expect(screen.getByText('Idioma')).toBeVisible();

  await press('Voltar');
  expect(screen.getByRole('tab', { name: 'Quadras' })).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Ranking' })).toBeSelected();

  const strokes = (count: number) =>
    t('{count, plural, one {# stroke} other {# strokes}}', { count });
  expect([0, 1, 1200].map(strokes)).toEqual(['0 golpes', '1 golpe', '1.200 golpes']);
  expect(formatDayWith('2027-03-09', { dateStyle: 'long' })).toBe('9 de março de 2027');
});
