import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useCatalogue } from '@store/catalogue';
import { useLibrary } from '@store/library';
import { placePlaylistItem } from '@store/writes';
import { anItem } from '../../../../domain/test/builders';
import { PlaylistScreen } from './PlaylistScreen';

jest.mock('@store/writes');
// Metro gives phones the package's "react-native" entry, which Jest does not look for.
jest.mock('react-native-draggable-flatlist', () => require('react-native-draggable-flatlist/src'));

test('on a phone, a move in a filtered list goes by the whole order', async () => {
  jest.useFakeTimers();
  const items = ['Alder', 'Birch rain', 'Cedar', 'Dawn rain'].map((title) => anItem({ title }));
  const playlist = { id: 'p', name: 'Evening', items: items.map(({ id }) => ({ contentId: id })) };
  useCatalogue.setState({
    status: 'ready',
    contentById: new Map(items.map((item) => [item.id, item])),
  });
  useLibrary.setState({ status: 'ready', playlists: [playlist] });
  await renderAsync(<PlaylistScreen route={{ params: { id: 'p' } }} />);
  const handles = () => screen.queryAllByTestId('drag-handle', { includeHiddenElements: true });
  expect(handles()).toHaveLength(4);

  fireEvent.changeText(screen.getByLabelText('Filter this playlist'), 'rain');
  expect(handles()).toHaveLength(0);
  fireEvent.press(screen.getByLabelText('Options for Birch rain'));
  fireEvent.press(screen.getByLabelText('Move down'));
  expect(placePlaylistItem.mock.calls).toEqual([['p', items[1].id, items[2].id]]);
});
