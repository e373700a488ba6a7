import {fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {Sheet, Text, TextField} from '../../src/components/common';
import {Layer} from '../../src/components/common/looks/Layer';
import {AppFrame} from '../../src/components/layout';
import {ThemeContext, THEMES} from '../../src/theme';

test('in a wide window, the view that is centred is as narrow as the sheet', async () => {
  render(<Sheet title="Files" onClose={() => {}} />, {wrapper: AppFrame});
  const outermost = Platform.select({
    ios: 'modal-surface-outer-layer',
    android: 'modal-surface',
  });
  expect(await screen.findByTestId(outermost)).toHaveStyle({
    width: 560,
    alignSelf: 'center',
  });
});

test('a backdrop is given its new size after a rotation', () => {
  render(<Layer />);
  const [layer] = screen.UNSAFE_root.findAll(({props}) => props.onLayout);
  fireEvent(layer, 'layout', {
    nativeEvent: {layout: {width: 843.5, height: 390}},
  });
  expect(
    screen.UNSAFE_getByType(
      'RNSVGSvgView' + (Platform.OS === 'android' ? 'Android' : ''),
    ).props,
  ).toMatchObject({bbWidth: 844, bbHeight: 390});
});

test('glowing text has the offset that iOS needs', () => {
  render(
    <ThemeContext value={THEMES.neon}>
      <Text variant="title">Glow</Text>
    </ThemeContext>,
  );
  expect(screen.getByText('Glow')).toHaveStyle({
    textShadowOffset: {width: 0, height: 0},
  });
});

test('a one-line field has no line height, and its error is spoken', () => {
  render(<TextField label="Name" error="That name is taken." />);
  const {style} = screen.getByLabelText('Name').props;
  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
  expect({
    announced: AccessibilityInfo.announceForAccessibility.mock.calls.flat(),
    live: screen.getByRole('alert').props.accessibilityLiveRegion,
  }).toEqual(
    Platform.select({
      ios: {announced: ['That name is taken.']},
      android: {announced: [], live: 'polite'},
    }),
  );
});
