import Check from 'lucide-react-native/icons/check';
import FileCode from 'lucide-react-native/icons/file-code';
import Files from 'lucide-react-native/icons/files';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Tablet from 'lucide-react-native/icons/tablet';
import {memo, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {PREVIEW_WIDTHS} from '../../domain/preview/previewRules';
import {usePreview} from '../../stores/preview';
import {space} from '../../theme';
import {
  ActionSheet,
  Bar,
  Choices,
  chosenProps,
  IconButton,
  type Choice,
} from '../common';
import type {SessionProps} from './props';

const WIDTHS: Choice<number>[] = [
  {value: PREVIEW_WIDTHS.phone, label: 'Phone', glyph: Smartphone},
  {value: PREVIEW_WIDTHS.tablet, label: 'Tablet', glyph: Tablet},
  {value: PREVIEW_WIDTHS.desktop, label: 'Desktop', glyph: Monitor},
];
const WIDTHS_IN_WORDS = WIDTHS.map(({value, label}) => ({value, label}));
const ROOM_FOR_GLYPHS = 280;

export const PreviewBar = memo(function ({session}: SessionProps) {
  const width = usePreview(session, state => state.width);
  const inspecting = usePreview(session, state => state.inspecting);
  const pages = usePreview(session, state => state.pages) ?? [];
  const shown = usePreview(session, state => state.address.path);
  const [choosing, setChoosing] = useState(false);
  const [roomy, setRoomy] = useState(true);

  return (
    <Bar style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.widths}
        // A screen that is out of sight has no width.
        onLayout={({nativeEvent: {layout}}) =>
          layout.width > 0 && setRoomy(layout.width >= ROOM_FOR_GLYPHS)
        }
      >
        <Choices
          label="Page width"
          choices={roomy ? WIDTHS : WIDTHS_IN_WORDS}
          value={width}
          onChange={chosen => session.setView({width: chosen})}
        />
      </ScrollView>
      {pages.some(page => page !== shown) && (
        <IconButton
          label="Pages"
          glyph={Files}
          variant="plain"
          onPress={() => setChoosing(true)}
        />
      )}
      <IconButton
        label="Inspect"
        {...chosenProps(inspecting)}
        glyph={SquareDashedMousePointer}
        variant={inspecting ? 'selected' : 'plain'}
        onPress={() => session.setView({inspecting: !inspecting})}
      />
      {choosing && (
        <ActionSheet
          title="Preview a page"
          actions={pages.map(page => ({
            label: page,
            glyph: page === shown ? Check : FileCode,
            onPress: () => session.showPage(page),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Bar>
  );
});

const styles = StyleSheet.create({
  bar: {paddingRight: space.xs},
  widths: {paddingLeft: space.s},
});
