import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test.each([
  ['+2.96조', '조'],
  ['₩38,250', '₩'],
])('the mono figure %s sets %s in Pretendard', (figure, unit) => {
  render(<Text mono>{figure}</Text>);
  expect(screen.getByText(unit)).toHaveStyle({ fontFamily: 'Pretendard-Regular' });
  expect(screen.getByText(figure)).toHaveStyle({ fontFamily: 'JetBrainsMono-Regular' });
});
