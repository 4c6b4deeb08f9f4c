import { screen } from '@testing-library/react-native';
import { RootErrorBoundary, Text, VirtualList } from '../../components/common';
import { advanceTime, pressButton } from '../../test/interactions';
import renderComponent from '../../test/renderComponent';

const CRASH_TITLE = 'Something went wrong';

function Content({ getText }) {
  return <Text>{getText()}</Text>;
}

function throwRenderError() {
  throw new Error('injected render error');
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

describe('RootErrorBoundary', () => {
  function renderContent(getText) {
    return renderComponent(
      <RootErrorBoundary>
        <Content getText={getText} />
      </RootErrorBoundary>,
    );
  }

  it('replaces content that throws with an explanation', async () => {
    await renderContent(throwRenderError);

    expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();
  });

  it('renders the content again on "Try again"', async () => {
    const getText = jest.fn(throwRenderError);
    await renderContent(getText);
    getText.mockReturnValue('Career fairs');

    await pressButton('Try again');

    expect(screen.getByText('Career fairs')).toBeOnTheScreen();
  });

  it('keeps the explanation when the content throws again', async () => {
    await renderContent(throwRenderError);

    await pressButton('Try again');

    expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();
  });
});

describe('VirtualList', () => {
  const NAMES = ['Alderline', 'Brightwater', 'Corvane'];
  const renderName = ({ item }) => <Text>{item}</Text>;

  function NameList(listProps) {
    return (
      <RootErrorBoundary>
        <VirtualList data={NAMES} renderItem={renderName} {...listProps} />
      </RootErrorBoundary>
    );
  }

  it('ignores the late layout event of a removed row', async () => {
    await renderComponent(<NameList />);
    const { onLayout } = screen.root.find(
      ({ type, props }) => type === 'View' && props.index === 2,
    ).props;
    screen.rerender(<NameList data={NAMES.slice(0, 1)} />);

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
  });

  it('remounts after rendering a row whose layout is gone', async () => {
    await renderComponent(<NameList />);
    const { renderStack } = screen.root.find(({ props }) => props.renderStack).props;
    renderStack.set('staleRow', { index: NAMES.length });

    screen.rerender(<NameList extraData="changed" />);
    await advanceTime(0);

    expect(String(console.error.mock.lastCall)).toContain('not enough layouts');
    expect(screen.getByText('Corvane')).toBeOnTheScreen();
  });

  it('passes any other error of a row on to the root boundary', async () => {
    await renderComponent(<NameList renderItem={throwRenderError} />);

    expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();
  });
});
