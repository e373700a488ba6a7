import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Icon, type Glyph} from './Icon';
import {LabelAndDetail} from './LabelAndDetail';
import {namedByTitle} from './namedByTitle';
import {Sheet} from './Sheet';
import {Tappable} from './Tappable';

export interface SheetAction {
  label: string;
  glyph: Glyph;
  detail?: string;
  destructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Called before the chosen action runs. */
  onClose(): void;
}

function Action({label, glyph, detail, destructive, onPress}: SheetAction) {
  const naming = detail === undefined ? undefined : namedByTitle(label, detail);
  return (
    <Tappable {...naming?.control} faceStyle={styles.action} onPress={onPress}>
      <Icon glyph={glyph} tone={destructive ? 'bad' : 'inkSoft'} />
      <LabelAndDetail
        label={label}
        detail={detail}
        destructive={destructive}
        labelProps={naming?.title}
        style={styles.text}
      />
    </Tappable>
  );
}

export function ActionSheet({title, actions, onClose}: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.list}>
        {actions.map(action => (
          <Action
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -space.s},
  action: {
    minHeight: 46,
    padding: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: {flex: 1},
});
