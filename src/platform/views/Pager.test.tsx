import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Pager } from './Pager';

it('reports the index of the selected page', () => {
  const onIndexChange = jest.fn();
  render(
    <Pager initialIndex={0} onIndexChange={onIndexChange}>
      <Text key="first">First</Text>
      <Text key="second">Second</Text>
    </Pager>,
  );
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });
  expect(onIndexChange).toHaveBeenCalledWith(1);
});
