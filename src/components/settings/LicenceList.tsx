import Package from 'lucide-react-native/icons/package';
import {useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {loadLicences, type Licence} from '../../content/licences';
import {ListRow, Loaded, Sheet, Text} from '../common';
import {PAGE_LIST} from '../layout';

export function LicenceList({header}: {header: ReactElement}) {
  const [open, setOpen] = useState<Licence | null>(null);
  return (
    <>
      <Loaded load={loadLicences} failure="The licences could not be loaded">
        {licences => (
          <FlatList
            {...PAGE_LIST}
            data={licences}
            windowSize={5}
            keyExtractor={({name, version}) => `${name} ${version}`}
            ListHeaderComponent={header}
            renderItem={({item}) => (
              <ListRow
                glyph={Package}
                title={item.name}
                detail={`${item.version} · ${item.licence}`}
                onPress={() => setOpen(item)}
              />
            )}
          />
        )}
      </Loaded>
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(null)}>
          <Text variant="small" tone="inkSoft" selectable>
            {open.text || `Released under the ${open.licence} licence.`}
          </Text>
        </Sheet>
      )}
    </>
  );
}
