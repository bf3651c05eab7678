import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../theme';
import { EmailAddress } from './EmailAddress';

function renderAddress(email: string) {
  render(<EmailAddress email={email} />, { wrapper: ThemeProvider });
}

test('wraps the local part and the domain as separate units', () => {
  renderAddress('alexandria@example.com');

  expect(screen.getByText('alexandria')).toBeOnTheScreen();
  expect(screen.getByText(/^@example/)).toBeOnTheScreen();
});

test('allows a line break before each punctuation mark', () => {
  renderAddress('mary_ann.lee-park+work@example.com');

  expect(screen.getByText('mary\u200b_ann\u200b.lee\u200b-park\u200b+work')).toBeOnTheScreen();
});

test('gives a screen reader the unchanged address', () => {
  renderAddress('mary.lee@example.com');

  expect(screen.getByLabelText('mary.lee@example.com')).toBeOnTheScreen();
});
