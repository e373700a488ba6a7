import Code from 'lucide-react-native/icons/code';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {codeFor} from '../../domain/project/assets';
import {baseNameOf} from '../../domain/project/fileNames';
import type {FileInfo} from '../../domain/project/files';
import {TYPE_TITLES} from '../../domain/project/fileTypes';
import {describeSize} from '../../domain/text/wording';
import {useWindowSize} from '../../native/keyboard';
import {usePreviewSession} from '../../stores/preview';
import {attempt} from '../../stores/toasts';
import {insertAsset, viewerSite} from '../../stores/workspace/assets';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import {space, useTheme} from '../../theme';
import {Button, Sheet, Text} from '../common';
import {PreviewPane} from '../preview';
import type {ProjectProps} from './projectProps';

export function AssetSheet({
  workspace,
  asset,
}: ProjectProps & {asset: FileInfo}) {
  const {colors} = useTheme();
  const height = useWindowSize().height * (asset.type === 'audio' ? 0.25 : 0.4);
  const preview = usePreviewSession(
    useMemo(() => viewerSite(asset, colors), [asset, colors]),
  );
  const target = useWorkspaceState(workspace, ({current}) =>
    current && codeFor(asset, '', current.file.type) ? current.file : null,
  );

  return (
    <Sheet
      title={baseNameOf(asset.name)}
      onClose={() => workspace.set({asset: null})}
      footer={
        <View style={styles.buttons}>
          {asset.type === 'svg' && (
            <Button
              label="Edit code"
              glyph={Code}
              variant="secondary"
              style={styles.button}
              onPress={() => workspace.edit(asset)}
            />
          )}
          {target && (
            <Button
              label={`Insert in ${baseNameOf(target.name)}`}
              glyph={Plus}
              style={styles.button}
              onPress={() =>
                attempt('Nothing was inserted.', () =>
                  insertAsset(workspace, asset),
                )
              }
            />
          )}
        </View>
      }
    >
      <View style={{height}}>
        <PreviewPane session={preview} visible bar={false} />
      </View>
      <Text variant="small" tone="inkFaint" selectable>
        {asset.name} · {TYPE_TITLES[asset.type]} · {describeSize(asset.size)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: space.s},
  button: {flexGrow: 1, flexShrink: 1},
});
