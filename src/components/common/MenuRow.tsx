import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {IconButton} from './IconButton';
import {ListRow, type ListRowProps} from './ListRow';

/** A row with a menu on long-press, and a button for those who would not try one. */
export function MenuRow({onMenu, ...row}: ListRowProps & {onMenu?(): void}) {
  if (!onMenu) {
    return <ListRow {...row} />;
  }
  return (
    <View style={styles.row}>
      <ListRow
        {...row}
        onLongPress={onMenu}
        trailing={<View style={styles.room} />}
      />
      <IconButton
        label="Options"
        accessibilityHint={row.title}
        glyph={Ellipsis}
        variant="plain"
        style={styles.menu}
        onPress={onMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  room: {width: space.xl},
  menu: {position: 'absolute', right: space.xs},
});
