import Collapse from 'lucide-react-native/icons/chevrons-down-up';
import Expand from 'lucide-react-native/icons/chevrons-up-down';
import {StyleSheet, View} from 'react-native';
import {countOf, groupDigits} from '../../../domain/text/wording';
import {
  searchTree,
  setAllExpanded,
  stepMatch,
  useTreeInput,
  useTreeView,
} from '../../../stores/tree';
import {space} from '../../../theme';
import {Bar, IconButton, SearchField} from '../../common';
import {Stepper} from './Stepper';

export function TreeToolbar({onSearch}: {onSearch(): void}) {
  const query = useTreeInput(state => state.query);
  const found = useTreeView(state => state.found);
  return (
    <>
      <Bar style={styles.bar}>
        <View style={styles.search}>
          <SearchField
            label="Search tree"
            value={query}
            maxLength={200}
            onFocus={onSearch}
            onChangeText={searchTree}
          />
        </View>
        <IconButton
          label="Expand All"
          glyph={Expand}
          variant="plain"
          onPress={() => setAllExpanded(true)}
        />
        <IconButton
          label="Collapse All"
          glyph={Collapse}
          variant="plain"
          onPress={() => setAllExpanded(false)}
        />
      </Bar>
      {found && (
        <Stepper
          line="bottom"
          noun="match"
          status={
            found.nodes.length > 0
              ? `${groupDigits(found.index + 1)} of ${countOf(found.nodes.length, 'match', 'matches')}`
              : 'No matches'
          }
          disabled={found.nodes.length === 0}
          onStep={stepMatch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {padding: space.xs, paddingLeft: space.m},
  search: {flex: 1, marginRight: space.xs},
});
