import { act, render, screen, userEvent } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import {
  Avatar,
  BottomSheet,
  Button,
  Checkbox,
  SegmentedControl,
  showToast,
  TextField,
  ToastHost,
} from '.';

describe('Button', () => {
  test('ignores presses while loading', async () => {
    const onPress = jest.fn();
    render(<Button isLoading label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  test('triggers its haptic on a press', async () => {
    render(<Button label="Save" haptic="medium" onPress={jest.fn()} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(trigger).toHaveBeenCalledWith('impactMedium');
  });
});

test('Checkbox reports the opposite of its state', async () => {
  const onChange = jest.fn();
  render(<Checkbox checked label="Send the quote" onChange={onChange} />);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Send the quote', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('SegmentedControl marks the selected option', () => {
  const options = [
    { value: null, label: 'None' },
    { value: 10, label: '10 min' },
  ];

  render(<SegmentedControl label="Reminder" options={options} value={null} onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('None');
});

test('TextField shows its error as an alert', () => {
  render(<TextField label="Title" error="Enter a title." />);

  expect(screen.getByRole('alert', { name: 'Enter a title.' })).toBeOnTheScreen();
});

test.each([
  ['Dana Whitfield', 'DW'],
  ['Maria de los Ángeles', 'MÁ'],
  ['mum', 'M'],
  ['🔧 (Plumber) Joe', 'PJ'],
])('Avatar abbreviates "%s" as %s', (name, expectedInitials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('toast', () => {
  test('runs its action and disappears', async () => {
    const onPress = jest.fn();
    render(<ToastHost />);
    act(() => showToast({ message: 'Task deleted', action: { label: 'Undo', onPress } }));

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Task deleted')).toBeNull();
  });

  test('stays visible when the sheet that showed it closes', () => {
    const renderSheet = (isVisible: boolean) => (
      <>
        <ToastHost />
        <BottomSheet isVisible={isVisible} title="Delete?" onClose={jest.fn()} />
      </>
    );
    render(renderSheet(true));
    act(() => showToast({ message: 'Event deleted' }));

    screen.rerender(renderSheet(false));

    expect(screen.getByText('Event deleted')).toBeOnTheScreen();
  });
});
