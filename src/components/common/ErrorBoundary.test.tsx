import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const getContent = jest.fn<string, []>();

function Content() {
  return <Text>{getContent()}</Text>;
}

describe('ErrorBoundary', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    getContent.mockImplementation(() => {
      throw new Error('Render failed');
    });
    render(
      <ErrorBoundary renderFallback={(resetError) => <Button label="Retry" onPress={resetError} />}>
        <Content />
      </ErrorBoundary>,
    );
  });

  it('renders the fallback when a child throws', () => {
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('renders the children again after resetError', () => {
    getContent.mockReturnValue('Recovered');

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeVisible();
  });
});
