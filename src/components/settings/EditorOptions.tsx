import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {FONT_SIZES, TAB_SIZES} from '../../domain/settings';
import {changeSettings, useSettings} from '../../stores/settings';
import {Choices, IconButton, Text} from '../common';
import {OptionGroup} from './OptionGroup';
import {ControlRow, SwitchRow} from './OptionRows';

const TAB_CHOICES = TAB_SIZES.map(size => ({value: size, label: String(size)}));

function FontSizeRow() {
  const size = useSettings(settings => settings.fontSize);
  return (
    <ControlRow label="Font size" detail="Or pinch the code">
      <View style={styles.stepper}>
        <IconButton
          label="Smaller font"
          glyph={Minus}
          disabled={size <= FONT_SIZES.least}
          onPress={() => changeSettings({fontSize: size - 1})}
        />
        <Text role="status" variant="title" style={styles.size}>
          {size}
        </Text>
        <IconButton
          label="Larger font"
          glyph={Plus}
          disabled={size >= FONT_SIZES.most}
          onPress={() => changeSettings({fontSize: size + 1})}
        />
      </View>
    </ControlRow>
  );
}

interface ToggleProps {
  setting: 'autoClose' | 'wordWrap' | 'livePreview';
  label: string;
  detail: string;
}

function Toggle({setting, ...wording}: ToggleProps) {
  const on = useSettings(settings => settings[setting]);
  return (
    <SwitchRow
      {...wording}
      on={on}
      onChange={value => changeSettings({[setting]: value})}
    />
  );
}

export function EditorOptions() {
  const tabSize = useSettings(settings => settings.tabSize);
  return (
    <OptionGroup title="Editor">
      <FontSizeRow />
      <ControlRow label="Tab size" detail="Spaces in each indent">
        <Choices
          label="Tab size"
          choices={TAB_CHOICES}
          value={tabSize}
          onChange={size => changeSettings({tabSize: size})}
        />
      </ControlRow>
      <Toggle
        setting="autoClose"
        label="Auto-close"
        detail="Add closing tags, brackets and quotes"
      />
      <Toggle
        setting="wordWrap"
        label="Word wrap"
        detail="Fit long lines to the screen"
      />
      <Toggle
        setting="livePreview"
        label="Live preview"
        detail="Refresh as you type, not just on Run"
      />
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', marginRight: -4},
  size: {minWidth: 32, textAlign: 'center'},
});
