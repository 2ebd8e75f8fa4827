import { render, screen } from '@testing-library/react-native';

import { LetterText } from './LetterText';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));

test.each([
  ['<p><strong>word</strong></p>', 'Inter_700Bold'],
  ['<p><em>word</em></p>', 'Inter_400Regular_Italic'],
  ['<p><strong><em>word</em></strong></p>', 'Inter_700Bold_Italic'],
])('%s is set in %s', (html, fontFamily) => {
  render(<LetterText html={html} />);

  expect(screen.getByText('word')).toHaveStyle({ fontFamily });
});

test('the items of an ordered list are numbered', () => {
  render(<LetterText html="<ol><li><p>SQL</p></li><li><p>R&amp;D</p></li></ol>" />);

  expect(screen.root).toHaveTextContent('1.SQL2.R&D');
});
