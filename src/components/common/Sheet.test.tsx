import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';

jest.useFakeTimers();

describe('Sheet', () => {
  it.each([
    ["Android's back button", 'requestClose'],
    ["VoiceOver's escape gesture", 'accessibilityEscape'],
  ])('calls onClose for %s', (_description, eventName) => {
    const onClose = jest.fn();
    render(
      <Sheet isVisible title="Language" onClose={onClose}>
        <Button label="English" />
      </Sheet>,
    );

    fireEvent(screen.getByText('Language'), eventName);

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
